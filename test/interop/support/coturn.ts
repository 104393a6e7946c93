import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort, startProgram } from '../../support/program';
import { buildChromiumTrustArg, createCertificate } from './certificate';

const HOST = '127.0.0.1';
const DOCS_PATH = path.resolve(import.meta.dirname, '../../../docs/calls.md');

export type Coturn = Awaited<ReturnType<typeof startCoturn>>;

/** Runs coturn on loopback, with the configuration that the docs give. */
export async function startCoturn() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tele-coturn-'));
  const configPath = path.join(directory, 'turnserver.conf');
  const [port, tlsPort] = await Promise.all([findFreePort(), findFreePort()]);
  const secret = randomBytes(32).toString('hex');
  const certificate = createCertificate(directory);
  const config = await buildConfig({
    'listening-ip': HOST,
    'relay-ip': HOST,
    'allowed-peer-ip': HOST,
    'listening-port': port,
    'tls-listening-port': tlsPort,
    'static-auth-secret': secret,
    'log-file': 'stdout',
    cert: certificate.certificatePath,
    pkey: certificate.keyPath,
    pidfile: path.join(directory, 'turnserver.pid'),
    userdb: path.join(directory, 'turndb'),
  });
  await writeFile(configPath, config);

  function startServer() {
    return startProgram('turnserver', ['-c', configPath, '--allow-loopback-peers'], {
      isReady: () => isPortOpen(tlsPort),
    });
  }

  let program = await startServer();
  return {
    port,
    secret,
    urls: {
      udp: `turn:${HOST}:${port}?transport=udp`,
      tcp: `turn:${HOST}:${port}?transport=tcp`,
      tls: `turns:${HOST}:${tlsPort}`,
    },
    /** Makes Chromium trust this relay's certificate. */
    chromiumArgs: [buildChromiumTrustArg(certificate.certificatePath)],
    /** Drops every allocation. */
    async restart() {
      await program.stop();
      program = await startServer();
    },
    async stop() {
      await program.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}

async function buildConfig(overrides: Record<string, string | number>) {
  const [, documentedConfig] = /```ini\n(.*?)```/s.exec(await readFile(DOCS_PATH, 'utf8'));
  return [
    ...documentedConfig.split('\n').filter((line) => !(line.split('=')[0] in overrides)),
    ...Object.entries(overrides).map(([name, value]) => `${name}=${value}`),
  ].join('\n');
}

function isPortOpen(port: number) {
  const socket = connect(port, HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}
