import type { Generated } from 'kysely';

export interface Portal {
  id: string;
  name: string;
}

declare module '../platform/database/tables' {
  interface Tables {
    portals: Portal;
    portalKeys: {
      id: Generated<string>;
      portalId: string;
      keyHash: string;
      suffix: string;
      createdAt: Date;
      lastUsedAt: Date | null;
    };
    portalRequests: { requestId: string; portalId: string };
  }
}
