import { isFutureOnset, type StrokeDetails } from '@tele/contract/requests';
import type { UserWork } from '../../platform/context';

/**
 * Flags the onset of a device whose clock was wrong. A typed onset can still be right, so it is
 * corrected only when it lies in the future, for which the alert would be refused.
 */
export function applyClockError(
  { clockErrorMs, now }: UserWork,
  stroke: StrokeDetails,
): StrokeDetails {
  if (clockErrorMs === undefined) return stroke;
  const onsetAt = isFutureOnset(stroke.onsetAt, now)
    ? new Date(Date.parse(stroke.onsetAt) + clockErrorMs).toISOString()
    : stroke.onsetAt;
  return { ...stroke, onsetAt, wasClockChanged: true };
}
