export {};

declare module '../platform/context' {
  interface DomainEvents {
    /** An administrator (`work.user`) erased the account. Delete its rows that are not records. */
    userErased: { userId: string };
  }
}
