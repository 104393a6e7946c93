import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import type { TextInputInstance } from 'react-native';
import { useStrings } from '../../i18n/language';
import { IconButton } from '../../ui/IconButton';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { authStrings } from './strings';

export function PasswordField(
  props: TextFieldProps & { ref?: Ref<TextInputInstance> },
): ReactElement {
  const strings = useStrings(authStrings);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="current-password"
      enterKeyHint="go"
      accessory={
        <IconButton
          label={isRevealed ? strings.hideCharacters : strings.showCharacters}
          icon={isRevealed ? EyeOff : Eye}
          color="muted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
