import type { AppFeature } from '../../runtime/feature';
import { CasePrefetch } from './CasePrefetch';
import { PinnedKeyImages, PinnedKeyImagesBanner } from './key-images/PinnedKeyImages';
import { ReplyKeyImages } from './key-images/ReplyKeyImages';
import { viewerTimelineLabels } from './strings';
import { ViewerHost } from './ViewerHost';
import { ViewerScreen } from './ViewerScreen';

export const viewerFeature: AppFeature = {
  screens: { Viewer: ViewerScreen },
  wrapper: ViewerHost,
  slots: {
    caseSection: CasePrefetch,
    caseBanner: PinnedKeyImagesBanner,
    replyComposerTool: PinnedKeyImages,
    replyContent: ReplyKeyImages,
  },
  labels: { timeline: viewerTimelineLabels },
};
