import type { CallKind } from '@tele/contract/calls';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { BackHandler, Platform } from 'react-native';
import { createActor } from 'xstate';
import { useDevice } from '../../device/context';
import { useAppNavigation } from '../../runtime/navigation';
import { useSession } from '../../sync/hooks';
import { Cover } from '../../ui/Cover';
import { useIncomingCall } from './active-calls';
import { callMachine } from './call-machine';
import { CallOverlay } from './CallOverlay';
import { CallLauncherProvider } from './context';
import { IncomingCallScreen } from './IncomingCallScreen';
import { createRoomClient, type CallIntent } from './room-client';
import type { LocalCall } from './use-call';

/** Keeps the call above the navigator, so that it continues across screens. */
export function CallHost({ children }: PropsWithChildren): ReactElement {
  const { api } = useSession();
  const { clock } = useDevice();
  const [call, setCall] = useState<LocalCall>();
  const [isInCall, setIsInCall] = useState(false);
  const [isCompact, setIsCompact] = useState(false);
  const incoming = useIncomingCall(isInCall ? call?.intent.subject.id : undefined);
  const isFullScreen = call !== undefined && !isCompact;
  const closeCall = useCallback(() => setCall(undefined), []);
  const shrinkCall = useCallback(() => setIsCompact(true), []);
  useNavigationListener(isFullScreen, isInCall ? shrinkCall : closeCall);

  const openCall = useCallback(
    (intent: CallIntent) => {
      const actor = createActor(callMachine, { input: createRoomClient(api, intent), clock });
      setCall({ intent, actor: actor.start() });
      setIsInCall(true);
      setIsCompact(false);
    },
    [api, clock],
  );
  const launcher = useMemo(() => ({ isInCall, openCall }), [isInCall, openCall]);

  useEffect(() => {
    const subscription = call?.actor.subscribe({ complete: () => setIsInCall(false) });
    return () => {
      subscription?.unsubscribe();
      if (call?.actor.getSnapshot().status === 'active') call.actor.send({ type: 'hangUp' });
    };
  }, [call]);

  function acceptCall(kind: CallKind): void {
    if (!incoming) return;
    const { id: callId, subject, caller } = incoming.call;
    incoming.stopRinging();
    openCall({ callId, subject, kind, title: caller.displayName });
  }

  const incomingScreen = incoming && (
    <IncomingCallScreen
      call={incoming.call}
      isInCall={isInCall}
      onAccept={acceptCall}
      onDecline={incoming.declineCall}
    />
  );
  return (
    <CallLauncherProvider value={launcher}>
      <Cover overlay={incomingScreen}>
        <Cover isCovered={isFullScreen}>{children}</Cover>
        {call && (
          <CallOverlay
            key={call.actor.sessionId}
            call={call}
            isCompact={isCompact}
            onCompactChange={setIsCompact}
            onRetry={() => openCall({ ...call.intent, callId: undefined })}
            onClose={closeCall}
          />
        )}
      </Cover>
    </CallLauncherProvider>
  );
}

/** Calls `listener` on Android's back button, and when a screen opens, as an alert's does. */
function useNavigationListener(isEnabled: boolean, listener: () => void): void {
  const navigation = useAppNavigation();
  useEffect(
    () => (isEnabled ? navigation.addListener('state', listener) : undefined),
    [navigation, isEnabled, listener],
  );
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, listener]);
}
