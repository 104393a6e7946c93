import { directoryRoutes, type Contact } from '@tele/contract/directory';
import SearchX from 'lucide-react-native/icons/search-x';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/language';
import { useAppNavigation } from '../../runtime/navigation';
import { useRouteQuery } from '../../sync/route-queries';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { PressableRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ContactIdentity } from './ContactIdentity';
import { directoryStrings } from './strings';

interface ResultsProps {
  excludedIds?: string[];
  /** When set, each row has a check box. */
  selectedIds?: string[];
  onSelect: (contact: Contact) => void;
}

/** A search of the region's directory. `children` are the footer. */
export function ContactSearchScreen({
  title,
  children,
  ...resultsProps
}: PropsWithChildren<ResultsProps & { title: string }>): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(directoryStrings);
  const [search, setSearch] = useState('');
  return (
    <Screen
      title={title}
      onBack={() => navigation.goBack()}
      pinned={
        <View style={styles.inset}>
          <SearchField
            label={strings.search}
            hint={strings.searchHint}
            autoFocus
            value={search}
            onChangeText={setSearch}
          />
        </View>
      }
      footer={children}
    >
      <SearchResults {...resultsProps} search={search.trim()} />
    </Screen>
  );
}

function SearchResults({
  search,
  excludedIds,
  selectedIds,
  onSelect,
}: ResultsProps & { search: string }): ReactElement {
  const strings = useStrings(directoryStrings);
  const query = useRouteQuery(
    directoryRoutes.searchDirectory,
    { search },
    { keepsPreviousResult: true },
  );
  if (!query.data) return <QueryState query={query} />;

  const contacts = query.data.contacts.filter(({ id }) => !excludedIds?.includes(id));
  if (contacts.length === 0) {
    return (
      <EmptyState icon={SearchX} title={strings.noContact} description={strings.noContactHelp} />
    );
  }
  return (
    <View>
      {search === '' && !query.isPlaceholderData && (
        <Text variant="label" color="muted" style={styles.inset}>
          {strings.ownEstablishment}
        </Text>
      )}
      {contacts.map((contact) => (
        <PressableRow
          key={contact.id}
          isSelected={selectedIds?.includes(contact.id)}
          onPress={() => onSelect(contact)}
        >
          <ContactIdentity contact={contact} />
          {selectedIds && <SelectionMark isSelected={selectedIds.includes(contact.id)} />}
        </PressableRow>
      ))}
      {query.data.hasMore && (
        <Text variant="caption" color="muted" isCentered style={styles.inset}>
          {strings.moreContacts}
        </Text>
      )}
    </View>
  );
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const strings = useStrings(directoryStrings);
  if (!isSelected) return <Icon icon={Square} color="muted" size="lg" />;
  return (
    <View role="img" aria-label={strings.selected}>
      <Icon icon={SquareCheck} color="accent" size="lg" />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
