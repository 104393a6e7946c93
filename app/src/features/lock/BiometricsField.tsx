import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n/language';
import { SwitchField } from '../../ui/SwitchField';
import { lockStrings } from './strings';

/** Nothing is rendered on a device without biometrics. */
export function BiometricsField(props: {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactNode {
  const { biometrics } = useDevice();
  const strings = useStrings(lockStrings);
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    biometrics.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [biometrics]);
  if (!isAvailable) return null;
  return <SwitchField {...props} label={strings.useBiometrics} hint={strings.biometricsHint} />;
}
