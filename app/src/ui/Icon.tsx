import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from './theme';
import { iconSizes, type ColorName } from './tokens';

export type IconComponent = LucideIcon;

interface Props {
  icon: IconComponent;
  color?: ColorName;
  size?: keyof typeof iconSizes;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 'md',
}: Props): ReactElement {
  const colors = useColors();
  return <Glyph color={colors[color]} size={iconSizes[size]} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
