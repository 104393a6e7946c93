import { phraseRoutes } from '@tele/contract/phrases';
import type { ReactNode } from 'react';
import { filterEntriesByRoute, type OutboxEntry } from '../../sync/outbox/entry';
import { Text } from '../../ui/Text';

export function PhraseOutboxContent({ entry }: { entry: OutboxEntry }): ReactNode {
  const [phraseEntry] = filterEntriesByRoute([entry], phraseRoutes.savePhrase);
  return phraseEntry && <Text selectable>{phraseEntry.input.phrase.text}</Text>;
}
