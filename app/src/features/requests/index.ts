import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { AppFeature } from '../../runtime/feature';
import { RequestDetailScreen } from './case/RequestDetailScreen';
import { NewRequestScreen } from './draft/NewRequestScreen';
import { restoreRejectedDrafts } from './draft/restore-draft';
import { requestCommandLabels, requestErrorLabels, requestTimelineLabels } from './labels';
import { RequestsScreen } from './list/RequestsScreen';
import { listStrings } from './list/strings';
import { RequestOutboxContent } from './RequestOutboxContent';
import { UnsentDraftBanners } from './UnsentDraftBanners';

export const requestsFeature: AppFeature = {
  tabs: {
    Requests: {
      component: RequestsScreen,
      icon: ClipboardList,
      strings: listStrings,
      role: 'clinician',
    },
  },
  screens: { NewRequest: NewRequestScreen, RequestDetail: RequestDetailScreen },
  slots: { outboxEntryContent: RequestOutboxContent, requestListBanner: UnsentDraftBanners },
  sessionServices: [restoreRejectedDrafts],
  labels: {
    errors: requestErrorLabels,
    timeline: requestTimelineLabels,
    commands: requestCommandLabels,
  },
};
