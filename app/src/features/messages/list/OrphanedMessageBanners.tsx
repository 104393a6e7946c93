import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useRowIds, useRows, useSession } from '../../../sync/hooks';
import { deleteRow } from '../../../sync/tables';
import { OrphanedDraftBanner } from '../../outbox/OrphanedDraftBanner';
import { messageStrings } from '../strings';
import { conversationTable, messageDraftTable } from '../tables';
import { voiceDraftTable } from '../voice/voice-notes';

/** The drafts of conversations that the user can no longer open, as after removal from a group. */
export function OrphanedMessageBanners(): ReactElement[] {
  const { store } = useSession();
  const { voiceNote } = useStrings(messageStrings);
  const conversationIds = useRowIds(conversationTable);
  const drafts = [
    ...useRows(messageDraftTable).map((draft) => ({ ...draft, table: messageDraftTable })),
    ...useRows(voiceDraftTable).map((draft) => ({
      ...draft,
      text: voiceNote,
      table: voiceDraftTable,
    })),
  ];
  return drafts
    .filter(({ conversationId }) => !conversationIds.includes(conversationId))
    .map(({ conversationId, text, table }) => (
      <OrphanedDraftBanner
        key={`${table.name}/${conversationId}`}
        kind="message"
        text={text}
        onDiscard={() => store.write([deleteRow(table, conversationId)])}
      />
    ));
}
