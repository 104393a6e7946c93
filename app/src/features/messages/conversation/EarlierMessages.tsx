import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/language';
import type { AsyncAction } from '../../../runtime/use-async-action';
import { useConnectionStatus } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { conversationStrings } from './strings';

/** Scrolling loads history by itself. This is for a keyboard, a screen reader and a failure. */
export function EarlierMessages({ paging }: { paging: AsyncAction<[]> }): ReactElement {
  const strings = useStrings(conversationStrings);
  if (useConnectionStatus() === 'offline') {
    return (
      <Text variant="caption" color="muted" isCentered style={styles.header}>
        {strings.earlierNeedConnection}
      </Text>
    );
  }
  return (
    <Column gap="xs" style={styles.header}>
      <Banner tone="danger" message={paging.errorMessage} />
      <Button
        label={strings.showEarlier}
        variant="plain"
        isPending={paging.isPending}
        onPress={paging.run}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.md } });
