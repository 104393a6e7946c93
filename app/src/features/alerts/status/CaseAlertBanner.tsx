import { isFinalStatus } from '@tele/contract/requests';
import type { ReactNode } from 'react';
import type { CaseData } from '../../requests/case/use-case';
import { OnsetClock } from './OnsetClock';

export function CaseAlertBanner({ request, record }: CaseData): ReactNode {
  if (!request.stroke || (record && isFinalStatus(record.status))) return null;
  return <OnsetClock stroke={request.stroke} />;
}
