import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from './theme';
import { radii, spacing } from './tokens';

interface Props {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  fill: { flex: 1, backgroundColor: colors.accent },
}));
