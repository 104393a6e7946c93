export {};

declare module '../../runtime/navigation' {
  interface TabParams {
    Profile: undefined;
  }
}
