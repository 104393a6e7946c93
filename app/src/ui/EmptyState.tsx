import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/language';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { useColors } from './theme';
import { spacing } from './tokens';

interface Props extends PropsWithChildren {
  icon: IconComponent;
  title: string;
  description?: string;
}

/** `children` are the actions that lead out of the state. */
export function EmptyState({ icon, title, description, children }: Props): ReactElement {
  return (
    <Column style={styles.container}>
      <Icon icon={icon} color="muted" size="xl" />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {description !== undefined && (
        <Text color="muted" isCentered>
          {description}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function LoadingState(): ReactElement {
  const colors = useColors();
  const strings = useStrings(commonStrings);
  return (
    <Column style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={strings.loading} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
});
