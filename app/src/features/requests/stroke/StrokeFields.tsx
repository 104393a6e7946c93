import { glucoseUnitSchema } from '@tele/contract/requests';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { listChoices } from '../../../ui/ChoiceField';
import { FormChoiceField, FormTextField } from '../../../ui/form';
import { Section } from '../../../ui/Section';
import { NihssFields } from './NihssFields';
import { OnsetFields } from './OnsetFields';
import { strokeStrings } from './strings';
import type { StrokeFormValues } from './stroke-form';

const GLUCOSE_UNIT_CHOICES = glucoseUnitSchema.options.map((value) => ({ value, label: value }));

/** What an alert cannot go without. */
export function StrokeFields(): ReactElement {
  const strings = useStrings(strokeStrings);
  const [{ value: form }] = useField<StrokeFormValues>('stroke');
  return (
    <Section title={strings.title}>
      <OnsetFields />
      <FormChoiceField
        name="stroke.anticoagulant"
        label={strings.anticoagulant}
        choices={listChoices(strings.anticoagulantStatuses)}
      />
      {form.anticoagulant === 'yes' && (
        <>
          <FormTextField name="stroke.anticoagulantDrug" label={strings.drug} isOptional />
          <FormTextField
            name="stroke.lastDose"
            label={strings.lastDose}
            hint={strings.lastDoseHint}
            isOptional
          />
        </>
      )}
      <NihssFields />
    </Section>
  );
}

export function OptionalStrokeFields(): ReactElement {
  const strings = useStrings(strokeStrings);
  const [{ value: form }] = useField<StrokeFormValues>('stroke');
  return (
    <Section title={strings.optionalTitle}>
      <FormChoiceField
        name="stroke.deficitSide"
        label={strings.deficitSide}
        layout="twoColumns"
        choices={listChoices(strings.deficitSides)}
      />
      <FormTextField
        name="stroke.bloodPressure"
        label={strings.bloodPressure}
        hint={strings.bloodPressureHint}
        keyboardType="numbers-and-punctuation"
      />
      <FormTextField name="stroke.glucose.value" label={strings.glucose} inputMode="decimal" />
      {form.glucose.value !== '' && (
        <FormChoiceField
          name="stroke.glucose.unit"
          label={strings.glucoseUnit}
          choices={GLUCOSE_UNIT_CHOICES}
        />
      )}
      <FormTextField name="stroke.weightKg" label={strings.weight} inputMode="decimal" />
      <FormTextField name="stroke.callbackPhone" label={strings.callbackPhone} inputMode="tel" />
    </Section>
  );
}
