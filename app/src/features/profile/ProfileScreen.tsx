import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useLanguageState, useStrings } from '../../i18n/language';
import { Slot } from '../../runtime/Slot';
import { Button } from '../../ui/Button';
import { ChoiceField, listChoices } from '../../ui/ChoiceField';
import { ConfirmDialog } from '../../ui/Dialog';
import { Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAuth } from '../auth/context';
import { ContactIdentity } from '../directory/ContactIdentity';
import { useExpertGroups } from '../directory/expert-groups';
import { profileStrings } from './strings';
import { useProfile } from './use-profile';

export function ProfileScreen(): ReactElement {
  const auth = useAuth();
  const profile = useProfile();
  const strings = useStrings(profileStrings);
  const { setting, changeSetting } = useLanguageState();
  const groups = useExpertGroups().filter((group) => profile.groupIds.includes(group.id));
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen
      title={strings.title}
      headerActions={
        <Button
          label={strings.signOut}
          icon={LogOut}
          variant="plain"
          onPress={() => setIsConfirmingSignOut(true)}
        />
      }
    >
      <Section>
        <Row gap="md">
          <ContactIdentity
            contact={{
              ...profile,
              establishmentName: profile.establishment.name,
              groupNames: groups.map((group) => group.name),
            }}
          />
        </Row>
      </Section>
      <Slot name="profileTopSection" props={{ profile }} />
      <Slot name="profileSection" props={{ profile }} />
      <Section title={strings.language}>
        <ChoiceField
          label={strings.language}
          isLabelHidden
          choices={listChoices({ device: strings.deviceLanguage, en: 'English', fr: 'Français' })}
          value={setting}
          onChange={changeSetting}
        />
      </Section>
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={strings.signOutTitle}
          confirmLabel={strings.signOut}
          onConfirm={() => auth.signOut()}
          onDismiss={() => setIsConfirmingSignOut(false)}
        >
          <Text>{strings.signOutHelp}</Text>
          <Slot name="signOutNotice" props={{ profile }} />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
