import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@tele/contract/common';
import { readSettingsOrExit } from './production/read-settings';
import { createProductionServices, settingsSchema } from './production/services';
import { createServer } from './server';

/** Calls still running after this long are cut. Devices repeat them on another process. */
const DRAIN_TIMEOUT_MS = 15 * SECOND_MS;
/** The devices of a failed server all connect at once. Past Node's default of 511, TCP backs off. */
const CONNECTION_BACKLOG = 4096;

const settings = readSettingsOrExit(settingsSchema);
const shutdown = new AbortController();
const { http } = await createServer({
  ...createProductionServices(settings),
  shutdownSignal: shutdown.signal,
});
await http.listen({ host: settings.HOST, port: settings.PORT, backlog: CONNECTION_BACKLOG });

async function stopServer(): Promise<void> {
  shutdown.abort();
  // Gives a load balancer time to see that readiness has failed.
  await sleep(settings.SHUTDOWN_DELAY_SECONDS * SECOND_MS);
  setTimeout(() => process.exit(1), DRAIN_TIMEOUT_MS);
  await http.close();
  process.exit(0);
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void stopServer());
}
