export {};

declare module '../../runtime/navigation' {
  interface ScreenParams {
    Outbox: undefined;
  }
}
