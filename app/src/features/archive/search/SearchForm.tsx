import { archiveSearchTextSchema, type ArchiveSearchField } from '@tele/contract/archive';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { useErrorCodeFormatter } from '../../../runtime/labels';
import { Button } from '../../../ui/Button';
import { ChoiceField, listChoices } from '../../../ui/ChoiceField';
import { Section } from '../../../ui/Section';
import { TextField } from '../../../ui/TextField';
import { archiveStrings } from '../strings';

export interface ArchiveQuery {
  field: ArchiveSearchField;
  text: string;
}

interface Props {
  initialQuery: ArchiveQuery;
  onSearch: (query: ArchiveQuery) => void;
}

export function SearchForm({ initialQuery, onSearch }: Props): ReactElement {
  const strings = useStrings(archiveStrings);
  const formatErrorCode = useErrorCodeFormatter();
  const [field, setField] = useState(initialQuery.field);
  const [text, setText] = useState(initialQuery.text);
  const [errorCode, setErrorCode] = useState<string>();

  function submitSearch(): void {
    const result = archiveSearchTextSchema.safeParse(text);
    setErrorCode(result.error?.issues[0]?.message);
    if (!result.success) return;
    Keyboard.dismiss();
    onSearch({ field, text: result.data });
  }

  return (
    <Section>
      <ChoiceField
        label={strings.searchBy}
        isLabelHidden
        choices={listChoices(strings.searchFields)}
        value={field}
        onChange={setField}
      />
      <TextField
        label={strings.searchFields[field]}
        isLabelHidden
        placeholder={strings.searchFields[field]}
        hint={strings.searchHelp}
        error={errorCode && formatErrorCode(errorCode)}
        value={text}
        autoCapitalize="characters"
        enterKeyHint="search"
        accessory={<Button label={strings.search} variant="plain" onPress={submitSearch} />}
        onChangeText={setText}
        onSubmitEditing={submitSearch}
      />
    </Section>
  );
}
