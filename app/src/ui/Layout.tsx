import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Take the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...props }: Props): ReactElement {
  return <View {...props} style={[gapStyles[gap], isFlexible && styles.flexible, style]} />;
}

export function Row({
  gap = 'sm',
  canWrap,
  style,
  ...props
}: Props & { canWrap?: boolean }): ReactElement {
  return <Column {...props} gap={gap} style={[styles.row, canWrap && styles.wrapping, style]} />;
}

const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
