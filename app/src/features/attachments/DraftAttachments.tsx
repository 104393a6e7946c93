import { isAttachmentOfPatient } from '@tele/contract/attachments';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import type { SlotProps } from '../../runtime/feature';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { parsePatientForm } from '../patients/patient-form';
import { saveDraft } from '../requests/draft/send-draft';
import { listMissingViews } from './camera/photo-views';
import { AttachmentList } from './gallery/AttachmentList';
import { MismatchDialog } from './MismatchDialog';
import { AttachmentPicker } from './picker/AttachmentPicker';
import { attachmentStrings } from './strings';
import { useRequestAttachments } from './use-attachments';

export function DraftAttachments({ draft }: SlotProps['draftSection']): ReactElement {
  const session = useSession();
  const strings = useStrings(attachmentStrings);
  const attachments = useRequestAttachments(draft.id);
  const patient = parsePatientForm(draft.patient, session.feed.getServerTime()).value;
  const mismatches = attachments.filter(
    (attachment) => patient && !isAttachmentOfPatient(attachment, patient),
  );
  const missingViews = listMissingViews(draft.type, attachments).map((view) =>
    strings.views[view].toLowerCase(),
  );

  // Each Send that a mismatch blocks opens the comparison.
  const { submitCount } = useFormikContext();
  const [handledSubmitCount, setHandledSubmitCount] = useState(submitCount);
  const [isComparing, setIsComparing] = useState(false);
  if (submitCount !== handledSubmitCount) {
    setHandledSubmitCount(submitCount);
    setIsComparing(mismatches.length > 0);
  }

  return (
    <Section title={strings.attachments}>
      {missingViews.length > 0 && (
        <Text color="muted">{strings.missingViews(missingViews.join(', '))}</Text>
      )}
      <AttachmentList attachments={attachments} />
      {mismatches.length > 0 && (
        <Banner
          tone="danger"
          message={strings.mismatchNotice}
          action={{ label: strings.compare, onPress: () => setIsComparing(true) }}
        />
      )}
      <AttachmentPicker
        requestId={draft.id}
        patient={patient}
        saveForm={() => saveDraft(session, draft)}
      />
      {isComparing && (
        <MismatchDialog
          patient={patient}
          mismatches={mismatches}
          onDismiss={() => setIsComparing(false)}
        />
      )}
    </Section>
  );
}
