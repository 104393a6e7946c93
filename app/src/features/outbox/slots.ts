import type { OutboxEntry } from '../../sync/outbox/entry';

declare module '../../runtime/feature' {
  interface SlotProps {
    /** What an entry holds. A feature renders it for its own commands, and null for others. */
    outboxEntryContent: { entry: OutboxEntry };
  }
}
