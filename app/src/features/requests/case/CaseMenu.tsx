import {
  listAvailableActions,
  type ReplyKind,
  type RequestRecord,
  type RequestRole,
} from '@tele/contract/requests';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Forward from 'lucide-react-native/icons/forward';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useRow, useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Dialog, DialogList } from '../../../ui/Dialog';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { CancelDialog, CloseDialog, RedirectDialog } from './CaseDialogs';
import { createEmptyReplyDraft, replyDraftTable, saveReplyDraft } from './reply-drafts';
import { caseStrings } from './strings';

const MENU_ITEMS = [
  { action: 'redirect', icon: Forward, Dialog: RedirectDialog },
  { action: 'close', icon: Archive, Dialog: CloseDialog },
  { action: 'cancel', icon: Ban, Dialog: CancelDialog },
] as const;

/** These leave the footer once the request is answered. */
const FURTHER_REPLY_ITEMS = [
  { kind: 'opinion', icon: Pencil },
  { kind: 'question', icon: MessageSquare },
] as const;

type MenuItem = (typeof MENU_ITEMS)[number];

/** The less frequent actions of a case. */
export function CaseMenu({
  record,
  role,
}: {
  record: RequestRecord;
  role: RequestRole;
}): ReactElement {
  const { userId } = useSession();
  const strings = useStrings(caseStrings);
  const [openDialog, setOpenDialog] = useState<MenuItem | 'menu'>();
  const dismissDialog = (): void => setOpenDialog(undefined);
  const isOwnedByColleague = role === 'expert' && (record.assignedExpert?.id ?? userId) !== userId;
  const actions = isOwnedByColleague ? [] : listAvailableActions(role, record.status);
  const items = MENU_ITEMS.filter((item) => actions.includes(item.action));

  return (
    <>
      {items.length > 0 && (
        <IconButton
          label={strings.moreActions}
          icon={EllipsisVertical}
          onPress={() => setOpenDialog('menu')}
        />
      )}
      {openDialog === 'menu' && (
        <Dialog title={strings.moreActions} onDismiss={dismissDialog}>
          <DialogList>
            {role === 'expert' && record.status === 'answered' && (
              <FurtherReplyRows requestId={record.id} onStarted={dismissDialog} />
            )}
            {items.map((item) => (
              <ListRow
                key={item.action}
                title={strings.menu[item.action]}
                icon={item.icon}
                onPress={() => setOpenDialog(item)}
              />
            ))}
          </DialogList>
        </Dialog>
      )}
      {typeof openDialog === 'object' && (
        <openDialog.Dialog record={record} onDismiss={dismissDialog} />
      )}
    </>
  );
}

function FurtherReplyRows({
  requestId,
  onStarted,
}: {
  requestId: string;
  onStarted: () => void;
}): ReactNode {
  const session = useSession();
  const { menu } = useStrings(caseStrings);
  const hasReplyDraft = useRow(replyDraftTable, requestId) !== undefined;
  const composing = useAsyncAction(async (kind: ReplyKind) => {
    await saveReplyDraft(session, requestId, createEmptyReplyDraft(kind));
    onStarted();
  });
  if (hasReplyDraft) return null;
  return (
    <>
      <Banner tone="danger" message={composing.errorMessage} />
      {FURTHER_REPLY_ITEMS.map(({ kind, icon }) => (
        <ListRow key={kind} title={menu[kind]} icon={icon} onPress={() => composing.run(kind)} />
      ))}
    </>
  );
}
