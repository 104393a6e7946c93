import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Column } from './Layout';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { iconSizes, radii, sizes, spacing } from './tokens';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** An on/off setting whose whole row is the touch target. */
export function SwitchField({ label, hint, value, onChange, isDisabled }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Column gap="xxs" isFlexible>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </Column>
      <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  track: {
    width: sizes.touchTarget,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: iconSizes.md,
    height: iconSizes.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
}));
