import type { TicketOutcome } from '@tele/contract/privacy';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../platform/database/tables' {
  interface Tables {
    tickets: {
      id: Generated<string>;
      number: GeneratedAlways<number>;
      userId: string;
      createdAt: Date;
      outcome: TicketOutcome | null;
      resolvedAt: Date | null;
    };
  }
}
