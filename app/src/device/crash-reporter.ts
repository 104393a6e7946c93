/** Also reports uncaught errors by itself. It does nothing until the operator sets a key. */
export interface CrashReporter {
  reportError(error: unknown): void;
}
