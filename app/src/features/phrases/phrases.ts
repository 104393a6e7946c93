import { foldText } from '@tele/contract/common';
import { phraseRecordType, phraseRoutes, type Phrase } from '@tele/contract/phrases';
import { sortBy } from 'es-toolkit/array';
import { filterEntriesByRoute, type OutboxEntry } from '../../sync/outbox/entry';
import { getFeedTable } from '../../sync/tables';
import type { UserSession } from '../../sync/user-session';

const ENQUEUE_OPTIONS = { stream: 'phrases' };

export const phraseTable = getFeedTable(phraseRecordType);

export function savePhrase({ outbox }: UserSession, phrase: Phrase): Promise<void> {
  return outbox.enqueueCommand(phraseRoutes.savePhrase, { phrase }, ENQUEUE_OPTIONS);
}

export function deletePhrase({ outbox }: UserSession, phraseId: string): Promise<void> {
  return outbox.enqueueCommand(phraseRoutes.deletePhrase, { phraseId }, ENQUEUE_OPTIONS);
}

/** The phrases as they will be once `outboxEntries` are sent, in alphabetical order. */
export function listPhrases(
  storedPhrases: readonly Phrase[],
  outboxEntries: readonly OutboxEntry[],
): Phrase[] {
  const entries = outboxEntries.filter(({ state }) => state !== 'rejected');
  const phrasesById = new Map(storedPhrases.map((phrase) => [phrase.id, phrase]));
  for (const { input } of filterEntriesByRoute(entries, phraseRoutes.savePhrase)) {
    phrasesById.set(input.phrase.id, input.phrase);
  }
  for (const { input } of filterEntriesByRoute(entries, phraseRoutes.deletePhrase)) {
    phrasesById.delete(input.phraseId);
  }
  return sortBy([...phrasesById.values()], [({ text }) => foldText(text)]);
}

export function appendPhrase(text: string, phrase: Phrase): string {
  const needsLineBreak = /\S$/.test(text);
  return `${text}${needsLineBreak ? '\n' : ''}${phrase.text}`;
}
