import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';

export interface Bar {
  label: string;
  valueText: string;
  value: number;
  /** Drawn lighter, behind `value`. */
  outerValue?: number;
}

interface Props {
  bars: Bar[];
  legend?: { value: string; outerValue: string };
}

/** Horizontal bars on one linear scale. Each value is also written out. */
export function BarChart({ bars, legend }: Props): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.outerValue ?? bar.value));
  const getWidth = (value: number): `${number}%` => `${(100 * value) / maxValue}%`;
  return (
    <Column>
      {legend && (
        <Row canWrap>
          <View style={styles.swatch} />
          <Text variant="caption">{legend.value}</Text>
          <View style={[styles.swatch, styles.outer]} />
          <Text variant="caption">{legend.outerValue}</Text>
        </Row>
      )}
      {bars.map(({ label, valueText, value, outerValue = 0 }, index) => (
        <Column key={index} gap="xs">
          <Row style={styles.labels}>
            <Text variant="caption">{label}</Text>
            <Text variant="label" style={styles.valueText}>
              {valueText}
            </Text>
          </Row>
          <View style={styles.track}>
            {outerValue > 0 && (
              <View style={[styles.bar, styles.outer, { width: getWidth(outerValue) }]} />
            )}
            {value > 0 && <View style={[styles.bar, { width: getWidth(value) }]} />}
          </View>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  labels: { justifyContent: 'space-between', alignItems: 'flex-end' },
  valueText: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  track: { height: spacing.md, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    height: '100%',
    minWidth: spacing.xxs,
    backgroundColor: colors.accent,
  },
  outer: { opacity: 0.4 },
  swatch: { width: spacing.md, height: spacing.md, backgroundColor: colors.accent },
}));
