import { useState, type ReactNode } from 'react';
import { CannotRingBanner, UnlockToSeeBanner } from './LockScreenAlert';
import { useAlarmSound, useDesktopNotification } from './use-alarm';
import { usePolledAlertStatus } from './use-polled-alert-status';

/** Rings on the lock screen of a browser whose session is not open yet. */
export function LockedStartAlert(): ReactNode {
  const { isOnDuty, ringingSince, isOffline } = usePolledAlertStatus();
  const [silencedUntil, setSilencedUntil] = useState('');
  const isRinging = ringingSince !== null && ringingSince > silencedUntil;
  useAlarmSound(isRinging);
  useDesktopNotification(isRinging);
  if (isRinging) return <UnlockToSeeBanner onSilence={() => setSilencedUntil(ringingSince)} />;
  // Offline, the duty is unknown.
  return (isOnDuty || isOffline) && <CannotRingBanner isOffline={isOffline} />;
}
