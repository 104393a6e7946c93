import { clamp } from 'es-toolkit/math';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { commonStrings } from '../../../i18n/common-strings';
import { formatTimerDuration } from '../../../i18n/duration';
import { useStrings } from '../../../i18n/language';
import { useErrorFormatter } from '../../../runtime/labels';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { createStylesHook, useColors } from '../../../ui/theme';
import { radii, sizes, spacing } from '../../../ui/tokens';
import { voiceStrings } from './strings';
import { IDLE_PLAYER_STATE, type PlayableNote } from './voice-player';
import { useVoicePlayer } from './VoicePlayerScope';

/** A tap at the very end of the bar still leaves something to play. */
const MAX_SEEK_FRACTION = 0.99;

export function VoiceNoteControls({ note }: { note: PlayableNote }): ReactElement {
  const player = useVoicePlayer();
  const colors = useColors();
  const strings = useStrings(voiceStrings);
  const { loading } = useStrings(commonStrings);
  const formatError = useErrorFormatter();
  const { status, positionMs, error } = useStore(player.state, (state) =>
    state.noteId === note.id ? state : IDLE_PLAYER_STATE,
  );
  const playFrom = (startMs: number): void => void player.playNote(note, startMs);
  return (
    <>
      <Row>
        {status === 'paused' ? (
          <IconButton label={strings.play} icon={Play} onPress={() => playFrom(positionMs)} />
        ) : (
          <IconButton label={strings.pause} icon={Pause} onPress={() => player.pausePlayback()} />
        )}
        <SeekBar
          fraction={positionMs / note.durationMs}
          onSeek={(fraction) => playFrom(fraction * note.durationMs)}
        />
        {status === 'loading' ? (
          <ActivityIndicator aria-label={loading} color={colors.accent} />
        ) : (
          <Text variant="label">
            {formatTimerDuration(positionMs > 0 ? positionMs : note.durationMs)}
          </Text>
        )}
      </Row>
      {error !== undefined && (
        <Text role="alert" variant="label" color="danger">
          {formatError(error)}
        </Text>
      )}
    </>
  );
}

function SeekBar({
  fraction,
  onSeek,
}: {
  fraction: number;
  onSeek: (fraction: number) => void;
}): ReactElement {
  const strings = useStrings(voiceStrings);
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  return (
    <View
      style={styles.seekArea}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onSeek(clamp(nativeEvent.locationX / width, 0, MAX_SEEK_FRACTION))
      }
    >
      <View style={styles.track}>
        <ProgressBar label={strings.progress} fraction={fraction} />
        <View style={[styles.thumb, { left: `${100 * fraction}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  seekArea: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  // `locationX` is relative to the touched view, which must therefore be the whole area.
  track: { pointerEvents: 'none', justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: spacing.md,
    height: spacing.md,
    marginLeft: -spacing.md / 2,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
