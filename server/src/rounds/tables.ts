import type { RoundItem } from '@tele/contract/rounds';

declare module '../platform/database/tables' {
  interface Tables {
    roundItems: Pick<RoundItem, 'id' | 'patient' | 'note'> & {
      authorId: string;
      createdAt: Date;
      expiresAt: Date;
    };
  }
}
