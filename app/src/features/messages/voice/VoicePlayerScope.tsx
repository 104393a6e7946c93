import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useDevice } from '../../../device/context';
import { createRequiredContext } from '../../../runtime/required-context';
import { useIsOnScreen } from '../../../runtime/visibility';
import { VoicePlayer } from './voice-player';

const [VoicePlayerProvider, useVoicePlayer] = createRequiredContext<VoicePlayer>('VoicePlayer');
export { useVoicePlayer };

/** One player for a conversation. It outlives scrolling, and pauses when the screen is hidden. */
export function VoicePlayerScope({ children }: PropsWithChildren): ReactElement {
  const { audio } = useDevice();
  const [player] = useState(() => new VoicePlayer(audio));
  const isOnScreen = useIsOnScreen();
  useEffect(() => (isOnScreen ? () => player.pausePlayback() : undefined), [player, isOnScreen]);
  return <VoicePlayerProvider value={player}>{children}</VoicePlayerProvider>;
}
