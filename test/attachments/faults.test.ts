import { generateFaultPlans, startFaultRunner } from '../support/fault-runner';

const SEED = 3;
const RUN_COUNT = 6;

let runner: Awaited<ReturnType<typeof startFaultRunner>>;

beforeAll(async () => {
  runner = await startFaultRunner();
});
afterAll(() => runner.stop());

test.each(generateFaultPlans(SEED, RUN_COUNT))(
  'seeded faults, run %#: one request, every photo intact on the server, none on the device',
  async (plan) => {
    expect(await runner.runPlan(plan)).toEqual({ lost: 0, duplicated: 0, leftOnDevice: 0 });
  },
);
