import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { Button } from '../../ui/Button';
import { PasswordField } from './PasswordField';
import { authStrings } from './strings';

export function PasswordUnlockForm({
  onUnlocked,
}: {
  onUnlocked: () => Promise<void> | void;
}): ReactElement {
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
    <>
      <PasswordField
        label={strings.password}
        value={password}
        error={isPasswordWrong ? strings.wrongPassword : unlocking.errorMessage}
        onChangeText={setPassword}
        autoFocus
        onSubmitEditing={() => unlocking.run()}
      />
      <Button label={strings.unlock} isPending={unlocking.isPending} onPress={unlocking.run} />
    </>
  );
}
