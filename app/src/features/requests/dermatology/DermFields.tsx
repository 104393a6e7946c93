import type { ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { listChoices } from '../../../ui/ChoiceField';
import { FormChoiceField, FormTextField } from '../../../ui/form';
import { Section } from '../../../ui/Section';
import { dermStrings } from './strings';

export function DermFields(): ReactElement {
  const strings = useStrings(dermStrings);
  const { yes, no } = useStrings(commonStrings);
  return (
    <Section title={strings.title}>
      <FormTextField name="derm.site" label={strings.site} />
      <FormTextField name="derm.duration" label={strings.duration} inputMode="decimal" />
      <FormChoiceField
        name="derm.durationUnit"
        label={strings.unit}
        isLabelHidden
        choices={listChoices(strings.pluralUnits)}
      />
      <FormChoiceField
        name="derm.evolving"
        label={strings.evolving}
        choices={[
          { value: true, label: yes },
          { value: false, label: no },
        ]}
      />
    </Section>
  );
}
