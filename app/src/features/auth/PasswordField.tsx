import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { IconButton } from '../../ui/IconButton';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { authStrings } from './strings';

export function PasswordField(props: TextFieldProps): ReactElement {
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
