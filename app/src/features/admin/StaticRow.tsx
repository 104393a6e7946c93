import type { PropsWithChildren, ReactElement } from 'react';
import { Row } from '../../ui/Layout';
import { createStylesHook } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

/** A ruled list row that is not itself a button. */
export function StaticRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <Row style={styles.row}>{children}</Row>;
}

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
