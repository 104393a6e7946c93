import { collectFieldErrors } from '@tele/contract/common';
import { phraseSchema, type Phrase } from '@tele/contract/phrases';
import { FormikProvider, useFormik } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmDialog, Dialog } from '../../ui/Dialog';
import { convertToFormikErrors, FormTextField } from '../../ui/form';
import { Row } from '../../ui/Layout';
import { deletePhrase, savePhrase } from './phrases';
import { phraseStrings } from './strings';

interface Props {
  phrase: Phrase;
  isNew: boolean;
  onDismiss: () => void;
}

export function PhraseEditor({ phrase, isNew, onDismiss }: Props): ReactElement {
  const session = useSession();
  const strings = { ...useStrings(commonStrings), ...useStrings(phraseStrings) };
  const [confirmation, setConfirmation] = useState<'delete' | 'discard'>();
  const saving = useAsyncAction(async (values: Phrase) => {
    await savePhrase(session, phraseSchema.parse(values));
    onDismiss();
  });
  const form = useFormik<Phrase>({
    initialValues: phrase,
    validate: (values) =>
      convertToFormikErrors(collectFieldErrors(phraseSchema.safeParse(values).error)),
    onSubmit: (values) => saving.run(values),
  });

  async function confirmClosing(): Promise<void> {
    if (confirmation === 'delete') await deletePhrase(session, phrase.id);
    onDismiss();
  }

  if (confirmation) {
    return (
      <ConfirmDialog
        title={confirmation === 'delete' ? strings.deleteTitle : strings.discardTitle}
        confirmLabel={confirmation === 'delete' ? strings.deletePhrase : strings.discard}
        isDestructive
        onConfirm={confirmClosing}
        onDismiss={() => setConfirmation(undefined)}
      />
    );
  }

  const saveButton = (
    <Button
      label={strings.save}
      isFlexible
      isPending={saving.isPending}
      onPress={() => void form.submitForm()}
    />
  );
  return (
    <Dialog
      title={isNew ? strings.newPhrase : strings.editPhrase}
      actions={saveButton}
      onDismiss={form.dirty ? () => setConfirmation('discard') : onDismiss}
    >
      <FormikProvider value={form}>
        <FormTextField name="text" label={strings.text} hint={strings.hint} multiline autoFocus />
      </FormikProvider>
      {!isNew && (
        <Row>
          <Button
            label={strings.deletePhrase}
            icon={Trash}
            variant="plain"
            onPress={() => setConfirmation('delete')}
          />
        </Row>
      )}
      <Banner tone="danger" message={saving.errorMessage} />
    </Dialog>
  );
}
