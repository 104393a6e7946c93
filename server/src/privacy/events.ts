export {};

declare module '../platform/context' {
  interface DomainEvents {
    /** An administrator erased the account. Delete its data that is in no medical record. */
    userErased: { userId: string };
  }
}
