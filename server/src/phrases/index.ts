import { phraseRecordType, phraseRoutes, type Phrase } from '@tele/contract/phrases';
import { matchAnyId } from '../platform/database/expressions';
import type { ServerFeature } from '../platform/feature';
import type { Reader } from '../platform/feed/sources';
import { handleCommand } from '../platform/http/handlers';
import { deletePhrase, eraseUserPhrases, savePhrase } from './commands';

export const phrasesFeature: ServerFeature = {
  routes: [
    handleCommand(phraseRoutes.savePhrase, savePhrase),
    handleCommand(phraseRoutes.deletePhrase, deletePhrase),
  ],
  recordSources: [
    { type: phraseRecordType, loadRecords: loadOwnPhrases, loadSnapshot: loadOwnPhrases },
  ],
  eventHandlers: { userErased: eraseUserPhrases },
};

/** Without `ids`, loads all of the reader's phrases. */
function loadOwnPhrases({ db, userId }: Reader, ids?: string[]): Promise<Phrase[]> {
  const query = db.selectFrom('phrases').select(['id', 'text']).where('userId', '=', userId);
  return (ids ? query.where('id', '=', matchAnyId(ids)) : query).execute();
}
