import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useErrorCodeFormatter } from '../../../runtime/labels';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import type { OutboxEntry } from '../../../sync/outbox/entry';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { DiscardEntryButton } from '../../outbox/DiscardEntryButton';
import { conversationStrings } from './strings';

export function FailedMessageActions({ entry }: { entry: OutboxEntry }): ReactElement {
  const { outbox } = useSession();
  const strings = useStrings(conversationStrings);
  const common = useStrings(commonStrings);
  const formatErrorCode = useErrorCodeFormatter();
  const retry = useAsyncAction(() => outbox.retryEntry(entry));
  const refusal = entry.state === 'rejected' ? entry.lastError : undefined;
  const errorMessage = refusal ? formatErrorCode(refusal.code) : retry.errorMessage;
  return (
    <Row canWrap style={styles.actions}>
      {errorMessage !== undefined && (
        <Text role="alert" variant="label" color="danger">
          {errorMessage}
        </Text>
      )}
      <DiscardEntryButton entryId={entry.id} confirmationTitle={strings.discardTitle} />
      {!refusal && <Button label={common.retry} variant="plain" onPress={retry.run} />}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });
