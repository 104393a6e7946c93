export {};

declare module '../../runtime/feature' {
  interface SlotProps {
    /** A `Banner` on the lock screen. It must hold no patient data. */
    lockScreenNotice: object;
  }
}
