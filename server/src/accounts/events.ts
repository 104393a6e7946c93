export {};

declare module '../platform/context' {
  interface DomainEvents {
    /** The user cut off a lost device, so its unsent work is no longer expected. */
    deviceRevoked: { userId: string; deviceId: string };
  }
}
