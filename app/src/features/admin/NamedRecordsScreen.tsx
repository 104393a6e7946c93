import { FlashList } from '@shopify/flash-list';
import { matchesSearch } from '@tele/contract/common';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { FilterBar } from './FilterBar';
import { NoMatch } from './NoMatch';
import type { AdminSectionProps } from './sections';
import { adminStrings } from './strings';

interface Props<Item> extends AdminSectionProps {
  texts: { title: string; create: string };
  records: Item[];
  renderRecord: (record: Item) => ReactElement;
  /** Shown while `records` is empty. */
  emptyState: ReactElement;
  onCreate: () => void;
}

/** A list that is small enough to be searched on the device. */
export function NamedRecordsScreen<Item extends { id: string; name: string }>(
  props: Props<Item>,
): ReactElement {
  const { texts, records, renderRecord, emptyState, onCreate, onBack } = props;
  const strings = useStrings(adminStrings);
  const [search, setSearch] = useState('');
  return (
    <Screen
      title={texts.title}
      onBack={onBack}
      hasOwnScrolling
      pinned={
        <FilterBar>
          <SearchField label={strings.search} value={search} onChangeText={setSearch} />
        </FilterBar>
      }
      footer={<Button label={texts.create} icon={Plus} onPress={onCreate} />}
    >
      <FlashList
        data={records.filter(({ name }) => matchesSearch(name, search))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRecord(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={records.length === 0 ? emptyState : <NoMatch />}
      />
    </Screen>
  );
}
