import { useIsFocused } from '@react-navigation/native';
import { collectFieldErrors } from '@tele/contract/common';
import { newReplySchema } from '@tele/contract/requests';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { v4 as generateUuid } from 'uuid';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useErrorCodeFormatter } from '../../../runtime/labels';
import { Slot } from '../../../runtime/Slot';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useAutosave } from '../../../runtime/use-autosave';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { listChoices } from '../../../ui/ChoiceField';
import { ConfirmDialog } from '../../../ui/Dialog';
import { convertToFormikErrors, FormChoiceField, FormTextField } from '../../../ui/form';
import { Row } from '../../../ui/Layout';
import { shortcuts } from '../../../ui/shortcuts';
import { requestStrings } from '../strings';
import { discardReplyDraft, saveReplyDraft, sendReply, type ReplyDraft } from './reply-drafts';
import { caseStrings } from './strings';
import type { CaseData } from './use-case';

interface Props {
  caseData: CaseData;
  storedDraft: ReplyDraft;
}

export function ReplyComposer({ caseData, storedDraft }: Props): ReactElement {
  const session = useSession();
  const strings = {
    ...useStrings(commonStrings),
    ...useStrings(requestStrings),
    ...useStrings(caseStrings),
  };
  const formatErrorCode = useErrorCodeFormatter();
  const [replyId] = useState(() => generateUuid());
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestId = caseData.request.id;

  const form = useFormik<ReplyDraft>({
    initialValues: storedDraft,
    validate: (values) =>
      convertToFormikErrors(
        collectFieldErrors(newReplySchema.safeParse({ ...values, id: replyId }).error),
      ),
    onSubmit: (values): void => sending.run(values),
  });
  const draft = form.values;
  const autosave = useAutosave(draft, (values) =>
    saveReplyDraft(session, requestId, { ...values, composerId: replyId }),
  );

  // An alert can open the same case above this one, where the user goes on typing.
  const isFocused = useIsFocused();
  const loadedDraft = useRef(storedDraft);
  const { setValues } = form;
  useEffect(() => {
    if (!isFocused || storedDraft === loadedDraft.current) return;
    loadedDraft.current = storedDraft;
    if (storedDraft.composerId !== replyId) void setValues(storedDraft);
  }, [isFocused, storedDraft, replyId, setValues]);

  const sending = useAsyncAction((values: ReplyDraft) =>
    autosave.finishWith(() =>
      sendReply(session, caseData.request, newReplySchema.parse({ ...values, id: replyId })),
    ),
  );
  const discardDraft = (): Promise<void> =>
    autosave.finishWith(() => discardReplyDraft(session, requestId));
  const discarding = useAsyncAction(discardDraft);
  const storageError = autosave.hasFailed ? formatErrorCode('notSaved') : undefined;

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="text"
        label={strings.composerLabels[draft.kind]}
        multiline
        autoFocus={draft.text === ''}
      />
      <Slot
        name="replyComposerTool"
        props={{ ...caseData, draft, onChange: (values) => void form.setValues(values) }}
      />
      {draft.kind === 'opinion' && (
        <FormChoiceField
          name="conclusion"
          label={strings.conclusion}
          layout="fourColumns"
          choices={listChoices(strings.conclusions)}
        />
      )}
      <Banner
        tone="danger"
        message={sending.errorMessage ?? discarding.errorMessage ?? storageError}
      />
      <Row canWrap>
        <Button
          label={strings.discard}
          variant="secondary"
          onPress={draft.text.trim() === '' ? discarding.run : () => setIsConfirmingDiscard(true)}
        />
        <Button
          label={strings.send}
          shortcut={shortcuts.send}
          isFlexible
          isPending={sending.isPending}
          onPress={() => void form.submitForm()}
        />
      </Row>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={strings.discardReplyTitle}
          confirmLabel={strings.discard}
          isDestructive
          onConfirm={discardDraft}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </FormikProvider>
  );
}
