import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { Button } from '../../ui/Button';
import { AuthLayout } from './AuthLayout';
import { useAuth } from './context';
import { PasswordField } from './PasswordField';
import { authStrings } from './strings';

export function PasswordUnlockScreen({
  onUnlocked,
}: {
  onUnlocked: () => Promise<void> | void;
}): ReactElement {
  const auth = useAuth();
  const { passwordLock } = useDevice().credentialStorage;
  const strings = useStrings(authStrings);
  const [password, setPassword] = useState('');
  const [isPasswordWrong, setIsPasswordWrong] = useState(false);

  const unlocking = useAsyncAction(async () => {
    const isUnlocked = await passwordLock?.unlock(password);
    setIsPasswordWrong(!isUnlocked);
    if (isUnlocked) await onUnlocked();
  });

  return (
    <AuthLayout title={strings.locked} description={strings.lockedHelp}>
      <PasswordField
        label={strings.password}
        value={password}
        error={isPasswordWrong ? strings.wrongPassword : unlocking.errorMessage}
        onChangeText={setPassword}
        autoFocus
        onSubmitEditing={() => unlocking.run()}
      />
      <Button label={strings.unlock} isPending={unlocking.isPending} onPress={unlocking.run} />
      <Button label={strings.useOtherAccount} variant="plain" onPress={() => void auth.signOut()} />
    </AuthLayout>
  );
}
