import { adminRoutes, type ManagedUser } from '@tele/contract/admin';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Mail from 'lucide-react-native/icons/mail';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useRouteMutation } from '../../../sync/route-queries';
import { Banner } from '../../../ui/Banner';
import type { IconComponent } from '../../../ui/Icon';
import { Section } from '../../../ui/Section';
import { ConfirmedButton } from '../ConfirmedButton';
import { userStrings } from './strings';

type ActionName = keyof typeof userStrings.en.actions;

interface UserAction {
  name: ActionName;
  icon: IconComponent;
  isAvailable: (user: ManagedUser) => boolean;
}

const ACTIONS: UserAction[] = [
  { name: 'unlockUser', icon: LockOpen, isAvailable: (user) => user.isLocked },
  { name: 'resendInvitation', icon: Mail, isAvailable: (user) => user.status === 'invited' },
  { name: 'resetAuthenticator', icon: KeyRound, isAvailable: (user) => user.hasAuthenticator },
  { name: 'enableUser', icon: UserCheck, isAvailable: (user) => user.status === 'disabled' },
  { name: 'disableUser', icon: Ban, isAvailable: (user) => user.status !== 'disabled' },
];

export function UserActions({ user }: { user: ManagedUser }): ReactElement {
  const { actions: texts } = useStrings(userStrings);
  const mutate = useRouteMutation();
  const [lastAction, setLastAction] = useState<ActionName>();

  async function runAction(name: ActionName): Promise<void> {
    await mutate(adminRoutes[name], { userId: user.id });
    setLastAction(name);
  }

  return (
    <Section>
      <Banner tone="success" message={lastAction && texts[lastAction].done} />
      {ACTIONS.filter(({ isAvailable }) => isAvailable(user)).map(({ name, icon }) => (
        <ConfirmedButton
          key={name}
          texts={texts[name]}
          subject={user.displayName}
          icon={icon}
          isDestructive={name === 'disableUser'}
          onConfirm={() => runAction(name)}
        />
      ))}
    </Section>
  );
}
