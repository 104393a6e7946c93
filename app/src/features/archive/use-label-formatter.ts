import type { SeriesLabel } from '@tele/contract/archive';
import { useDateFormats } from '../../i18n/dates';

/** Returns a function that formats a line such as "CT · 14 Mar 2025, 09:30 · 300 images". */
export function useLabelFormatter(): (label: SeriesLabel, suffix: string) => string {
  const { formatDate } = useDateFormats();
  return ({ modality, studyDate, studyTime }, suffix) => {
    const dateTime = [studyDate && formatDate(studyDate), studyTime].filter(Boolean).join(', ');
    return [modality, dateTime, suffix].filter(Boolean).join(' · ');
  };
}
