import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useRow, useSession } from '../../sync/hooks';
import { putRow, SINGLE_ROW_ID } from '../../sync/tables';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { Section } from '../../ui/Section';
import { useProfile } from '../profile/use-profile';
import { DEFAULT_LOCK_DELAY_MINUTES, LOCK_DELAYS_MINUTES, lockDelayTable } from './app-lock';
import { BiometricsField } from './BiometricsField';
import { useAppLock } from './context';
import { writePinSettings, type PinSettings } from './pin';
import { useBiometricPrompt, usePinSettings } from './pin-hooks';
import { lockStrings } from './strings';

export function LockSettings(): ReactElement {
  const lock = useAppLock();
  const { store } = useSession();
  const { kind } = useDevice().description;
  const { roles } = useProfile();
  const strings = useStrings(lockStrings);
  const pinSettings = usePinSettings();
  const delayMinutes = useRow(lockDelayTable, SINGLE_ROW_ID) ?? DEFAULT_LOCK_DELAY_MINUTES;
  const delayChange = useAsyncAction((minutes: number) =>
    store.write([putRow(lockDelayTable, SINGLE_ROW_ID, minutes)]),
  );
  const lockButton = (
    <Button label={strings.lockNow} icon={Lock} variant="plain" onPress={() => lock.lock()} />
  );
  return (
    <Section title={strings.title} action={lockButton}>
      <ChoiceField
        label={strings.delayLabels[kind]}
        hint={roles.includes('clinician') ? strings.delayHint : undefined}
        choices={LOCK_DELAYS_MINUTES.map((value) => ({ value, label: `${value} min` }))}
        value={delayMinutes}
        error={delayChange.errorMessage}
        onChange={delayChange.run}
      />
      {pinSettings && <BiometricsSetting settings={pinSettings} />}
    </Section>
  );
}

function BiometricsSetting({ settings }: { settings: PinSettings }): ReactElement {
  const session = useSession();
  const { biometrics } = useDevice();
  const strings = useStrings(lockStrings);
  const prompt = useBiometricPrompt();
  const [hasFailed, setHasFailed] = useState(false);
  const change = useAsyncAction(async (isChosen: boolean) => {
    const hasBiometrics = isChosen && (await biometrics.createKey(session.userId, prompt));
    setHasFailed(isChosen && !hasBiometrics);
    await writePinSettings(session, { ...settings, hasBiometrics });
  });
  return (
    <>
      <BiometricsField value={settings.hasBiometrics} onChange={change.run} />
      <Banner tone="danger" message={hasFailed ? strings.biometricsFailed : change.errorMessage} />
    </>
  );
}
