import type { ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n/language';
import { Slot } from '../../runtime/Slot';
import { Banner } from '../../ui/Banner';
import { LockedLayout } from '../auth/LockedLayout';
import { PasswordUnlockForm } from '../auth/PasswordUnlockForm';
import { useProfile } from '../profile/use-profile';
import { useAppLock } from './context';
import { usePinSettings } from './pin-hooks';
import { PinUnlockForm } from './PinUnlockForm';
import { lockStrings } from './strings';

export function LockScreen(): ReactElement {
  const strings = useStrings(lockStrings);
  const { displayName } = useProfile();
  return (
    <LockedLayout description={strings.signedInAs(displayName)}>
      <Slot name="lockScreenNotice" props={{}} />
      <UnlockForm />
    </LockedLayout>
  );
}

function UnlockForm(): ReactElement {
  const lock = useAppLock();
  const strings = useStrings(lockStrings);
  const { passwordLock } = useDevice().credentialStorage;
  const pinSettings = usePinSettings();
  if (passwordLock) return <PasswordUnlockForm onUnlocked={() => lock.unlock()} />;
  if (pinSettings) return <PinUnlockForm settings={pinSettings} onUnlocked={() => lock.unlock()} />;
  return <Banner message={strings.noPin} />;
}
