import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { useStrings } from '../i18n/language';
import { dictationStrings } from './dictation/strings';
import { useDictation, useIsDictationAvailable } from './dictation/use-dictation';
import { Field, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text } from './Text';
import { createStylesHook, useColors } from './theme';
import { radii, sizes, spacing, typography } from './tokens';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  ref?: Ref<TextInputInstance>;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  icon?: IconComponent;
  /** A control at the end of the box. */
  accessory?: ReactNode;
}

/** A revealed password has no `secureTextEntry`, so `autoComplete` also marks a secret. */
const SECRET_AUTOCOMPLETE_PATTERN = /password|one-time-code|otp/;

function acceptsDictation(props: TextInputProps): boolean {
  const isSecret =
    props.secureTextEntry || SECRET_AUTOCOMPLETE_PATTERN.test(props.autoComplete ?? '');
  return !isSecret && !props.readOnly && props.editable !== false;
}

/** The only text input of the app. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, isOptional, hint, error, icon, accessory, onBlur, ...inputProps } =
    props;
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const strings = useStrings(dictationStrings);
  const dictation = useDictation(props);
  const hasDictation = useIsDictationAvailable() && acceptsDictation(inputProps);
  const isDictating = dictation.status === 'preparing' || dictation.status === 'listening';
  const isTextArea = inputProps.multiline && !isLabelHidden;
  return (
    <Field {...{ label, isLabelHidden, isOptional, hint, error }}>
      <View
        style={[
          styles.box,
          (isFocused || isDictating) && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          // Autofill and spell checking store what is typed, or send it to the platform's vendor.
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          {...inputProps}
          onSelectionChange={(event) => {
            dictation.setSelection(event.nativeEvent.selection);
            inputProps.onSelectionChange?.(event);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, isTextArea && styles.textArea]}
        />
        {hasDictation && (
          <IconButton
            label={isDictating ? strings.stop : strings.start}
            icon={isDictating ? CircleStop : Mic}
            color={isDictating ? 'accent' : 'muted'}
            onPress={isDictating ? dictation.stopListening : dictation.startListening}
          />
        )}
        {accessory}
      </View>
      {dictation.status !== 'finished' && (
        <Text
          role="status"
          aria-live="polite"
          variant="caption"
          color={isDictating ? 'accent' : 'warning'}
        >
          {strings.statuses[dictation.status]}
        </Text>
      )}
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.accent },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { alignSelf: 'center', paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 5 * sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  textArea: { minHeight: 2 * sizes.touchTarget, textAlignVertical: 'top' },
}));
