import type { Contact } from '@tele/contract/directory';
import { MAX_GROUP_MEMBERS } from '@tele/contract/messages';
import { xorBy } from 'es-toolkit/array';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { ContactSearchScreen } from '../../directory/ContactSearchScreen';
import { messageErrorLabels } from '../strings';
import { groupStrings } from './strings';

interface Props {
  title: string;
  /** Those who are already in the group, the user included. */
  memberIds: string[];
  onNext: (contacts: Contact[]) => void;
}

export function MemberPicker({ title, memberIds, onNext }: Props): ReactElement {
  const styles = useStyles();
  const strings = useStrings(groupStrings);
  const { tooManyMembers } = useStrings(messageErrorLabels);
  const [selection, setSelection] = useState<Contact[]>([]);
  const isOverLimit = memberIds.length + selection.length > MAX_GROUP_MEMBERS;
  const toggleContact = (contact: Contact): void =>
    setSelection((contacts) => xorBy([contact], contacts, ({ id }) => id));

  return (
    <ContactSearchScreen
      title={title}
      excludedIds={memberIds}
      selectedIds={selection.map(({ id }) => id)}
      onSelect={toggleContact}
    >
      {selection.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {selection.map((contact) => (
            <Row key={contact.id} gap="xxs" style={styles.chip}>
              <Text variant="label">{contact.displayName}</Text>
              <IconButton
                label={strings.deselect(contact.displayName)}
                icon={X}
                onPress={() => toggleContact(contact)}
              />
            </Row>
          ))}
        </ScrollView>
      )}
      {isOverLimit && <Banner tone="danger" message={tooManyMembers} />}
      <Button
        label={strings.next}
        isDisabled={selection.length === 0 || isOverLimit}
        onPress={() => onNext(selection)}
      />
    </ContactSearchScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  chips: { gap: spacing.sm },
  chip: { paddingLeft: spacing.md, borderRadius: radii.md, backgroundColor: colors.accentSurface },
}));
