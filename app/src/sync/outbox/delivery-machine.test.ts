import { setImmediate as flushPromises } from 'node:timers/promises';
import { createActor, SimulatedClock } from 'xstate';
import { deliveryMachine } from './delivery-machine';
import { DEFAULT_RETRY_POLICY } from './entry';

const error = { code: 'serverError', message: '', details: {} };

function startDelivery(result) {
  const clock = new SimulatedClock();
  const sendTimesS = [];
  async function send() {
    sendTimesS.push(clock.now() / 1000);
    return result;
  }
  const input = { state: 'queued', attempts: 0, retryPolicy: DEFAULT_RETRY_POLICY, send };
  const actor = createActor(deliveryMachine, { clock, input }).start();
  async function advanceSeconds(seconds) {
    for (let elapsed = 0; elapsed < seconds; elapsed++) {
      await flushPromises();
      clock.increment(1000);
    }
    await flushPromises();
  }
  return { actor, sendTimesS, advanceSeconds };
}

test('retries follow after 5 s, 30 s, 2 min, then every 10 min', async () => {
  const { sendTimesS, advanceSeconds } = startDelivery({ outcome: 'retryable', error });

  await advanceSeconds(1400);

  expect(sendTimesS).toEqual([0, 5, 35, 155, 755, 1355]);
});

test('an entry fails after 10 attempts', async () => {
  const { actor, advanceSeconds } = startDelivery({ outcome: 'retryable', error });

  await advanceSeconds(5000);

  expect(actor.getSnapshot().context).toMatchObject({
    state: 'failed',
    attempts: 10,
    lastError: error,
  });
});

test('time offline uses no attempt', async () => {
  const { actor, advanceSeconds } = startDelivery({ outcome: 'unreachable' });

  await advanceSeconds(5000);

  expect(actor.getSnapshot().context).toMatchObject({ state: 'queued', attempts: 0 });
});

test('a returning connection cuts the backoff short', async () => {
  const { actor, sendTimesS, advanceSeconds } = startDelivery({ outcome: 'retryable', error });
  await advanceSeconds(2);

  actor.send({ type: 'retryNow' });

  expect(sendTimesS).toEqual([0, 2]);
});

test('a refused entry is not retried', async () => {
  const { sendTimesS, advanceSeconds } = startDelivery({ outcome: 'rejected', error });

  await advanceSeconds(60);

  expect(sendTimesS).toEqual([0]);
});
