import { createBugsnagReporter } from '../../server/src/platform/crash-reports/adapters/bugsnag-reporter';
import { createLogger } from '../../server/src/platform/logger';
import { registerCleanup } from '../support/cleanup';
import { startCrashReportSink } from '../support/crash-report-sink';
import { waitUntil } from '../support/wait-until';

const stopAfterTest = registerCleanup();

test("a server error's report has its code position and no trace of the patient", async () => {
  const sink = await stopAfterTest(startCrashReportSink());
  const reportError = createBugsnagReporter(sink.settings, () => {});
  const logger = createLogger('error', { reportError, destination: { write() {} } });
  const err = new Error('Zzcanary fell\n    at Zzcanary (1950-01-01:10:30)', {
    cause: { lastName: 'Zzcanary' },
  });

  logger.error(
    { err: Object.assign(err, { name: 'Zzcanary', detail: 'Zzcanary' }) },
    'request failed',
  );

  const report = await waitUntil(() => sink.reports[0]);
  expect(report).toContain('crash-reports.test.ts');
  expect(report).not.toMatch(/Zzcanary|1950-01-01/);
});
