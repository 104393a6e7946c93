import { alertRoutes } from '@tele/contract/alerts';
import { ApiError } from '@tele/contract/api';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { dutyStrings } from './strings';

/** The warning to the last one on duty is inline, because this also appears inside a dialog. */
export function EndDutyButton(): ReactElement {
  const { api, feed } = useSession();
  const strings = useStrings(dutyStrings);
  const ending = useAsyncAction(async (isConfirmed: boolean) => {
    await api.callRoute(alertRoutes.endDuty, { isConfirmed });
    await feed.catchUp();
  });
  const isLastOnDuty = ending.error instanceof ApiError && ending.error.code === 'lastOnDuty';
  return (
    <>
      <Banner tone="danger" message={ending.errorMessage} />
      <Button
        label={isLastOnDuty ? strings.goOffDutyAnyway : strings.goOffDuty}
        variant={isLastOnDuty ? 'danger' : 'secondary'}
        isPending={ending.isPending}
        onPress={() => ending.run(isLastOnDuty)}
      />
    </>
  );
}
