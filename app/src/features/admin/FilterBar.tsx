import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/Layout';
import { spacing } from '../../ui/tokens';

/** The margins of the controls that are pinned above a list. */
export function FilterBar({ children }: PropsWithChildren): ReactElement {
  return (
    <Column gap="sm" style={styles.bar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
