import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useDateFormats } from '../../i18n/dates';
import { useStrings } from '../../i18n/language';
import { useLabels } from '../../runtime/labels';
import { useAppNavigation } from '../../runtime/navigation';
import { Slot } from '../../runtime/Slot';
import { useSession } from '../../sync/hooks';
import { isPendingEntry } from '../../sync/outbox/entry';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DeliveryStatus } from './DeliveryStatus';
import { outboxStrings } from './strings';
import { OfflineBanner } from './SyncBanners';
import { useUnsentWork } from './use-unsent-work';

export function OutboxScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { outbox } = useSession();
  const strings = useStrings(outboxStrings);
  const common = useStrings(commonStrings);
  const findCommandLabel = useLabels('commands');
  const { formatDateTime } = useDateFormats();
  const entries = useUnsentWork();
  const [entryIdToDiscard, setEntryIdToDiscard] = useState<string>();

  return (
    <Screen title={strings.title} onBack={() => navigation.goBack()} pinned={<OfflineBanner />}>
      {entries.length === 0 && (
        <EmptyState icon={CircleCheck} title={strings.empty} description={strings.emptyHelp} />
      )}
      {entries.map((entry) => (
        <Section key={entry.id} title={findCommandLabel(entry.routeName)}>
          <Text variant="caption" color="muted">
            {formatDateTime(entry.createdAt)}
            {entry.attempts > 0 && ` · ${strings.attemptCount(entry.attempts)}`}
          </Text>
          <Slot name="outboxEntryContent" props={{ entry }} />
          <DeliveryStatus entry={entry}>
            {!isPendingEntry(entry) && (
              <Button
                label={common.discard}
                variant="plain"
                onPress={() => setEntryIdToDiscard(entry.id)}
              />
            )}
          </DeliveryStatus>
        </Section>
      ))}
      {entryIdToDiscard !== undefined && (
        <ConfirmDialog
          title={strings.discardTitle}
          confirmLabel={common.discard}
          isDestructive
          onConfirm={() => outbox.removeEntry(entryIdToDiscard)}
          onDismiss={() => setEntryIdToDiscard(undefined)}
        />
      )}
    </Screen>
  );
}
