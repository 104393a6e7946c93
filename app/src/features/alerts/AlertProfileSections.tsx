import { alertRoutes } from '@tele/contract/alerts';
import { SECOND_MS } from '@tele/contract/common';
import type { Profile } from '@tele/contract/profile';
import { delay } from 'es-toolkit/promise';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { CategorySwitches } from '../notifications/CategorySwitches';
import { PermissionWarning } from '../notifications/PermissionWarning';
import { DutySection } from './duty/DutySection';
import { useDutyEnd } from './duty/use-duty-end';
import { useAlarmSound } from './incoming/use-alarm';
import { settingsStrings } from './strings';

/** Ends before the test push arrives, so that the two sounds can be told apart. */
const TEST_SOUND_MS = 3 * SECOND_MS;

export function AlertProfileSections({ profile }: { profile: Profile }): ReactNode {
  const strings = useStrings(settingsStrings);
  const isOnDuty = useDutyEnd() !== undefined;
  if (!profile.roles.includes('clinician')) return null;
  const isExpert = profile.groupIds.length > 0;
  return (
    <>
      {isExpert && <DutySection />}
      <Section title={strings.title}>
        <PermissionWarning />
        <CategorySwitches isExpert={isExpert} isOnDuty={isOnDuty} />
        <TestAlertButton />
      </Section>
    </>
  );
}

function TestAlertButton(): ReactElement {
  const { api } = useSession();
  const strings = useStrings(settingsStrings);
  const [isSent, setIsSent] = useState(false);
  const testing = useAsyncAction(async () => {
    setIsSent(false);
    await api.callRoute(alertRoutes.sendTestAlert, {});
    setIsSent(true);
    await delay(TEST_SOUND_MS);
  });
  useAlarmSound(isSent && testing.isPending);
  return (
    <>
      <Button
        label={strings.sendTestAlert}
        icon={BellRing}
        variant="secondary"
        isPending={testing.isPending}
        onPress={testing.run}
      />
      {isSent && <Banner tone="success" message={strings.testAlertSent} />}
      <Banner tone="danger" message={testing.errorMessage} />
    </>
  );
}
