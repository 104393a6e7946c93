import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, Pressable, View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { radii, sizes, spacing } from './tokens';

export type ChoiceValue = string | number | boolean;

export interface Choice<Value extends ChoiceValue> {
  value: Value;
  label: string;
  /** Shown after the label in the `list` layout. */
  accessory?: ReactNode;
}

export interface ChoiceFieldProps<Value extends ChoiceValue> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  layout?: 'chips' | 'twoColumns' | 'fourColumns' | 'list';
}

/** Turns `{ F: 'Female' }` into `[{ value: 'F', label: 'Female' }]`. */
export function listChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** A single choice with every option in view, so that choosing takes one tap. */
export function ChoiceField<Value extends ChoiceValue>(
  props: ChoiceFieldProps<Value>,
): ReactElement {
  const { choices, value, onChange, layout = 'chips', ...fieldProps } = props;
  const styles = useStyles();
  const isList = layout === 'list';
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={isList ? styles.list : styles.chips}
      >
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Pressable
              key={String(choice.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={({ pressed }) => [
                styles.option,
                layout === 'twoColumns' && styles.halfWidth,
                layout === 'fourColumns' && styles.quarterWidth,
                fieldProps.error !== undefined && styles.invalid,
                pressed && styles.pressed,
                isSelected && (isList ? styles.selectedRow : styles.selectedChip),
              ]}
            >
              {isList && (
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'accent' : 'border'}
                />
              )}
              <Text
                variant="label"
                color={isSelected && !isList ? 'onAccent' : 'text'}
                isCentered={!isList}
                style={styles.label}
              >
                {choice.label}
              </Text>
              {choice.accessory}
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  list: { gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  halfWidth: { flexBasis: '40%' },
  // Large text gets fewer columns, instead of broken words.
  quarterWidth: { flexBasis: `${20 * PixelRatio.getFontScale()}%`, paddingHorizontal: spacing.xxs },
  label: { flexGrow: 1 },
  invalid: { borderColor: colors.danger },
  pressed: { backgroundColor: colors.pressed },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  selectedRow: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
