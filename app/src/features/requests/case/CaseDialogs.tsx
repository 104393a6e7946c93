import {
  isCloseReasonRequired,
  MAX_REASON_LENGTH,
  requestRoutes,
  type RequestRecord,
} from '@tele/contract/requests';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useSession } from '../../../sync/hooks';
import { ChoiceField } from '../../../ui/ChoiceField';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { listGroupChoices, useExpertGroups } from '../../directory/expert-groups';
import { getEnqueueOptions } from '../enqueue-options';
import { requestStrings } from '../strings';
import { caseStrings } from './strings';

interface Props {
  record: RequestRecord;
  onDismiss: () => void;
}

export function CloseDialog({ record, onDismiss }: Props): ReactElement {
  const { id: requestId, status } = record;
  const { outbox } = useSession();
  const strings = useStrings(caseStrings);
  const [reason, setReason] = useState('');
  const needsReason = isCloseReasonRequired(status);
  const options = getEnqueueOptions(record);
  return (
    <ConfirmDialog
      title={strings.menu.close}
      confirmLabel={strings.close}
      isConfirmDisabled={needsReason && reason.trim() === ''}
      onConfirm={() =>
        outbox.enqueueCommand(requestRoutes.closeRequest, { requestId, reason }, options)
      }
      onDismiss={onDismiss}
    >
      <Text>{needsReason ? strings.closeUnansweredHelp : strings.closeHelp}</Text>
      {needsReason && (
        <TextField
          label={strings.reason}
          value={reason}
          onChangeText={setReason}
          multiline
          maxLength={MAX_REASON_LENGTH}
        />
      )}
    </ConfirmDialog>
  );
}

export function RedirectDialog({ record, onDismiss }: Props): ReactElement {
  const { outbox } = useSession();
  const strings = { ...useStrings(requestStrings), ...useStrings(caseStrings) };
  const otherGroups = useExpertGroups().filter((group) => group.id !== record.targetGroupId);
  const [targetGroupId, setTargetGroupId] = useState('');
  const [reason, setReason] = useState('');
  const input = { requestId: record.id, targetGroupId, reason };
  const options = getEnqueueOptions(record);
  return (
    <ConfirmDialog
      title={strings.menu.redirect}
      confirmLabel={strings.redirect}
      isConfirmDisabled={targetGroupId === ''}
      onConfirm={() => outbox.enqueueCommand(requestRoutes.redirectRequest, input, options)}
      onDismiss={onDismiss}
    >
      <ChoiceField
        label={strings.expertGroup}
        layout="list"
        choices={listGroupChoices(otherGroups)}
        value={targetGroupId}
        onChange={setTargetGroupId}
      />
      <TextField
        label={strings.reason}
        isOptional
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_REASON_LENGTH}
      />
    </ConfirmDialog>
  );
}

export function CancelDialog({ record, onDismiss }: Props): ReactElement {
  const { outbox } = useSession();
  const strings = useStrings(caseStrings);
  const options = getEnqueueOptions(record);
  return (
    <ConfirmDialog
      title={strings.cancelTitle}
      confirmLabel={strings.menu.cancel}
      dismissLabel={strings.keepRequest}
      isDestructive
      onConfirm={() =>
        outbox.enqueueCommand(requestRoutes.cancelRequest, { requestId: record.id }, options)
      }
      onDismiss={onDismiss}
    />
  );
}
