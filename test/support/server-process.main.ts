import { startStandIns } from '../../dev/stand-ins';
import { Inbox, type CaughtMessage } from '../../dev/stand-ins/inbox';
import { createLogger } from '../../server/src/platform/logger';
import { createServer } from '../../server/src/server';
import { AdjustableClock } from './clock';
import type { ServerProcessOptions } from './server-process';

class ForwardingInbox extends Inbox {
  override addMessage(caught: Omit<CaughtMessage, 'at'>) {
    process.send?.({ caught });
  }
}

const options: ServerProcessOptions = JSON.parse(process.argv[2] ?? '');
const clock = new AdjustableClock(options.clockOffsetMs);
process.on('message', (durationMs: number) => clock.advanceBy(durationMs));
process.on('disconnect', () => process.exit());

const standIns = await startStandIns({
  inbox: new ForwardingInbox(),
  clock: { now: () => new Date(clock.now()) },
  dataDirectory: options.dataDirectory,
});
const { http } = await createServer({
  ...standIns.services,
  database: { url: options.databaseUrl, poolSize: options.poolSize },
  logger: createLogger('fatal'),
  publicUrl: 'https://region.example',
  webDirectory: options.webDirectory,
});
process.send?.({ url: await http.listen({ host: '127.0.0.1', port: 0 }) });
