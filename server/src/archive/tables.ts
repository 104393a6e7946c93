export {};

declare module '../platform/database/tables' {
  interface Tables {
    archiveLinks: { establishmentId: string; url: string; encryptedCredentials: string };
  }
}
