import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';

// The symbols h, min and s are the same in English and French.

/** Such as "45 min", "2 h" or "1 h 05". */
export function formatHoursAndMinutes(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${padTwoDigits(minutes)}`;
}

/** Such as "1 h 05 min 09 s", which cannot be mistaken for a time of day. */
export function formatElapsedTime(since: string, now: Date): string {
  const totalSeconds = Math.max(Math.floor((now.getTime() - Date.parse(since)) / SECOND_MS), 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours === 0
    ? `${minutes} min ${seconds} s`
    : `${hours} h ${padTwoDigits(minutes)} min ${seconds} s`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
