import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n/language';
import { Slot } from '../../runtime/Slot';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { AuthLayout } from '../auth/AuthLayout';
import { authStrings } from '../auth/strings';
import { BiometricsField } from './BiometricsField';
import { createPin, validateNewPin } from './pin';
import { useBiometricPrompt } from './pin-hooks';
import { PIN_INPUT_PROPS } from './pin-input';
import { lockStrings } from './strings';

export function PinSetupScreen(): ReactElement {
  const session = useSession();
  const { biometrics } = useDevice();
  const strings = useStrings(lockStrings);
  const { continue: continueLabel } = useStrings(authStrings);
  const prompt = useBiometricPrompt();
  const [pin, setPin] = useState('');
  const [repeatedPin, setRepeatedPin] = useState('');
  const [isBiometricsChosen, setIsBiometricsChosen] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errorCode = validateNewPin(pin);

  const setup = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (errorCode || pin !== repeatedPin) return;
    const hasKey = isBiometricsChosen && (await biometrics.createKey(session.userId, prompt));
    await createPin(session, pin, hasKey);
  });

  return (
    <AuthLayout title={strings.choosePin} description={strings.choosePinHelp}>
      <Slot name="lockScreenNotice" props={{}} />
      <TextField
        {...PIN_INPUT_PROPS}
        label={strings.pin}
        value={pin}
        error={hasSubmitted && errorCode ? strings.pinErrors[errorCode] : undefined}
        onChangeText={setPin}
        autoFocus
      />
      <TextField
        {...PIN_INPUT_PROPS}
        label={strings.repeatPin}
        value={repeatedPin}
        error={hasSubmitted && pin !== repeatedPin ? strings.pinMismatch : undefined}
        onChangeText={setRepeatedPin}
      />
      <BiometricsField value={isBiometricsChosen} onChange={setIsBiometricsChosen} />
      <Banner tone="danger" message={setup.errorMessage} />
      <Button label={continueLabel} isPending={setup.isPending} onPress={setup.run} />
    </AuthLayout>
  );
}
