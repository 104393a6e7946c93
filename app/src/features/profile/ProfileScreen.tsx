import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useLanguageState, useStrings } from '../../i18n/language';
import { Slot } from '../../runtime/Slot';
import { Button } from '../../ui/Button';
import { ChoiceField, listChoices } from '../../ui/ChoiceField';
import { ConfirmDialog } from '../../ui/Dialog';
import { Screen } from '../../ui/Screen';
import { Detail, Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAuth } from '../auth/context';
import { directoryStrings } from '../directory/strings';
import { useExpertGroups } from '../directory/expert-groups';
import { profileStrings } from './strings';
import { useProfile } from './use-profile';

export function ProfileScreen(): ReactElement {
  const auth = useAuth();
  const profile = useProfile();
  const strings = useStrings(profileStrings);
  const { professions } = useStrings(directoryStrings);
  const { setting, changeSetting } = useLanguageState();
  const groups = useExpertGroups().filter((group) => profile.groupIds.includes(group.id));
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen title={strings.title}>
      <Section title={profile.displayName}>
        <Detail label={strings.profession} value={professions[profile.profession]} />
        <Detail label={strings.establishment} value={profile.establishment.name} />
        <Detail
          label={strings.groups}
          value={groups.map((group) => group.name).join('\n') || strings.noGroups}
        />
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
      <Section>
        <Button
          label={strings.signOut}
          icon={LogOut}
          variant="secondary"
          onPress={() => setIsConfirmingSignOut(true)}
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
