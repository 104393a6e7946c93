import type { AppFeature } from '../../runtime/feature';
import { recordActivityOnCacheClear } from './known-activity';
import { RestoreNotice } from './RestoreNotice';

export const operationsFeature: AppFeature = {
  // After sign-in, a browser returns to the case that was open.
  slots: { requestListBanner: RestoreNotice, caseBanner: RestoreNotice },
  sessionServices: [recordActivityOnCacheClear],
};
