import { callRoomProtocol } from '@tele/contract/calls';
import { SECOND_MS } from '@tele/contract/common';
import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/language';
import { EmbeddedPage } from '../../runtime/EmbeddedPage';
import { Cover } from '../../ui/Cover';
import { useLockInhibitor } from '../lock/use-lock-inhibitor';
import { CallControls } from './CallControls';
import { CallEndingNotice, CameraFailureBanner } from './CallNotices';
import { CallHeader } from './CallHeader';
import { CallWindow } from './CallWindow';
import { callStrings } from './strings';
import { useCallMedia, useCallSnapshot, type LocalCall } from './use-call';
import { useCorner } from './use-corner';

/** Long enough to read "Call ended", and for the page to release the camera. */
const CLOSE_DELAY_MS = SECOND_MS;

interface Props {
  call: LocalCall;
  isCompact: boolean;
  onCompactChange: (isCompact: boolean) => void;
  onRetry: () => void;
  onClose: () => void;
}

/** The page keeps its position in the tree at both sizes, because remounting would end the call. */
export function CallOverlay(props: Props): ReactElement {
  const { call, isCompact, onCompactChange, onRetry, onClose } = props;
  const strings = useStrings(callStrings);
  const { ending } = useCallSnapshot(call).context;
  const { media, cameraFailure, changeMedia, pageListeners } = useCallMedia(call, isCompact);
  const corner = useCorner();
  const hasNotice = ending !== undefined && ending !== 'finished';
  useLockInhibitor(ending === undefined);

  useEffect(() => {
    if (ending === undefined) return undefined;
    if (ending !== 'finished') return onCompactChange(false);
    const timer = setTimeout(onClose, CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [ending, onCompactChange, onClose]);

  return (
    <CallWindow label={strings.call} corner={isCompact ? corner : undefined}>
      <CallHeader call={call} isCompact={isCompact} onShrink={() => onCompactChange(true)} />
      {cameraFailure && !isCompact && !ending && <CameraFailureBanner failure={cameraFailure} />}
      <View style={isCompact ? styles.compactRoom : styles.room}>
        <Cover isCovered={hasNotice}>
          <EmbeddedPage protocol={callRoomProtocol} title={strings.room} {...pageListeners} />
        </Cover>
        {isCompact && (
          <Pressable
            role="button"
            aria-label={strings.expand}
            onPress={() => onCompactChange(false)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {hasNotice && <CallEndingNotice ending={ending} onRetry={onRetry} onClose={onClose} />}
      </View>
      {!ending && (
        <CallControls
          media={media}
          isCompact={isCompact}
          onChange={changeMedia}
          onMove={corner.moveToNext}
          onHangUp={() => call.actor.send({ type: 'hangUp' })}
        />
      )}
    </CallWindow>
  );
}

const styles = StyleSheet.create({ room: { flex: 1 }, compactRoom: { aspectRatio: 4 / 3 } });
