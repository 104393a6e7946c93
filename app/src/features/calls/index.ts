import type { AppFeature } from '../../runtime/feature';
import { CallHost } from './CallHost';
import { callTimelineLabels } from './labels';
import { LockedCallNotice } from './LockedCallNotice';
import { CaseCallButton, ConversationCallButtons } from './StartCallButtons';

export const callsFeature: AppFeature = {
  wrapper: CallHost,
  slots: {
    caseAction: CaseCallButton,
    conversationHeaderAction: ConversationCallButtons,
    lockScreenNotice: LockedCallNotice,
  },
  labels: { timeline: callTimelineLabels },
};
