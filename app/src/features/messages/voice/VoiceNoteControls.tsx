import { clamp } from 'es-toolkit/math';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { commonStrings } from '../../../i18n/common-strings';
import { formatDuration } from '../../../i18n/duration';
import { useStrings } from '../../../i18n/language';
import { useErrorFormatter } from '../../../runtime/labels';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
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
            {formatDuration(positionMs > 0 ? positionMs : note.durationMs)}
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
  const styles = useStyles();
  const strings = useStrings(voiceStrings);
  const [width, setWidth] = useState(1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.progress}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      style={styles.seekArea}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onSeek(clamp(nativeEvent.locationX / width, 0, MAX_SEEK_FRACTION))
      }
    >
      <View style={styles.track}>
        <View style={[styles.played, { width: `${100 * fraction}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  seekArea: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: { borderRadius: radii.full, backgroundColor: colors.divider, pointerEvents: 'none' },
  played: { height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.accent },
}));
