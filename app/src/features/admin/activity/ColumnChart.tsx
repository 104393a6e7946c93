import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';

const PLOT_HEIGHT = 120;

/** Counts over time. The top rule marks the largest one. */
export function ColumnChart({
  columns,
}: {
  columns: { label: string; value: number }[];
}): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(1, ...columns.map(({ value }) => value));
  const description = columns.map(({ label, value }) => `${label}: ${value}`).join('; ');
  return (
    <Column gap="xs" accessible role="img" aria-label={description}>
      <Text variant="caption" color="muted">
        {maxValue}
      </Text>
      <Row gap="xxs" style={styles.plot}>
        {columns.map(({ label, value }) => (
          <View key={label} style={[styles.column, { height: `${(100 * value) / maxValue}%` }]} />
        ))}
      </Row>
      <Row style={styles.axis}>
        <Text variant="caption" color="muted">
          {columns[0]?.label}
        </Text>
        <Text variant="caption" color="muted">
          {columns.at(-1)?.label}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  plot: {
    height: PLOT_HEIGHT,
    alignItems: 'flex-end',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  column: { flex: 1, backgroundColor: colors.accent },
  axis: { justifyContent: 'space-between' },
}));
