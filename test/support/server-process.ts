import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { CaughtMessage } from '../../dev/stand-ins/inbox';
import type { TestRegion } from './region';

export interface ServerProcessOptions {
  databaseUrl: string;
  dataDirectory: string;
  poolSize: number;
  clockOffsetMs: number;
  webDirectory?: string;
}

/** A further server of `region` in its own process. Its stand-ins report to the region's inbox. */
export async function startServerProcess(region: TestRegion, { poolSize = 4 } = {}) {
  const options: ServerProcessOptions = {
    databaseUrl: region.services.database.url,
    dataDirectory: region.dataDirectory,
    webDirectory: region.services.webDirectory,
    clockOffsetMs: region.clock.now() - Date.now(),
    poolSize,
  };
  const child = fork(
    path.join(import.meta.dirname, 'server-process.main.ts'),
    [JSON.stringify(options)],
    {
      execArgv: ['--import', 'tsx'],
    },
  );
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`Server process exited with code ${code}`)));
    child.on('message', (message: { url?: string; caught?: CaughtMessage }) => {
      if (message.url) resolve(message.url);
      if (message.caught) region.inbox.addMessage(message.caught);
    });
  });
  return {
    url,
    pid: child.pid,
    advanceClockBy: (durationMs: number) => child.send(durationMs),
    /** Ends the process as a crash would. */
    async stop() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
