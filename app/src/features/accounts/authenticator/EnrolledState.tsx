import { accountRoutes } from '@tele/contract/accounts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { EmptyState } from '../../../ui/EmptyState';
import { Text } from '../../../ui/Text';
import { CodeField } from '../../auth/CodeField';
import { PasswordField } from '../../auth/PasswordField';
import { authStrings } from '../../auth/strings';
import { useAccountForm } from '../use-account-form';
import { authenticatorStrings } from './strings';

export function EnrolledState(): ReactElement {
  const strings = useStrings(authenticatorStrings);
  const [isRemoving, setIsRemoving] = useState(false);
  return (
    <EmptyState icon={ShieldCheck} title={strings.enabled}>
      <Button label={strings.turnOff} variant="secondary" onPress={() => setIsRemoving(true)} />
      {isRemoving && <RemovalDialog onDismiss={() => setIsRemoving(false)} />}
    </EmptyState>
  );
}

function RemovalDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { api, feed } = useSession();
  const strings = useStrings(authenticatorStrings);
  const auth = useStrings(authStrings);
  const route = accountRoutes.removeAuthenticator;
  const form = useAccountForm(route, { password: '', code: '' }, async (input) => {
    await api.callRoute(route, input);
    await feed.catchUp();
  });
  const submitButton = (
    <Button
      label={strings.turnOff}
      variant="danger"
      isFlexible
      isPending={form.isPending}
      onPress={form.submit}
    />
  );
  return (
    <Dialog title={strings.title} actions={submitButton} onDismiss={onDismiss}>
      <Text>{strings.removalHelp}</Text>
      <PasswordField label={auth.password} {...form.getFieldProps('password')} />
      <CodeField {...form.getFieldProps('code')} />
      <Banner tone="danger" message={form.formError} />
    </Dialog>
  );
}
