import {
  notificationCategorySchema,
  notificationRoutes,
  notificationSettingsRecordType,
  type NotificationCategory,
} from '@tele/contract/notifications';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useRow, useSession } from '../../sync/hooks';
import { getFeedTable } from '../../sync/tables';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Layout';
import { SwitchField } from '../../ui/SwitchField';
import { notificationStrings } from './strings';

const settingsTable = getFeedTable(notificationSettingsRecordType);

export function CategorySwitches({
  isExpert,
  isOnDuty,
}: {
  isExpert: boolean;
  isOnDuty: boolean;
}): ReactElement {
  const { api, feed, userId } = useSession();
  const strings = useStrings(notificationStrings);
  const mutedCategories = useRow(settingsTable, userId)?.mutedCategories ?? [];
  const muting = useAsyncAction(async (category: NotificationCategory, isMuted: boolean) => {
    await api.callRoute(notificationRoutes.setNotificationMuted, { category, isMuted });
    await feed.catchUp();
  });
  const categories = isExpert
    ? notificationCategorySchema.options
    : notificationCategorySchema.exclude(['urgentRequests', 'requests']).options;

  return (
    <Column gap="xxs">
      {categories.map((category) => {
        const isForcedOn = category === 'urgentRequests' && isOnDuty;
        return (
          <SwitchField
            key={category}
            label={strings.categories[category]}
            hint={isForcedOn ? strings.alwaysOnDuringDuty : undefined}
            value={isForcedOn || !mutedCategories.includes(category)}
            isDisabled={isForcedOn}
            onChange={(isEnabled) => muting.run(category, !isEnabled)}
          />
        );
      })}
      <Banner tone="danger" message={muting.errorMessage} />
    </Column>
  );
}
