import type { RoundItem } from '@tele/contract/rounds';
import { formatInstant, matchAnyId } from '../platform/database/expressions';
import type { Reader } from '../platform/feed/sources';

/** Only its author sees an item, and only until it expires. Without `ids`, loads all of them. */
export function loadRoundItems({ db, userId, now }: Reader, ids?: string[]): Promise<RoundItem[]> {
  const query = db
    .selectFrom('roundItems')
    .select(['id', 'patient', 'note'])
    .select([
      formatInstant('createdAt').as('createdAt'),
      formatInstant('expiresAt').as('expiresAt'),
    ])
    .where('authorId', '=', userId)
    .where('expiresAt', '>', now);
  return (ids ? query.where('id', '=', matchAnyId(ids)) : query).execute();
}
