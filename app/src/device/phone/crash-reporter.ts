import Bugsnag from '@bugsnag/react-native';
import { applyCrashReportAllowList } from '@tele/contract/operations';
import Config from 'react-native-config';
import type { CrashReporter } from '../crash-reporter';

/** The native projects start Bugsnag with the same build setting, and hold its other options. */
export function createPhoneCrashReporter(): CrashReporter {
  const client = Config.BUGSNAG_API_KEY
    ? // JavaScript breadcrumbs are copied into native crash reports, which bypass `onError`.
      Bugsnag.start({ onError: applyCrashReportAllowList, onBreadcrumb: () => false })
    : undefined;
  return { reportError: (error) => client?.notify(error as Error) };
}
