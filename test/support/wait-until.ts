import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `readValue` returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  timeoutMs = 20_000,
) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await sleep(10);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${readValue.toString()}`);
}
