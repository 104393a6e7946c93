export {};

declare module '../../runtime/navigation' {
  interface ScreenParams {
    Viewer: { attachmentId: string };
  }
}
