interface TabLifecycle {
  startApp(): void;
  /** Resolves when drafts are saved and the local database is closed. */
  stopApp(): Promise<void>;
  onInactive(activate: () => void): void;
}

/** A reload can request the lock slightly before the previous document has released it. */
const LOCK_GRACE_PERIOD_MS = 300;

/** Runs the app in one tab at a time: two would overwrite each other's rows and refresh tokens. */
export function claimActiveTab(namespace: string, lifecycle: TabLifecycle): void {
  const lockName = `${namespace}.activeTab`;
  const handoverChannel = new BroadcastChannel(lockName);
  const requestHandover = (): void => handoverChannel.postMessage('release');

  async function runWhileLockIsHeld(): Promise<void> {
    const graceTimer = setTimeout(
      () => lifecycle.onInactive(requestHandover),
      LOCK_GRACE_PERIOD_MS,
    );
    await navigator.locks.request(lockName, async () => {
      clearTimeout(graceTimer);
      lifecycle.startApp();
      await new Promise((resolve) => {
        handoverChannel.addEventListener('message', resolve, { once: true });
      });
      await lifecycle.stopApp();
    });
    // Queue again, so that this tab resumes when the other one closes.
    void runWhileLockIsHeld();
  }

  void runWhileLockIsHeld();
}
