export {};

declare module '../../runtime/navigation' {
  interface ScreenParams {
    /** With `keyImageId`, it opens on that key image's slice, window and measurement. */
    Viewer: { attachmentId: string; keyImageId?: string };
  }
}
