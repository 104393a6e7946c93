import type { AppFeature } from '../../runtime/feature';
import { expireRoundItems } from './expire-round-items';
import { RoundCameraScreen } from './RoundCameraScreen';
import { RoundExpiryBanner } from './RoundExpiry';
import { RoundImagesSource } from './RoundImagesSource';
import { RoundItemScreen } from './RoundItemScreen';
import { RoundOutboxContent } from './RoundOutboxContent';
import { OpenRoundButton, RoundScreen } from './RoundScreen';
import { roundCommandLabels, roundErrorLabels } from './strings';

export const roundsFeature: AppFeature = {
  screens: { Round: RoundScreen, RoundItem: RoundItemScreen, RoundCamera: RoundCameraScreen },
  slots: {
    requestListHeaderAction: OpenRoundButton,
    requestListBanner: RoundExpiryBanner,
    attachmentSource: RoundImagesSource,
    outboxEntryContent: RoundOutboxContent,
  },
  sessionServices: [expireRoundItems],
  labels: { errors: roundErrorLabels, commands: roundCommandLabels },
};
