export {};

declare module '../../runtime/feature' {
  interface SlotProps {
    /** A `Button` under the sign-in form. There is no session yet. */
    signInAction: { identifier: string };
    /** A `Banner` on the lock screen of a browser that started locked. There is no session yet. */
    lockedStartNotice: object;
  }
}
