import type { CallKind } from '@tele/contract/calls';
import { isFinalStatus } from '@tele/contract/requests';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/language';
import type { SlotProps } from '../../runtime/feature';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import type { CaseData } from '../requests/case/use-case';
import { useActiveCall } from './active-calls';
import { useCallLauncher } from './context';
import { callStrings } from './strings';

export function CaseCallButton(caseData: CaseData): ReactNode {
  const strings = useStrings(callStrings);
  const call = useCaseCall(caseData);
  if (!call || call.isOngoing) return null;
  return <IconButton label={strings.startVideo} icon={Video} onPress={call.enterCall} />;
}

export function OngoingCallBanner(caseData: CaseData): ReactNode {
  const strings = useStrings(callStrings);
  const call = useCaseCall(caseData);
  if (!call?.isOngoing) return null;
  return (
    <Banner
      tone="success"
      icon={Video}
      message={strings.ongoing}
      action={{ label: strings.joinCall, onPress: call.enterCall }}
    />
  );
}

/** Undefined when the user can neither start nor join a call about this case. */
function useCaseCall({
  request,
  record,
  role,
}: CaseData): { isOngoing: boolean; enterCall: () => void } | undefined {
  const { isInCall, openCall } = useCallLauncher();
  const callId = useActiveCall(request.id)?.id;
  // A portal's requester does not use the app.
  if (isInCall || !record || isFinalStatus(record.status) || record.source === 'portal') {
    return undefined;
  }

  const expertName = record.assignedExpert?.displayName ?? record.targetGroupName;
  const title = role === 'requester' ? expertName : record.requester.displayName;
  const subject = { type: 'request', id: request.id } as const;
  return {
    isOngoing: callId !== undefined,
    enterCall: () => openCall({ subject, kind: 'video', title, callId }),
  };
}

export function ConversationCallButtons({
  conversation,
  title,
}: SlotProps['conversationHeaderAction']): ReactNode {
  const strings = useStrings(callStrings);
  const { isInCall, openCall } = useCallLauncher();
  const callId = useActiveCall(conversation.id)?.id;
  if (isInCall) return null;

  function enterCall(kind: CallKind): void {
    openCall({ subject: { type: 'conversation', id: conversation.id }, kind, title, callId });
  }

  if (callId) return <Button label={strings.joinCall} onPress={() => enterCall('voice')} />;
  return (
    <>
      <IconButton label={strings.voiceCall} icon={Phone} onPress={() => enterCall('voice')} />
      <IconButton label={strings.videoCall} icon={Video} onPress={() => enterCall('video')} />
    </>
  );
}
