import {
  listAvailableActions,
  type RequestRecord,
  type RequestRole,
} from '@tele/contract/requests';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Forward from 'lucide-react-native/icons/forward';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useSession } from '../../../sync/hooks';
import { Dialog } from '../../../ui/Dialog';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { CancelDialog, CloseDialog, RedirectDialog } from './CaseDialogs';
import { caseStrings } from './strings';

const MENU_ITEMS = [
  { action: 'redirect', icon: Forward, Dialog: RedirectDialog },
  { action: 'close', icon: Archive, Dialog: CloseDialog },
  { action: 'cancel', icon: Ban, Dialog: CancelDialog },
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
          {items.map((item) => (
            <ListRow
              key={item.action}
              title={strings.menu[item.action]}
              icon={item.icon}
              onPress={() => setOpenDialog(item)}
            />
          ))}
        </Dialog>
      )}
      {typeof openDialog === 'object' && (
        <openDialog.Dialog record={record} onDismiss={dismissDialog} />
      )}
    </>
  );
}
