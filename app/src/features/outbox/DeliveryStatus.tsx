import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { PropsWithChildren, ReactElement } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useErrorCodeFormatter } from '../../runtime/labels';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useSession } from '../../sync/hooks';
import type { OutboxEntry } from '../../sync/outbox/entry';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { outboxStrings } from './strings';

/** The state and last error of an outbox entry, with Retry. `children` are further actions. */
export function DeliveryStatus({
  entry,
  children,
}: PropsWithChildren<{ entry: OutboxEntry<unknown> }>): ReactElement {
  const { outbox } = useSession();
  const strings = useStrings(outboxStrings);
  const common = useStrings(commonStrings);
  const formatErrorCode = useErrorCodeFormatter();
  const retry = useAsyncAction(() => outbox.retryEntry(entry));
  const { state, lastError } = entry;
  const hasStopped = state === 'failed' || state === 'rejected';
  const errorMessage =
    retry.errorMessage ?? (lastError && formatErrorCode(lastError.code, lastError.details));
  return (
    <Column gap="xs">
      <Row canWrap>
        <Badge
          label={strings.states[state]}
          tone={hasStopped ? 'danger' : 'warning'}
          icon={hasStopped ? CircleAlert : Clock}
        />
        {(state === 'queued' || state === 'failed') && (
          <Button label={common.retry} variant="plain" onPress={retry.run} />
        )}
        {children}
      </Row>
      {errorMessage !== undefined && state !== 'sent' && (
        <Text role="alert" variant="label" color="danger">
          {errorMessage}
        </Text>
      )}
    </Column>
  );
}
