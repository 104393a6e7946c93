import type { RequestType } from '@tele/contract/requests';

declare module '../../platform/database/tables' {
  interface Tables {
    requestActivity: {
      requestId: string;
      groupId: string;
      createdAt: Date;
      secondsToOpen: number | null;
      secondsToAnswer: number | null;
      type: RequestType;
    };
  }
}
