import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useIsAppActive } from '../../runtime/visibility';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { useAuth } from '../auth/context';
import { MAX_PIN_FAILURES, PIN_LENGTH, verifyBiometrics, verifyPin, type PinSettings } from './pin';
import { useBiometricPrompt } from './pin-hooks';
import { PIN_INPUT_PROPS } from './pin-input';
import { lockStrings } from './strings';

interface Props {
  settings: PinSettings;
  onUnlocked: () => void;
}

export function PinUnlockForm({ settings, onUnlocked }: Props): ReactElement {
  const auth = useAuth();
  const session = useSession();
  const strings = useStrings(lockStrings);
  const [pin, setPin] = useState('');
  const { failureCount, hasBiometrics } = settings;

  const verification = useAsyncAction(async (enteredPin: string) => {
    const result = await verifyPin(session, enteredPin);
    setPin('');
    if (result === 'verified') onUnlocked();
    if (result === 'exhausted') await auth.expireSession();
  });

  function changePin(text: string): void {
    setPin(text);
    if (text.length === PIN_LENGTH) verification.run(text);
  }

  return (
    <>
      <TextField
        {...PIN_INPUT_PROPS}
        label={strings.pin}
        value={pin}
        error={failureCount > 0 ? strings.wrongPin(MAX_PIN_FAILURES - failureCount) : undefined}
        onChangeText={changePin}
        autoFocus={!hasBiometrics}
      />
      <BiometricUnlock isEnabled={hasBiometrics} onUnlocked={onUnlocked} />
    </>
  );
}

function BiometricUnlock(props: { isEnabled: boolean; onUnlocked: () => void }): ReactElement {
  const { isEnabled, onUnlocked } = props;
  const session = useSession();
  const { biometrics } = useDevice();
  const strings = useStrings(lockStrings);
  const prompt = useBiometricPrompt();
  const isAppActive = useIsAppActive();
  const hasPrompted = useRef(false);
  const [isInvalidated, setIsInvalidated] = useState(false);

  const verification = useAsyncAction(async () => {
    const result = await verifyBiometrics(session, biometrics, prompt);
    setIsInvalidated(result === 'invalidated');
    if (result === 'verified') onUnlocked();
  });

  // Only once: the prompt itself deactivates the app, so cancelling would otherwise reopen it.
  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) verification.run();
    hasPrompted.current = true;
  });
  useEffect(() => {
    if (isEnabled && isAppActive) promptOnce();
  }, [isEnabled, isAppActive]);

  return isEnabled ? (
    <Button
      label={strings.useBiometrics}
      icon={FingerprintPattern}
      variant="secondary"
      onPress={verification.run}
    />
  ) : (
    <Banner tone="warning" message={isInvalidated ? strings.biometricsChanged : undefined} />
  );
}
