import type { Client } from '@bugsnag/browser';
import { buildBugsnagConfig, operationRoutes } from '@tele/contract/operations';
import type { CrashReporter } from '../crash-reporter';

export function createBrowserCrashReporter(): CrashReporter {
  // Offline, the settings cannot be read and reporting stays off for this page load.
  const client = startBugsnag().catch(() => undefined);
  return { reportError: (error) => void client.then((bugsnag) => bugsnag?.notify(error as Error)) };
}

async function startBugsnag(): Promise<Client | undefined> {
  const route = operationRoutes.getBrowserSettings;
  const { crashReports } = route.output.parse(await (await fetch(route.path)).json());
  if (!crashReports) return undefined;
  const { default: Bugsnag } = await import('@bugsnag/browser');
  return Bugsnag.start({
    ...buildBugsnagConfig(crashReports),
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
  });
}
