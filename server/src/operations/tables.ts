export {};

declare module '../platform/database/tables' {
  interface Tables {
    restores: { backupAt: Date; restoredAt: Date };
  }
}
