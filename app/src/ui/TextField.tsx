import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { createStylesHook, useColors } from './theme';
import { radii, sizes, spacing, typography } from './tokens';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  icon?: IconComponent;
  /** A control at the end of the box. */
  accessory?: ReactNode;
}

/** The only text input of the app. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, isOptional, hint, error, icon, accessory, onBlur, ...inputProps } =
    props;
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isTextArea = inputProps.multiline && !isLabelHidden;
  return (
    <Field {...{ label, isLabelHidden, isOptional, hint, error }}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          // Autofill and spell checking store what is typed, or send it to the platform's vendor.
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, isTextArea && styles.textArea]}
        />
        {accessory}
      </View>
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
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  textArea: { minHeight: 2.5 * sizes.touchTarget, textAlignVertical: 'top' },
}));
