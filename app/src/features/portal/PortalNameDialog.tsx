import { collectFieldErrors } from '@tele/contract/common';
import { portalFieldsSchema, portalRoutes, type ManagedPortal } from '@tele/contract/portal';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useErrorCodeFormatter } from '../../runtime/labels';
import { useRouteMutation } from '../../sync/route-queries';
import { ConfirmDialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';
import { useRecordId } from '../admin/forms/use-record-id';
import { portalStrings } from './strings';

interface Props {
  /** Undefined for a new portal. */
  portal?: ManagedPortal;
  onDismiss: () => void;
}

export function PortalNameDialog({ portal, onDismiss }: Props): ReactElement {
  const strings = useStrings(portalStrings);
  const { save } = useStrings(commonStrings);
  const formatErrorCode = useErrorCodeFormatter();
  const mutate = useRouteMutation();
  const portalId = useRecordId(portal);
  const [name, setName] = useState(portal?.name ?? '');
  const errorCode = collectFieldErrors(portalFieldsSchema.safeParse({ name }).error).name;
  return (
    <ConfirmDialog
      title={portal ? strings.rename(portal.name) : strings.newPortal}
      confirmLabel={save}
      isConfirmDisabled={errorCode !== undefined}
      onConfirm={() => mutate(portalRoutes.savePortal, { portalId, name })}
      onDismiss={onDismiss}
    >
      <TextField
        label={strings.name}
        value={name}
        onChangeText={setName}
        error={errorCode && name !== '' ? formatErrorCode(errorCode) : undefined}
        autoFocus
      />
    </ConfirmDialog>
  );
}
