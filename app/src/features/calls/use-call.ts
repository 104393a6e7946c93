import type {
  CaptureFailure,
  MediaSettings,
  RoomHostMessage,
  RoomPageMessage,
} from '@tele/contract/calls';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { Actor, SnapshotFrom } from 'xstate';
import { useLanguage, useStrings } from '../../i18n/language';
import type { PageConnection } from '../../runtime/EmbeddedPage';
import type { callMachine } from './call-machine';
import type { CallIntent } from './room-client';
import { callStrings } from './strings';

type CallSnapshot = SnapshotFrom<typeof callMachine>;

/** The call that this device is in. */
export interface LocalCall {
  intent: CallIntent;
  actor: Actor<typeof callMachine>;
}

interface CallMedia {
  media: MediaSettings;
  cameraFailure: CaptureFailure | undefined;
  changeMedia: (changes: Partial<MediaSettings>) => void;
  pageListeners: {
    onConnect: (page: PageConnection<RoomHostMessage>) => void;
    onMessage: (message: RoomPageMessage) => void;
    onFailure: () => void;
  };
}

export function useCallSnapshot({ actor }: LocalCall): CallSnapshot {
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscription = actor.subscribe(listener);
      return () => subscription.unsubscribe();
    },
    [actor],
  );
  return useSyncExternalStore(subscribe, () => actor.getSnapshot());
}

/** Keeps the room page in step with the user's microphone and camera settings. */
export function useCallMedia(call: LocalCall, isCompact: boolean): CallMedia {
  const { intent, actor } = call;
  const { page } = useCallSnapshot(call).context;
  const language = useLanguage();
  const labels = useStrings(callStrings).tileLabels;
  const [cameraFailure, setCameraFailure] = useState<CaptureFailure>();
  const [media, setMedia] = useState<MediaSettings>({
    isMuted: false,
    isCameraOn: intent.kind === 'video',
    cameraIndex: 0,
  });

  useEffect(() => {
    page?.postMessage({ type: 'configure', media, appearance: { language, isCompact, labels } });
  }, [page, media, language, isCompact, labels]);

  function changeMedia(changes: Partial<MediaSettings>): void {
    if (changes.isCameraOn) setCameraFailure(undefined);
    setMedia((previousMedia) => ({ ...previousMedia, ...changes }));
  }

  function receiveMessage(message: RoomPageMessage): void {
    if (message.type !== 'cameraFailed') return actor.send(message);
    setCameraFailure(message.failure);
    changeMedia({ isCameraOn: false, cameraIndex: 0 });
  }

  return {
    media,
    cameraFailure,
    changeMedia,
    pageListeners: {
      onConnect: (connection) => actor.send({ type: 'pageConnected', page: connection }),
      onMessage: receiveMessage,
      onFailure: () => actor.send({ type: 'pageFailed' }),
    },
  };
}
