import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useColors, useToneStyles } from './theme';
import { radii, spacing, toneColors, type Tone } from './tokens';

const MAX_DISPLAYED_COUNT = 99;

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const toneStyles = useToneStyles();
  const { foreground } = toneColors[tone];
  return (
    <View style={[styles.badge, toneStyles[tone]]}>
      {icon && <Icon icon={icon} color={foreground} size="sm" />}
      <Text variant="caption" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.accent }]}>
      <Text variant="caption" color="onAccent" numberOfLines={1} isCentered style={styles.label}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm - spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
  },
  count: { minWidth: 18, paddingHorizontal: spacing.xs, borderRadius: radii.full },
  label: { fontWeight: '600' },
});
