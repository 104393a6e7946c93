import { MESSAGE_PAGE_SIZE, type Conversation } from '@tele/contract/messages';
import { useEffect, useEffectEvent, useId, useMemo } from 'react';
import { useAsyncAction, type AsyncAction } from '../../../runtime/use-async-action';
import { useConnectionStatus, useRows, useSession } from '../../../sync/hooks';
import { deleteRow, putRow } from '../../../sync/tables';
import { messageTable, openConversationTable } from '../tables';
import { buildHistory, loadNextPage, type History } from './history';

export interface PagedHistory extends History {
  paging: AsyncAction<[]>;
}

/** The cached messages at once, completed to one page when there is a connection. */
export function useHistory(conversation: Conversation): PagedHistory {
  const session = useSession();
  const cache = useRows(messageTable);
  const isOffline = useConnectionStatus() === 'offline';
  const history = useMemo(() => buildHistory(conversation, cache), [conversation, cache]);
  const paging = useAsyncAction(() => loadNextPage(session, conversation));
  useExemptFromPruning(conversation.id);

  const isIncomplete =
    history.isMissingLatest || (history.hasOlder && history.messages.length < MESSAGE_PAGE_SIZE);
  const loadPage = useEffectEvent(() => paging.run());
  useEffect(() => {
    if (isIncomplete && !isOffline) loadPage();
  }, [isIncomplete, isOffline]);

  return { ...history, paging };
}

function useExemptFromPruning(conversationId: string): void {
  const { store } = useSession();
  const screenId = useId();
  useEffect(() => {
    void store.write([putRow(openConversationTable, screenId, conversationId)]);
    return () => void store.write([deleteRow(openConversationTable, screenId)]);
  }, [store, screenId, conversationId]);
}
