import type { AppFeature } from '../../runtime/feature';
import { CallHost } from './CallHost';
import { callTimelineLabels } from './labels';
import { LockedCallNotice } from './LockedCallNotice';
import { CaseCallButton, ConversationCallButtons, OngoingCallBanner } from './StartCallButtons';

export const callsFeature: AppFeature = {
  wrapper: CallHost,
  slots: {
    caseHeaderAction: CaseCallButton,
    caseBanner: OngoingCallBanner,
    conversationHeaderAction: ConversationCallButtons,
    lockScreenNotice: LockedCallNotice,
  },
  labels: { timeline: callTimelineLabels },
};
