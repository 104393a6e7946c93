import type { TextInputProps } from 'react-native';
import { PIN_LENGTH } from './pin';

export const PIN_INPUT_PROPS = {
  secureTextEntry: true,
  inputMode: 'numeric',
  maxLength: PIN_LENGTH,
} satisfies TextInputProps;
