import { OPEN_ENDED_DUTY_UNTIL } from '@tele/contract/alerts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { EndDutyButton } from './EndDutyButton';
import { StartDutyDialog } from './StartDutyDialog';
import { dutyStrings } from './strings';
import { useDutyEnd } from './use-duty-end';

export function DutySection(): ReactElement {
  const strings = useStrings(dutyStrings);
  const { formatDateTime } = useDateFormats();
  const until = useDutyEnd();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Section title={strings.title}>
      {until === undefined ? (
        <>
          <Banner message={strings.offDuty} />
          <Button label={strings.goOnDuty} onPress={() => setIsDialogOpen(true)} />
        </>
      ) : (
        <>
          <Banner
            tone="success"
            message={
              until === OPEN_ENDED_DUTY_UNTIL
                ? strings.onDuty
                : strings.until(formatDateTime(until))
            }
            action={{ label: strings.change, onPress: () => setIsDialogOpen(true) }}
          />
          <EndDutyButton />
        </>
      )}
      {isDialogOpen && <StartDutyDialog onDismiss={() => setIsDialogOpen(false)} />}
    </Section>
  );
}

export function SignOutDutyNotice(): ReactNode {
  const strings = useStrings(dutyStrings);
  if (useDutyEnd() === undefined) return null;
  return (
    <>
      <Banner tone="warning" message={strings.signOutWarning} />
      <EndDutyButton />
    </>
  );
}
