import type { Professional } from '@tele/contract/directory';
import { useStrings } from '../../i18n/language';
import { directoryStrings } from './strings';

/** Formats what tells namesakes apart: the profession and the establishment. */
export function useAffiliationFormatter(): (professional: Professional) => string {
  const { professions } = useStrings(directoryStrings);
  return ({ profession, establishmentName }) => `${professions[profession]} · ${establishmentName}`;
}
