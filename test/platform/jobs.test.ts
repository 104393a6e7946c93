import { MINUTE_MS } from '@tele/contract/common';
import * as z from 'zod';
import { handleJob, scheduleJob } from '../../server/src/platform/jobs/job';
import { leaseDueJobs } from '../../server/src/platform/jobs/job-leases';
import { JobRunner } from '../../server/src/platform/jobs/job-runner';
import { runTransaction } from '../../server/src/platform/transaction';
import { startRegion } from '../support/region';

const jobType = { name: 'test.recordValue', payloadSchema: z.object({ value: z.number() }) };
let region, values;

beforeAll(async () => {
  region = await startRegion();
});
beforeEach(() => {
  values = [];
});
afterAll(() => region.stop());

function runDueJobs(runJob = async (_run, { value }) => void values.push(value)) {
  return new JobRunner(region.server.context, [
    handleJob(jobType, { concurrency: 2 }, runJob),
  ]).runDueJobs();
}

function scheduleValue(value, options) {
  return runTransaction(region.server.context, (work) =>
    scheduleJob(work, jobType, { value }, options),
  );
}

test('two runners run each job once', async () => {
  const expected = [1, 2, 3, 4, 5, 6];
  for (const value of expected) await scheduleValue(value);

  await Promise.all([runDueJobs(), runDueJobs()]);

  expect(values.sort()).toEqual(expected);
});

test('a job waits for its time on the injected clock', async () => {
  await scheduleValue(1, { runAt: new Date(region.clock.now() + MINUTE_MS) });
  await runDueJobs();
  expect(values).toEqual([]);

  region.clock.advanceBy(MINUTE_MS);
  await runDueJobs();

  expect(values).toEqual([1]);
});

test('a job that throws is retried', async () => {
  await scheduleValue(1);
  await runDueJobs(() => Promise.reject(new Error('Service unavailable')));

  region.clock.advanceBy(MINUTE_MS);
  await runDueJobs();

  expect(values).toEqual([1]);
});

test('a job with the same key replaces the earlier one', async () => {
  await scheduleValue(1, { key: 'deadline' });
  await scheduleValue(2, { key: 'deadline' });

  await runDueJobs();

  expect(values).toEqual([2]);
});

test('a leased job is taken over only when its lease has expired', async () => {
  await scheduleValue(1);
  const now = new Date(region.clock.now());
  const [{ id }] = await leaseDueJobs(region.db, { type: jobType.name, maxCount: 1, now });
  await runDueJobs();
  expect(values).toEqual([]);

  await region.db
    .updateTable('jobs')
    .set({ leaseExpiresAt: new Date(0) })
    .where('id', '=', id)
    .execute();
  await runDueJobs();

  expect(values).toEqual([1]);
});
