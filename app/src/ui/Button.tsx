import type { ReactElement } from 'react';
import { ActivityIndicator, PixelRatio, Pressable } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import type { Shortcut } from './shortcuts';
import { Text } from './Text';
import { createStylesHook, useColors } from './theme';
import { radii, sizes, spacing, type ColorName } from './tokens';

/** A `tile` has its icon above its label, so that four fit across a phone. */
type Variant = 'primary' | 'secondary' | 'plain' | 'danger' | 'tile';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconComponent;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Share the width of a `Row` with its siblings. */
  isFlexible?: boolean;
  shortcut?: Shortcut;
}

const MIN_TILE_WIDTH = 72;
const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'onDanger',
  tile: 'accent',
};

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'primary', icon, isDisabled, isPending, isFlexible } = props;
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      aria-keyshortcuts={props.shortcut}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isFlexible && styles.flexible,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isPending && <Icon icon={icon} color={labelColor} />}
      <Text variant={variant === 'tile' ? 'caption' : 'strong'} color={labelColor} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.danger },
  tile: {
    flexDirection: 'column',
    flexGrow: 1,
    flexBasis: MIN_TILE_WIDTH * PixelRatio.getFontScale(),
    alignSelf: 'stretch',
    justifyContent: 'flex-start',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.accentSurface,
  },
  flexible: { flexGrow: 1 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
}));
