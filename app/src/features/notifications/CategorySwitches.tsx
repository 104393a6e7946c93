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
  const categories = isExpert
    ? notificationCategorySchema.options
    : notificationCategorySchema.exclude(['urgentRequests', 'requests']).options;
  return (
    <Column gap="xxs">
      {categories.map((category) => (
        <CategorySwitch
          key={category}
          category={category}
          isForcedOn={category === 'urgentRequests' && isOnDuty}
        />
      ))}
    </Column>
  );
}

/** Each switch has its own action, because a pending action ignores further runs. */
function CategorySwitch({
  category,
  isForcedOn,
}: {
  category: NotificationCategory;
  isForcedOn: boolean;
}): ReactElement {
  const { api, feed, userId } = useSession();
  const strings = useStrings(notificationStrings);
  const isMuted = useRow(settingsTable, userId)?.mutedCategories.includes(category);
  const saving = useAsyncAction(async (isEnabled: boolean) => {
    await api.callRoute(notificationRoutes.setNotificationMuted, { category, isMuted: !isEnabled });
    await feed.catchUp();
  });
  return (
    <>
      <SwitchField
        label={strings.categories[category]}
        hint={isForcedOn ? strings.alwaysOnDuringDuty : undefined}
        value={isForcedOn || !isMuted}
        isDisabled={isForcedOn}
        onChange={saving.run}
      />
      <Banner tone="danger" message={saving.errorMessage} />
    </>
  );
}
