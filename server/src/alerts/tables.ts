import type { AlertRecipient } from '@tele/contract/alerts';
import type { Generated } from 'kysely';

declare module '../platform/database/tables' {
  interface Tables {
    alerts: { requestId: string; wasNobodyOnDuty: boolean; startedAt: Date; processedUntil: Date };
    alertRecipients: {
      requestId: string;
      userId: string;
      channel: Generated<AlertRecipient['channel']>;
      ringingSince: Date | null;
    };
    testAlerts: { userId: string; requestedAt: Date };
  }
}
