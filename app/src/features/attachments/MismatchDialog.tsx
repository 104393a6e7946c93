import type { AttachmentDescriptor } from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import { partition, uniqWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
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

/** The two ways out of a mismatch in the enclosing form. There is no way to send the images. */
export function MismatchDialog({ patient, mismatches, onDismiss }: Props): ReactElement {
  const session = useSession();
  const strings = { ...useStrings(commonStrings), ...useStrings(attachmentStrings) };
  const { submitForm } = useFormikContext();
  const [isCorrecting, setIsCorrecting] = useState(false);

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
      {patient &&
        groupByIdentity(mismatches).map(({ source, attachments }, index) => (
          <IdentityComparison
            key={index}
            patient={patient}
            source={source}
            sourceLabel={`${strings.onImages} (${attachments.length})`}
          />
        ))}
      {patient && mismatches.length === 0 && (
        <Banner tone="success" message={strings.identitiesMatch} />
      )}
      {isCorrecting ? <PatientFields /> : <Text color="muted">{strings.mismatchHelp}</Text>}
      <Banner tone="danger" message={sending.errorMessage} />
    </Dialog>
  );
}

function groupByIdentity(
  attachments: AttachmentDescriptor[],
): { source: Patient; attachments: AttachmentDescriptor[] }[] {
  const sources = uniqWith(
    attachments.map(({ sourcePatient }) => sourcePatient),
    isEqual,
  );
  return sources.map((source) => ({
    source,
    attachments: attachments.filter(({ sourcePatient }) => isEqual(sourcePatient, source)),
  }));
}
