import { isDermatologyType } from '@tele/contract/requests';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { Slot } from '../../../runtime/Slot';
import { listChoices } from '../../../ui/ChoiceField';
import { FormChoiceField, FormTextField } from '../../../ui/form';
import { Section } from '../../../ui/Section';
import { DiagnosisField } from '../../diagnoses/DiagnosisField';
import { PatientFields } from '../../patients/PatientFields';
import { RecentPatientPicker } from '../../patients/RecentPatientPicker';
import { patientStrings } from '../../patients/strings';
import { DermFields } from '../dermatology/DermFields';
import { requestStrings } from '../strings';
import { OptionalStrokeFields, StrokeFields } from '../stroke/StrokeFields';
import { StrokePatientFields } from '../stroke/StrokePatientFields';
import type { RequestDraft } from './request-draft';
import { RoutingFields } from './RoutingFields';
import { draftStrings } from './strings';

export function DraftFields(): ReactElement {
  const strings = useStrings(requestStrings);
  const { clinicalDetails } = useStrings(draftStrings);
  const { patient: patientTitle } = useStrings(patientStrings);
  const { values: draft, setFieldValue } = useFormikContext<RequestDraft>();
  const isStroke = draft.type === 'stroke';
  return (
    <>
      <RoutingFields />
      <Section
        title={patientTitle}
        action={
          <RecentPatientPicker onPick={(patient) => void setFieldValue('patient', patient)} />
        }
      >
        {isStroke ? <StrokePatientFields /> : <PatientFields />}
      </Section>
      {isStroke && (
        <>
          <StrokeFields />
          <ConsentField />
          <OptionalStrokeFields />
        </>
      )}
      {isDermatologyType(draft.type) && <DermFields />}
      <Section title={clinicalDetails}>
        <FormTextField name="question" label={strings.question} isOptional={isStroke} multiline />
        <FormTextField name="history" label={strings.history} isOptional multiline />
        <DiagnosisField
          label={strings.diagnosis}
          value={draft.diagnosis}
          onChange={(diagnosis) => void setFieldValue('diagnosis', diagnosis)}
        />
      </Section>
      <Slot name="draftSection" props={{ draft }} />
      {!isStroke && <ConsentField />}
    </>
  );
}

function ConsentField(): ReactElement {
  const strings = useStrings(requestStrings);
  return (
    <Section>
      <FormChoiceField
        name="consent"
        label={strings.consent}
        layout="list"
        choices={listChoices(strings.consents)}
      />
    </Section>
  );
}
