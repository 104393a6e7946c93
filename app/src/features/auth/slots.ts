export {};

declare module '../../runtime/feature' {
  interface SlotProps {
    /** A `Button` under the sign-in form. There is no session yet. */
    signInAction: { identifier: string };
  }
}
