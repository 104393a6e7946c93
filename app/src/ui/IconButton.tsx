import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import type { Shortcut } from './shortcuts';
import { createStylesHook } from './theme';
import { radii, sizes, type ColorName } from './tokens';

interface Props {
  /** The accessible name. */
  label: string;
  icon: IconComponent;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  shortcut?: Shortcut;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'accent',
  isDisabled,
  shortcut,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-keyshortcuts={shortcut}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, (pressed || isDisabled) && styles.dimmed]}
    >
      <Icon icon={icon} color={color} size="lg" />
    </Pressable>
  );
}

const useStyles = createStylesHook(() => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  dimmed: { opacity: 0.4 },
}));
