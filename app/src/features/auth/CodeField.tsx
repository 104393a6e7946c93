import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { authStrings } from './strings';

export function CodeField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const strings = useStrings(authStrings);
  return (
    <TextField label={strings.code} inputMode="numeric" autoComplete="one-time-code" {...props} />
  );
}
