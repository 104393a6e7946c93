import Bugsnag from '@bugsnag/node';
import { buildBugsnagConfig, type CrashReportSettings } from '@tele/contract/operations';

/** Also reports uncaught errors, and then passes them to `onFatalError`. */
export function createBugsnagReporter(
  settings: CrashReportSettings,
  onFatalError: (error: unknown) => void,
): (error: unknown) => void {
  const client = Bugsnag.createClient({
    ...buildBugsnagConfig(settings),
    sendCode: false,
    onUncaughtException: onFatalError,
    onUnhandledRejection: onFatalError,
  });
  return (error) => client.notify(error as Error);
}
