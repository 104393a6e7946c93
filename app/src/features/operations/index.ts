import type { AppFeature } from '../../runtime/feature';
import { recordActivityOnCacheClear } from './known-activity';
import { RestoreNotice } from './RestoreNotice';

export const operationsFeature: AppFeature = {
  slots: { requestListBanner: RestoreNotice },
  sessionServices: [recordActivityOnCacheClear],
};
