import { alertRoutes, OPEN_ENDED_DUTY_UNTIL } from '@tele/contract/alerts';
import { ApiError } from '@tele/contract/api';
import { parseTypedTime } from '@tele/contract/common';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { useState, type ReactElement } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { useErrorCodeFormatter } from '../../../runtime/labels';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ChoiceField, listChoices } from '../../../ui/ChoiceField';
import { Dialog } from '../../../ui/Dialog';
import { TextField } from '../../../ui/TextField';
import { useAuth } from '../../auth/context';
import { dutyStrings } from './strings';

export function StartDutyDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const auth = useAuth();
  const { api, feed } = useSession();
  const strings = useStrings(dutyStrings);
  const { formatDateTime } = useDateFormats();
  const formatErrorCode = useErrorCodeFormatter();
  const [ending, setEnding] = useState<keyof typeof strings.endings>('open');
  const [timeText, setTimeText] = useState('');
  const until =
    ending === 'open' ? OPEN_ENDED_DUTY_UNTIL : findNextOccurrence(timeText, feed.getServerTime());

  const starting = useAsyncAction(async () => {
    if (until === undefined) return;
    await api.callRoute(alertRoutes.startDuty, { until });
    await feed.catchUp();
    onDismiss();
  });
  const needsSignIn =
    starting.error instanceof ApiError && starting.error.code === 'sessionEndsSoon';
  const action = needsSignIn ? (
    <Button label={strings.signInAgain} isFlexible onPress={() => void auth.expireSession()} />
  ) : (
    <Button
      label={strings.confirm}
      isFlexible
      isDisabled={until === undefined}
      isPending={starting.isPending}
      onPress={starting.run}
    />
  );

  return (
    <Dialog title={strings.goOnDuty} onDismiss={onDismiss} actions={action}>
      <ChoiceField
        label={strings.ending}
        layout="list"
        choices={listChoices(strings.endings)}
        value={ending}
        onChange={setEnding}
      />
      {ending === 'timed' && (
        <TextField
          label={strings.endTime}
          placeholder="08:30"
          hint={until ? strings.until(formatDateTime(until)) : formatErrorCode('invalidTime')}
          keyboardType="numbers-and-punctuation"
          autoFocus
          value={timeText}
          onChangeText={setTimeText}
          onSubmitEditing={() => starting.run()}
        />
      )}
      <Banner tone="danger" message={starting.errorMessage} />
    </Dialog>
  );
}

/** Returns the next instant at the time of day `timeText`, or undefined for an invalid one. */
function findNextOccurrence(timeText: string, now: Date): string | undefined {
  const time = parseTypedTime(timeText);
  if (!time) return undefined;
  const today = set(now, { ...time, seconds: 0, milliseconds: 0 });
  return (today > now ? today : addDays(today, 1)).toISOString();
}
