import { isFinalStatus } from '@tele/contract/requests';
import type { ReactNode } from 'react';
import type { CaseData } from '../../requests/case/use-case';
import { ClockChangeBanner, OnsetClock } from './OnsetClock';

export function CaseAlertBanner({ request, record }: CaseData): ReactNode {
  if (!request.stroke) return null;
  if (record && isFinalStatus(record.status)) return <ClockChangeBanner stroke={request.stroke} />;
  return <OnsetClock stroke={request.stroke} />;
}
