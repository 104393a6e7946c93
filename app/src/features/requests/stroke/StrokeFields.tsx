import { MINUTE_MS } from '@tele/contract/common';
import { isOnsetOverOneDayOld } from '@tele/contract/requests';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useServerTime } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { listChoices } from '../../../ui/ChoiceField';
import { FormChoiceField, FormTextField } from '../../../ui/form';
import { Section } from '../../../ui/Section';
import { strokeStrings } from './strings';
import { parseOnset, type StrokeFormValues } from './stroke-form';

export function StrokeFields(): ReactElement {
  const strings = useStrings(strokeStrings);
  const now = useServerTime(MINUTE_MS);
  const { values } = useFormikContext<{ stroke: StrokeFormValues }>();
  const onsetAt = parseOnset(values.stroke, now);
  return (
    <Section title={strings.title}>
      <FormTextField
        name="stroke.onsetDate"
        label={strings.onsetDate}
        keyboardType="numbers-and-punctuation"
      />
      <FormTextField
        name="stroke.onsetTime"
        label={strings.onsetTime}
        placeholder="HH:MM"
        keyboardType="numbers-and-punctuation"
      />
      {onsetAt !== undefined && isOnsetOverOneDayOld(onsetAt, now) && (
        <Banner tone="warning" message={strings.lateOnsetWarning} />
      )}
      <FormChoiceField
        name="stroke.onsetKind"
        label={strings.onsetKind}
        choices={listChoices(strings.onsetKinds)}
      />
      <FormTextField
        name="stroke.nihss"
        label={strings.nihss}
        inputMode="numeric"
        isValidatedWhileTyping
      />
      <FormChoiceField
        name="stroke.anticoagulant"
        label={strings.anticoagulant}
        choices={listChoices(strings.anticoagulantStatuses)}
      />
    </Section>
  );
}
