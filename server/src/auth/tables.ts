import type { Language } from '@tele/contract/common';

declare module '../platform/database/tables' {
  interface Tables {
    signInAttempts: { identifierHash: string; failureCount: number; lastAttemptAt: Date };
    signInChallenges: {
      id: string;
      userId: string;
      codeHash: string | null;
      sentCodeCount: number;
      language: Language;
      expiresAt: Date;
    };
  }
}
