import { formatPatientInitials } from '@tele/contract/patients';
import type { ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n/language';
import { Banner } from '../../ui/Banner';
import { PermissionWarning } from '../notifications/PermissionWarning';
import { useDutyEnd } from './duty/use-duty-end';
import { undeliveredStrings } from './undelivered/strings';
import { useUndeliveredAlerts } from './undelivered/undelivered-alerts';

export function AlertListBanners(): ReactElement {
  const strings = useStrings(undeliveredStrings);
  const undeliveredAlerts = useUndeliveredAlerts();
  const isOnDuty = useDutyEnd() !== undefined;
  // A browser rings without the permission, so only a phone needs the warning here.
  const reliesOnPush = useDevice().notifications.push !== undefined;
  return (
    <>
      {undeliveredAlerts.map(({ key, patient }) => (
        <Banner
          key={key}
          tone="danger"
          message={strings.listNotice(patient ? formatPatientInitials(patient) : '')}
        />
      ))}
      {isOnDuty && reliesOnPush && <PermissionWarning />}
    </>
  );
}
