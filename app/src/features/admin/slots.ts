export {};

declare module '../../runtime/feature' {
  interface SlotProps {
    /** A `ListRow` of the Admin tab that opens another feature's screen. */
    adminMenuItem: object;
  }
}
