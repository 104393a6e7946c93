export {};

declare module '../../runtime/navigation' {
  interface ScreenParams {
    /** `requestId` is a draft, or the request whose Add info is being written. */
    ArchiveImport: { requestId: string };
  }
}
