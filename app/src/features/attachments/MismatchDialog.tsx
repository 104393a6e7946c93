import { isAttachmentOfPatient, type AttachmentDescriptor } from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import { partition } from 'es-toolkit/array';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { PatientBand } from '../patients/PatientBand';
import { PatientFields } from '../patients/PatientFields';
import { moveToNewRoundItem } from '../rounds/round-items';
import { IdentityComparison } from './IdentityComparison';
import { deselectAttachments } from './remove-attachments';
import { attachmentStrings } from './strings';

interface Props {
  /** Undefined while the correction being typed is incomplete. */
  patient: Patient | undefined;
  mismatches: AttachmentDescriptor[];
  onDismiss: () => void;
}

interface IdentityGroup {
  source: Patient;
  attachments: AttachmentDescriptor[];
}

/** The two ways out of a mismatch in the enclosing form. There is no way to send the images. */
export function MismatchDialog({ patient, mismatches, onDismiss }: Props): ReactElement {
  const session = useSession();
  const strings = { ...useStrings(commonStrings), ...useStrings(attachmentStrings) };
  const { submitForm } = useFormikContext();
  const [isCorrecting, setIsCorrecting] = useState(false);
  // The images' identities stay in view while the correction is typed.
  const [groups] = useState(() => groupByIdentity(mismatches));

  const sending = useAsyncAction(async () => {
    // A series is still in its archive. A photo exists nowhere else, so it is kept.
    const [series, others] = partition(mismatches, ({ kind }) => kind === 'archiveSeries');
    await deselectAttachments(session, series);
    for (const { source, attachments } of groupByIdentity(others)) {
      await moveToNewRoundItem(session, source, attachments);
    }
    onDismiss();
    await submitForm();
  });

  return (
    <Dialog
      title={strings.mismatchTitle}
      dismissLabel={isCorrecting ? strings.done : strings.cancel}
      onDismiss={onDismiss}
      actions={
        !isCorrecting && (
          <>
            <Button
              label={strings.correctPatient}
              isFlexible
              onPress={() => setIsCorrecting(true)}
            />
            <Button
              label={strings.sendWithout}
              variant="secondary"
              isFlexible
              isPending={sending.isPending}
              onPress={sending.run}
            />
          </>
        )
      }
    >
      {groups.map(({ source, attachments }, index) => {
        const sourceLabel = `${strings.onImages} (${attachments.length})`;
        return patient && !isCorrecting ? (
          <IdentityComparison key={index} {...{ patient, source, sourceLabel }} />
        ) : (
          <Column key={index} gap="xs">
            <Text variant="label">{sourceLabel}</Text>
            <PatientBand patient={source} />
          </Column>
        );
      })}
      {patient && mismatches.length === 0 && (
        <Banner tone="success" message={strings.identitiesMatch} />
      )}
      {isCorrecting ? <PatientFields /> : <Text color="muted">{strings.mismatchHelp}</Text>}
      <Banner tone="danger" message={sending.errorMessage} />
    </Dialog>
  );
}

function groupByIdentity(attachments: AttachmentDescriptor[]): IdentityGroup[] {
  const groups: IdentityGroup[] = [];
  for (const attachment of attachments) {
    const group = groups.find(({ source }) => isAttachmentOfPatient(attachment, source));
    if (group) group.attachments.push(attachment);
    else groups.push({ source: attachment.sourcePatient, attachments: [attachment] });
  }
  return groups;
}
