import type { AppFeature } from '../../runtime/feature';
import { OutboxScreen } from './OutboxScreen';
import { SyncBanners, UnsentWorkNotice } from './SyncBanners';

export const outboxFeature: AppFeature = {
  screens: { Outbox: OutboxScreen },
  slots: { requestListBanner: SyncBanners, signOutNotice: UnsentWorkNotice },
};
