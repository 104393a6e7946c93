import NativeAlerts from '@tele/modules/NativeAlerts';
import { Vibration } from 'react-native';
import { createAlarm, type Alarm } from '../alarm';

const VIBRATION_PATTERN_MS = [0, 700, 900];

export function createPhoneAlarm(): Alarm {
  return createAlarm((sound) => {
    NativeAlerts.stopSound();
    Vibration.cancel();
    if (!sound) return;
    NativeAlerts.startSound(sound);
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  });
}
