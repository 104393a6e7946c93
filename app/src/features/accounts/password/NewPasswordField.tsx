import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import type { TextFieldProps } from '../../../ui/TextField';
import { PasswordField } from '../../auth/PasswordField';
import { passwordStrings } from './strings';

export function NewPasswordField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const strings = useStrings(passwordStrings);
  return (
    <PasswordField
      label={strings.newPassword}
      hint={strings.newPasswordHint}
      autoComplete="new-password"
      {...props}
    />
  );
}
