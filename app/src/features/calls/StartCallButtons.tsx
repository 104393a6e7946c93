import type { CallKind } from '@tele/contract/calls';
import { isFinalStatus } from '@tele/contract/requests';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/language';
import type { SlotProps } from '../../runtime/feature';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useActiveCall } from './active-calls';
import { useCallLauncher } from './context';
import { callStrings } from './strings';

export function CaseCallButton({ request, record, role }: SlotProps['caseAction']): ReactNode {
  const strings = useStrings(callStrings);
  const { isInCall, openCall } = useCallLauncher();
  const callId = useActiveCall(request.id)?.id;
  // A portal's requester does not use the app.
  if (isInCall || !record || isFinalStatus(record.status) || record.source === 'portal')
    return null;

  const expertName = record.assignedExpert?.displayName ?? record.targetGroupName;
  const title = role === 'requester' ? expertName : record.requester.displayName;
  const subject = { type: 'request', id: request.id } as const;
  return (
    <Button
      label={callId ? strings.joinCall : strings.startVideo}
      icon={Video}
      variant="secondary"
      isFlexible
      onPress={() => openCall({ subject, kind: 'video', title, callId })}
    />
  );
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
