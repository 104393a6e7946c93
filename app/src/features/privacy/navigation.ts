export {};

declare module '../../runtime/navigation' {
  interface TabParams {
    Audit: undefined;
  }

  interface ScreenParams {
    AuditLog: undefined;
  }
}
