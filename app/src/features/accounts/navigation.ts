export {};

declare module '../../runtime/navigation' {
  interface ScreenParams {
    ChangePassword: undefined;
    Authenticator: undefined;
    Devices: undefined;
  }
}
