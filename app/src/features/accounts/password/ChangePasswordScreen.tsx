import { accountRoutes } from '@tele/contract/accounts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../../device/context';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SwitchField } from '../../../ui/SwitchField';
import { PasswordField } from '../../auth/PasswordField';
import { useAccountForm } from '../use-account-form';
import { NewPasswordField } from './NewPasswordField';
import { passwordStrings } from './strings';

export function ChangePasswordScreen(): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(passwordStrings);
  const common = useStrings(commonStrings);
  const [isChanged, setIsChanged] = useState(false);
  const goBack = (): void => navigation.goBack();
  if (!isChanged)
    return <ChangePasswordForm onBack={goBack} onChanged={() => setIsChanged(true)} />;
  return (
    <Screen
      title={strings.change}
      onBack={goBack}
      footer={<Button label={common.done} onPress={goBack} />}
    >
      <EmptyState icon={CircleCheck} title={strings.changed} />
    </Screen>
  );
}

function ChangePasswordForm(props: { onBack: () => void; onChanged: () => void }): ReactElement {
  const { api } = useSession();
  const { passwordLock } = useDevice().credentialStorage;
  const strings = useStrings(passwordStrings);
  const [password, setPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const [keepPhoneSessions, setKeepPhoneSessions] = useState(false);
  const values = { password, newPassword, keepPhoneSessions };
  const form = useAccountForm(accountRoutes.changePassword, values, async (input) => {
    await api.callRoute(accountRoutes.changePassword, input);
    await passwordLock?.changePassword(newPassword);
    props.onChanged();
  });
  return (
    <Screen
      title={strings.change}
      onBack={props.onBack}
      footer={
        <>
          <Banner tone="danger" message={form.formError} />
          <Button label={strings.savePassword} isPending={form.isPending} onPress={form.submit} />
        </>
      }
    >
      <Section>
        <PasswordField
          label={strings.currentPassword}
          value={password}
          error={form.getFieldError('password')}
          onChangeText={setPassword}
          onSubmitEditing={form.submit}
        />
        <NewPasswordField
          value={newPassword}
          error={form.getFieldError('newPassword')}
          onChangeText={setNewPassword}
          onSubmitEditing={form.submit}
        />
        <SwitchField
          label={strings.keepPhones}
          hint={strings.keepPhonesHint}
          value={keepPhoneSessions}
          onChange={setKeepPhoneSessions}
        />
      </Section>
    </Screen>
  );
}
