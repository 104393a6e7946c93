import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { sizes, spacing } from './tokens';

interface PressableRowProps extends PropsWithChildren {
  onPress: () => void;
  onPressIn?: () => void;
  isSelected?: boolean;
}

/** Only react-native-web has this prop. Its default is 50 ms, where a phone has no delay. */
const NO_PRESS_DELAY = { delayPressIn: 0 };

/** A full-width ruled row with free content. */
export function PressableRow({
  onPress,
  onPressIn,
  isSelected,
  children,
}: PressableRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.row, isSelected && styles.selected];
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onPressIn={onPressIn}
      {...NO_PRESS_DELAY}
      // A browser shows the press through CSS. A function would also render on hover and focus.
      style={Platform.OS === 'web' ? style : ({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

interface ListRowProps extends Omit<PressableRowProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  accessory,
  ...rowProps
}: ListRowProps): ReactElement {
  return (
    <PressableRow {...rowProps}>
      {icon && <Icon icon={icon} color="accent" size="lg" />}
      <Column gap="xxs" isFlexible>
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {accessory}
    </PressableRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentSurface },
  pressed: { backgroundColor: colors.pressed },
}));
