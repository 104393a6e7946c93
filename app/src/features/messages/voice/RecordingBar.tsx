import { SECOND_MS } from '@tele/contract/common';
import { MAX_VOICE_NOTE_MS } from '@tele/contract/messages';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { formatTimerDuration } from '../../../i18n/duration';
import { useStrings } from '../../../i18n/language';
import { useServerTime } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { voiceStrings } from './strings';

export function RecordingBar({ onStop }: { onStop: () => void }): ReactElement {
  const strings = useStrings(voiceStrings);
  const nowMs = useServerTime(SECOND_MS / 4).getTime();
  const [startedAtMs] = useState(nowMs);
  return (
    <Row gap="md">
      <Icon icon={AudioLines} color="accent" size="lg" />
      <Column gap="xxs" isFlexible>
        <Text role="status" variant="label" color="accent">
          {strings.recording}
        </Text>
        <Text role="timer" variant="strong">
          {`${formatTimerDuration(nowMs - startedAtMs)} / ${formatTimerDuration(MAX_VOICE_NOTE_MS)}`}
        </Text>
      </Column>
      <Button label={strings.stop} icon={Square} onPress={onStop} />
    </Row>
  );
}
