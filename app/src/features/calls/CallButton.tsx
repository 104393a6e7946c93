import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';

interface Props {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  variant?: 'neutral' | 'highlighted' | 'accept' | 'hangUp';
  /** Smaller, with `label` as the accessible name only. */
  isCompact?: boolean;
  isDisabled?: boolean;
}

export function CallButton(props: Props): ReactElement {
  const { label, icon, onPress, variant = 'neutral', isCompact, isDisabled } = props;
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        isCompact ? styles.compactButton : styles.button,
        (pressed || isDisabled) && styles.dimmed,
      ]}
    >
      <View style={[styles.disc, isCompact && styles.compactDisc, styles[variant]]}>
        <Icon
          icon={icon}
          color={variant === 'neutral' ? 'text' : 'media'}
          size={isCompact ? 'md' : 'lg'}
        />
      </View>
      {!isCompact && (
        <Text variant="caption" isCentered>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { flex: 1, maxWidth: 2 * sizes.header, alignItems: 'center', gap: spacing.xs },
  compactButton: { padding: spacing.xs },
  disc: {
    width: sizes.header,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  compactDisc: { width: sizes.touchTarget - 2 * spacing.xs },
  neutral: { backgroundColor: colors.divider },
  highlighted: { backgroundColor: colors.text },
  accept: { backgroundColor: colors.success },
  hangUp: { backgroundColor: colors.danger },
  dimmed: { opacity: 0.4 },
}));
