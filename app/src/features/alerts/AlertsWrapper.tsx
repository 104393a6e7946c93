import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useRow } from '../../sync/hooks';
import { Cover } from '../../ui/Cover';
import { requestTable } from '../requests/tables';
import { BlockedSoundWarning } from './incoming/BlockedSoundWarning';
import { IncomingAlertScreen } from './incoming/IncomingAlertScreen';
import { useRingingAlerts } from './incoming/ringing-alerts';
import { useAlarmSound, useDesktopNotification } from './incoming/use-alarm';
import { useUndeliveredAlerts } from './undelivered/undelivered-alerts';
import { UndeliveredAlertScreen } from './undelivered/UndeliveredAlertScreen';
import { useUnconfirmedReminder } from './undelivered/use-unconfirmed-reminder';

/** Takes over the screen for an incoming urgent request, or for a stroke alert that did not go. */
export function AlertsWrapper({ children }: PropsWithChildren): ReactElement {
  const [ringingAlert, ...otherAlerts] = useRingingAlerts();
  const ringingRecord = useRow(requestTable, ringingAlert?.id ?? '');
  useAlarmSound(ringingAlert !== undefined);
  useDesktopNotification(ringingAlert !== undefined, ringingAlert?.id);
  useUnconfirmedReminder();
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const undeliveredAlert = useUndeliveredAlerts().find(({ key }) => !dismissedKeys.includes(key));

  function renderOverlay(): ReactNode {
    if (ringingRecord) {
      return (
        <IncomingAlertScreen
          key={ringingRecord.id}
          record={ringingRecord}
          otherCount={otherAlerts.length}
        />
      );
    }
    return (
      undeliveredAlert && (
        <UndeliveredAlertScreen
          key={undeliveredAlert.key}
          alert={undeliveredAlert}
          onDismiss={() => setDismissedKeys([...dismissedKeys, undeliveredAlert.key])}
        />
      )
    );
  }
  return (
    <Cover overlay={renderOverlay()}>
      <BlockedSoundWarning />
      {children}
    </Cover>
  );
}
