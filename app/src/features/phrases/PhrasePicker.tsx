import { matchesSearch } from '@tele/contract/common';
import { MAX_PHRASE_COUNT, type Phrase } from '@tele/contract/phrases';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useRows } from '../../sync/hooks';
import { outboxTable } from '../../sync/outbox/entry';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog, DialogList } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Layout';
import { PressableRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { listPhrases, phraseTable } from './phrases';
import { phraseErrorLabels, phraseStrings } from './strings';

const MIN_SEARCHABLE_COUNT = 6;

interface Props {
  onSelect: (phrase: Phrase) => void;
  onEdit: (phrase: Phrase) => void;
  onCreate: () => void;
  onDismiss: () => void;
}

export function PhrasePicker(props: Props): ReactElement {
  const { onSelect, onEdit, onCreate, onDismiss } = props;
  const styles = useStyles();
  const strings = useStrings(phraseStrings);
  const { done } = useStrings(commonStrings);
  const { tooManyPhrases } = useStrings(phraseErrorLabels);
  const [search, setSearch] = useState('');
  const storedPhrases = useRows(phraseTable);
  const entries = useRows(outboxTable);
  const phrases = useMemo(() => listPhrases(storedPhrases, entries), [storedPhrases, entries]);
  const matches = phrases.filter(({ text }) => matchesSearch(text, search));
  const isFull = phrases.length >= MAX_PHRASE_COUNT;

  return (
    <Dialog
      title={strings.title}
      dismissLabel={done}
      onDismiss={onDismiss}
      actions={
        <Button label={strings.newPhrase} isFlexible isDisabled={isFull} onPress={onCreate} />
      }
    >
      {isFull && <Banner tone="warning" message={tooManyPhrases} />}
      {(phrases.length >= MIN_SEARCHABLE_COUNT || search !== '') && (
        <SearchField label={strings.search} value={search} onChangeText={setSearch} />
      )}
      {matches.length === 0 && (
        <Text color="muted">{phrases.length === 0 ? strings.empty : strings.noMatch}</Text>
      )}
      <DialogList>
        {matches.map((phrase) => (
          <View key={phrase.id} style={styles.row}>
            <Column isFlexible>
              <PressableRow onPress={() => onSelect(phrase)}>
                <Text numberOfLines={3}>{phrase.text}</Text>
              </PressableRow>
            </Column>
            <View style={styles.editCell}>
              <IconButton
                label={strings.editNamed(phrase.text)}
                icon={Pencil}
                onPress={() => onEdit(phrase)}
              />
            </View>
          </View>
        ))}
      </DialogList>
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  editCell: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
