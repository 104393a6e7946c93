import { SECOND_MS } from '@tele/contract/common';
import { useRow, useServerTime, useSession } from '../../../sync/hooks';
import { dutyTable } from '../tables';

/** The end of the user's current duty, or undefined when they are off duty. */
export function useDutyEnd(): string | undefined {
  const until = useRow(dutyTable, useSession().userId)?.until;
  const now = useServerTime(15 * SECOND_MS);
  return until && new Date(until) > now ? until : undefined;
}
