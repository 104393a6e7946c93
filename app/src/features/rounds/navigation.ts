export {};

declare module '../../runtime/navigation' {
  interface ScreenParams {
    Round: undefined;
    /** Opens the item `itemId`, or asks for the patient of a new one. */
    RoundItem: { itemId: string };
    RoundCamera: { itemId: string };
  }
}
