import { useDevice } from '../device/context';
import { useStrings } from '../i18n/language';
import { defineStrings } from '../i18n/strings';

const settingsStrings = defineStrings({ en: { label: 'Settings' }, fr: { label: 'Réglages' } });

/** Opens the system's settings after a denied permission. Undefined in a browser, which cannot. */
export function useSettingsAction(): { label: string; onPress: () => void } | undefined {
  const { openSettings } = useDevice();
  const { label } = useStrings(settingsStrings);
  return openSettings && { label, onPress: () => void openSettings() };
}
