import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { spacing } from './tokens';

interface Props extends PropsWithChildren {
  title?: string;
  action?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.section}>
      {title !== undefined && (
        <Row>
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </Column>
  );
}

/** A labelled read-only value. Nothing is rendered for an empty one. */
export function Detail({
  label,
  value,
  isProminent,
}: {
  label: string;
  value: string | null | undefined;
  isProminent?: boolean;
}): ReactNode {
  const styles = useStyles();
  if (!value) return null;
  return (
    <Column gap="xxs" style={styles.detail}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant={isProminent ? 'title' : 'body'} selectable>
        {value}
      </Text>
    </Column>
  );
}

/** Lays short `Detail` values side by side, wrapping as the width requires. */
export function DetailGrid({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  section: { padding: spacing.lg, backgroundColor: colors.surface },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.md },
  detail: { maxWidth: '100%' },
  title: { flex: 1 },
}));
