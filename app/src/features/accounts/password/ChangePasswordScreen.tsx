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
  const initialValues = { password: '', newPassword: '', keepPhoneSessions: false };
  const form = useAccountForm(accountRoutes.changePassword, initialValues, async (input) => {
    await api.callRoute(accountRoutes.changePassword, input);
    await passwordLock?.changePassword(input.newPassword);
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
        <PasswordField label={strings.currentPassword} {...form.getFieldProps('password')} />
        <NewPasswordField {...form.getFieldProps('newPassword')} />
        <SwitchField
          label={strings.keepPhones}
          hint={strings.keepPhonesHint}
          value={form.values.keepPhoneSessions}
          onChange={(value) => form.setValue('keepPhoneSessions', value)}
        />
      </Section>
    </Screen>
  );
}
