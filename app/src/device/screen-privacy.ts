/** A phone's adapter hides the app in the app switcher from the moment that it is created. */
export interface ScreenPrivacy {
  /**
   * Reports pointer and keyboard input, also inside embedded pages, and returns a function that
   * unsubscribes. Absent on a phone, which sends an idle app to the background by itself.
   */
  subscribeToUserInput?: (listener: () => void) => () => void;
}
