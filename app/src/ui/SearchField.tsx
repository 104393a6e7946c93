import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/language';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactElement {
  const strings = useStrings(commonStrings);
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={200}
      accessory={
        props.value !== '' && (
          <IconButton
            label={strings.clear}
            icon={X}
            color="muted"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
