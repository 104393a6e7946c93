import type { AppFeature } from '../../runtime/feature';
import { OutboxButton } from './OutboxButton';
import { OutboxScreen } from './OutboxScreen';
import { SyncBanners, UnsentWorkNotice } from './SyncBanners';
import { UnsentWorkReminder } from './UnsentWorkReminder';

export const outboxFeature: AppFeature = {
  screens: { Outbox: OutboxScreen },
  wrapper: UnsentWorkReminder,
  slots: {
    requestListHeaderAction: OutboxButton,
    requestListBanner: SyncBanners,
    signOutNotice: UnsentWorkNotice,
  },
};
