import { randomUUID } from 'node:crypto';
import type { RoundItemContent } from '@tele/contract/rounds';
import { buildPatient } from './requests';

export function buildRoundItem(nowMs = Date.now()): RoundItemContent {
  return {
    id: randomUUID(),
    patient: buildPatient(),
    note: 'Left heel',
    createdAt: new Date(nowMs).toISOString(),
  };
}
