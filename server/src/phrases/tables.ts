import type { Phrase } from '@tele/contract/phrases';

declare module '../platform/database/tables' {
  interface Tables {
    phrases: Phrase & { userId: string };
  }
}
