import { FormikProvider, getIn, useFormik } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useErrorCodeFormatter } from '../../../runtime/labels';
import { useAppNavigation } from '../../../runtime/navigation';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useAutosave } from '../../../runtime/use-autosave';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { convertToFormikErrors } from '../../../ui/form';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { useExpertGroups } from '../../directory/expert-groups';
import { requestStrings } from '../strings';
import { findDefaultStrokeGroupId } from '../stroke/default-group';
import { flagClockChange } from '../stroke/flag-clock-change';
import { useRequestNavigation } from '../use-request-navigation';
import { DraftFields } from './DraftFields';
import { parseDraft, type RequestDraft } from './request-draft';
import { discardDraft, saveDraft, sendDraft } from './send-draft';
import { draftStrings } from './strings';
import { useDefaultGroup } from './use-default-group';

export function DraftForm({ initialDraft }: { initialDraft: RequestDraft }): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const { showRequest } = useRequestNavigation();
  const strings = {
    ...useStrings(commonStrings),
    ...useStrings(requestStrings),
    ...useStrings(draftStrings),
  };
  const formatErrorCode = useErrorCodeFormatter();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const groups = useExpertGroups();
  const [initialValues] = useState(() =>
    initialDraft.type === 'stroke' && initialDraft.targetGroupId === ''
      ? { ...initialDraft, targetGroupId: findDefaultStrokeGroupId(session, groups) }
      : initialDraft,
  );

  const form = useFormik<RequestDraft>({
    initialValues,
    validateOnMount: true,
    validate: (values) =>
      convertToFormikErrors(parseDraft(values, session.feed.getServerTime()).errors),
    onSubmit: (values) => sending.run(values),
  });
  const draft = form.values;
  useDefaultGroup(form);
  const autosave = useAutosave(draft, (values) => saveDraft(session, values));

  const sending = useAsyncAction(async (values: RequestDraft) => {
    const request = parseDraft(values, session.feed.getServerTime()).value;
    if (!request) return;
    const checkedRequest = flagClockChange(request, values.stroke, session.feed.serverClock);
    await autosave.finishWith(() => sendDraft(session, checkedRequest));
    showRequest(request.id, 'sent');
  });
  const saving = useAsyncAction(async () => {
    await saveDraft(session, draft);
    navigation.popTo('Tabs', { screen: 'Requests', params: { mailbox: 'sent' } });
  });
  const { rejection } = draft;
  const storageError = autosave.hasFailed ? formatErrorCode('notSaved') : undefined;

  return (
    <FormikProvider value={form}>
      <Screen
        title={draft.type === 'stroke' ? strings.types.stroke : strings.newRequest}
        onBack={() => navigation.goBack()}
        headerActions={
          <IconButton
            label={strings.discardDraft}
            icon={Trash}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        }
        pinned={
          rejection && (
            <Banner
              tone="danger"
              message={`${strings.notSent} ${formatErrorCode(rejection.code, rejection.details)}`}
            />
          )
        }
        footer={
          <>
            <Banner
              tone="danger"
              message={sending.errorMessage ?? saving.errorMessage ?? storageError}
            />
            <Row canWrap>
              <Button
                label={strings.saveDraft}
                variant="secondary"
                isFlexible
                onPress={saving.run}
              />
              <Button
                label={strings.send}
                variant={draft.type === 'stroke' ? 'danger' : 'primary'}
                isFlexible
                isDisabled={hasInvalidEntry(draft, session.feed.getServerTime())}
                isPending={sending.isPending}
                onPress={() => void form.submitForm()}
              />
            </Row>
          </>
        }
      >
        <DraftFields />
      </Screen>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={strings.discardTitle}
          confirmLabel={strings.discard}
          isDestructive
          onDismiss={() => setIsConfirmingDiscard(false)}
          onConfirm={async () => {
            await autosave.finishWith(() => discardDraft(session, draft.id));
            navigation.goBack();
          }}
        />
      )}
    </FormikProvider>
  );
}

/** A wrong value disables Send. An empty field does not: pressing Send then points to it. */
function hasInvalidEntry(draft: RequestDraft, now: Date): boolean {
  return Object.keys(parseDraft(draft, now).errors).some((path) => {
    const value: unknown = getIn(draft, path);
    return typeof value === 'string' && value.trim() !== '';
  });
}
