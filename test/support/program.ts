import { spawn, type SpawnOptions } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { waitUntil } from './wait-until';

const START_TIMEOUT_MS = 50_000;
const MAX_OUTPUT_LENGTH = 200_000;

/** Below the ephemeral range, so that no other socket is given the port before its program binds it. */
const PORT_RANGE = { min: 20_000, max: 30_000 };
const PORTS_PER_WORKER = 50;
const usedPorts = new Set<number>();

export async function findFreePort(range = PORT_RANGE): Promise<number> {
  const port = randomInt(range.min, range.max);
  if (usedPorts.has(port)) return findFreePort(range);
  usedPorts.add(port);
  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return findFreePort(range);
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}

/** For a port that is unbound between tests, when another worker would find it free. */
export function findWorkerPort(workerIndex: number) {
  const min = PORT_RANGE.max + workerIndex * PORTS_PER_WORKER;
  return findFreePort({ min, max: min + PORTS_PER_WORKER });
}

export function isUrlAnswering(url: string) {
  return fetch(url).then(
    (response) => response.status < 500,
    () => false,
  );
}

/** Starts `command` and waits until `isReady`. Rejects when the program is missing or exits. */
export async function startProgram(
  command: string,
  args: string[],
  {
    isReady,
    ...options
  }: SpawnOptions & { isReady: (output: string) => boolean | Promise<boolean> },
) {
  const child = spawn(command, args, options);
  let output = '';
  function appendOutput(chunk: Buffer) {
    output += chunk.toString();
    if (output.length > MAX_OUTPUT_LENGTH) output = output.slice(-MAX_OUTPUT_LENGTH / 2);
  }
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', appendOutput);
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    await exit;
  }

  try {
    await waitUntil(() => child.exitCode !== null || isReady(output), START_TIMEOUT_MS);
    if (child.exitCode !== null) throw new Error(`Exit code ${child.exitCode}`);
  } catch (error) {
    await stop();
    throw new Error(`${command} did not start:\n${output.slice(-2000)}`, { cause: error });
  }
  return { child, getOutput: () => output, stop };
}
