import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useDateFormats } from '../../i18n/dates';
import { useStrings } from '../../i18n/language';
import { useLabels } from '../../runtime/labels';
import { useAppNavigation } from '../../runtime/navigation';
import { Slot } from '../../runtime/Slot';
import { useSession } from '../../sync/hooks';
import { isPendingEntry, type OutboxEntry } from '../../sync/outbox/entry';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DeliveryStatus } from './DeliveryStatus';
import { DiscardEntryButton } from './DiscardEntryButton';
import { outboxStrings } from './strings';
import { OfflineBanner } from './SyncBanners';
import { useUnsentWork } from './use-unsent-work';

export function OutboxScreen(): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(outboxStrings);
  const entries = useUnsentWork();
  return (
    <Screen title={strings.title} onBack={() => navigation.goBack()} pinned={<OfflineBanner />}>
      {entries.length === 0 && (
        <EmptyState icon={CircleCheck} title={strings.empty} description={strings.emptyHelp} />
      )}
      {entries.map((entry) => (
        <EntrySection key={entry.id} entry={entry} />
      ))}
    </Screen>
  );
}

function EntrySection({ entry }: { entry: OutboxEntry }): ReactElement {
  const { feed } = useSession();
  const strings = useStrings(outboxStrings);
  const findCommandLabel = useLabels('commands');
  const { formatRecentTime } = useDateFormats();
  const caption = (
    <Text variant="caption" color="muted">
      {entry.attempts > 0 && `${strings.attemptCount(entry.attempts)} · `}
      {formatRecentTime(entry.createdAt, feed.getServerTime())}
    </Text>
  );
  return (
    <Section title={findCommandLabel(entry.routeName)} action={caption}>
      <Slot name="outboxEntryContent" props={{ entry }} />
      <DeliveryStatus entry={entry}>
        {!isPendingEntry(entry) && (
          <DiscardEntryButton entryId={entry.id} confirmationTitle={strings.discardTitle} />
        )}
      </DeliveryStatus>
    </Section>
  );
}
