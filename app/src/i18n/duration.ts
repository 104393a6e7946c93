import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tele/contract/common';

/** Formats as a timer does, such as "2:05" or "1:02:05". It is the same in both languages. */
export function formatTimerDuration(durationMs: number): string {
  const elapsedMs = Math.max(0, durationMs);
  const hours = Math.floor(elapsedMs / HOUR_MS);
  const minutes = String(Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS));
  const seconds = String(Math.floor((elapsedMs % MINUTE_MS) / SECOND_MS)).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
