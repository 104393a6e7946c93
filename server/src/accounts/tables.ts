import type { PasswordLinkPurpose } from '@tele/contract/accounts';

declare module '../platform/database/tables' {
  interface Tables {
    passwordLinks: {
      id: string;
      userId: string;
      purpose: PasswordLinkPurpose;
      tokenHash: string;
      email: string;
      createdAt: Date;
      expiresAt: Date;
    };
    authenticatorEnrolments: { userId: string; encryptedTotpSecret: string; expiresAt: Date };
  }
}
