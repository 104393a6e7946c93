export {};

declare module '../platform/context' {
  interface DomainEvents {
    /** For personal data whose erasure takes more than deleting rows, such as stored media. */
    userErased: { userId: string };
  }
}
