import type { BiometricPrompt } from '../../device/biometrics';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useRow, useSession } from '../../sync/hooks';
import { SINGLE_ROW_ID } from '../../sync/tables';
import { pinSettingsTable, type PinSettings } from './pin';
import { lockStrings } from './strings';

/** Undefined until a PIN has been chosen for this session. */
export function usePinSettings(): PinSettings | undefined {
  const { expiresAt } = useSession();
  const settings = useRow(pinSettingsTable, SINGLE_ROW_ID);
  return settings?.sessionExpiresAt === expiresAt ? settings : undefined;
}

export function useBiometricPrompt(): BiometricPrompt {
  const { cancel } = useStrings(commonStrings);
  return { title: useStrings(lockStrings).biometricPrompt, cancel };
}
