import { matchesSearch } from '@tele/contract/common';
import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import type { Choice } from '../../../ui/ChoiceField';
import { Field, type FieldProps } from '../../../ui/Field';
import { FormChoiceField } from '../../../ui/form';
import { SearchField } from '../../../ui/SearchField';
import { adminStrings } from '../strings';

const MAX_VISIBLE_CHOICE_COUNT = 6;

interface Props extends Pick<FieldProps, 'label' | 'hint'> {
  name: string;
  choices: Choice<string>[];
}

/** A single choice from a list that can be too long to show. The selected one stays in view. */
export function SearchableChoiceField({ name, choices, label, hint }: Props): ReactElement {
  const strings = useStrings(adminStrings);
  const [{ value: selectedValue }] = useField<string>(name);
  const [search, setSearch] = useState('');
  const matches = search
    ? choices.filter((choice) => matchesSearch(choice.label, search))
    : choices;
  const firstMatches = matches.slice(0, MAX_VISIBLE_CHOICE_COUNT);
  const hiddenCount = matches.length - firstMatches.length;
  return (
    <Field label={label} hint={hint}>
      {choices.length > MAX_VISIBLE_CHOICE_COUNT && (
        <SearchField label={strings.search} value={search} onChangeText={setSearch} />
      )}
      <FormChoiceField
        name={name}
        label={label}
        isLabelHidden
        layout="list"
        choices={choices.filter(
          (choice) => choice.value === selectedValue || firstMatches.includes(choice),
        )}
        hint={hiddenCount > 0 ? strings.moreChoices(hiddenCount) : undefined}
      />
    </Field>
  );
}
