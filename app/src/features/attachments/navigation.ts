export {};

declare module '../../runtime/navigation' {
  interface ScreenParams {
    Camera: { requestId: string };
    Photo: { attachmentId: string };
  }
}
