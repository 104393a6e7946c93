import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { once } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';
import { dropDatabase, ensureDatabase } from '../../../dev/postgres';
import { Inbox } from '../../../dev/stand-ins/inbox';
import { startMailStandIn } from '../../../dev/stand-ins/mail';
import { PROJECT_DIRECTORY } from '../../../scripts/shipped-modules';
import { getCertificatePaths } from '../../interop/support/certificate';
import type { Coturn } from '../../interop/support/coturn';
import { startSeaweedFs } from '../../interop/support/seaweedfs';
import { buildStorageSettings } from '../../support/production-server';
import { findFreePort, startProgram } from '../../support/program';

export const TLS_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/production-tls');

type Settings = Record<string, string>;
export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

function generateSecret() {
  return randomBytes(16).toString('hex');
}

function buildSpawnOptions(settings: Settings) {
  const inheritedVariables = pick(process.env, ['PATH', 'HOME', 'PGPASSWORD']);
  return {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...inheritedVariables,
      npm_config_update_notifier: 'false',
      AWS_EC2_METADATA_DISABLED: 'true',
      ...settings,
    },
  };
}

/** Runs `script` in the project's directory. Rejects with `code` and `stderr` when it fails. */
export function runShellScript(script: string, settings: Settings) {
  return promisify(execFile)('bash', ['--norc', '-e', '-c', script], buildSpawnOptions(settings));
}

/** An empty database, an empty bucket, an SMTP server and new keys. No server is running yet. */
export async function createDeployment(coturn: Coturn, overrides: Settings = {}) {
  const databaseName = `tele_test_${generateSecret()}`;
  const inbox = new Inbox();
  const smtp = await startMailStandIn({ inbox });
  const seaweedFs = await startSeaweedFs();
  const { certificatePath, keyPath } = getCertificatePaths(TLS_DIRECTORY);
  const port = overrides.PORT ?? String(await findFreePort());
  const settings = {
    ...buildStorageSettings(seaweedFs),
    PORT: port,
    PUBLIC_URL: `https://127.0.0.1:${port}`,
    TLS_CERT_FILE: certificatePath,
    TLS_KEY_FILE: keyPath,
    DATABASE_URL: await ensureDatabase(databaseName),
    SERVER_SECRET: generateSecret(),
    MEDIA_KEY: generateSecret(),
    SMTP_URL: smtp.smtpUrl,
    MAIL_FROM: 'no-reply@region.example',
    SUPPORT_EMAIL: 'support@region.example',
    TURN_URLS: coturn.urls.udp,
    TURN_SECRET: coturn.secret,
    ...overrides,
  };

  let server: Awaited<ReturnType<typeof startProgram>> | undefined;
  return {
    url: settings.PUBLIC_URL,
    inbox,
    settings,
    async startServer() {
      server = await startProgram('npm', ['start'], {
        ...buildSpawnOptions(settings),
        isReady: (output) => output.includes('Server listening'),
      });
    },
    /** Sends SIGTERM to npm, as a supervisor does, and returns its exit code. */
    async stopServer() {
      await server?.stop('SIGTERM');
      return server?.child.exitCode;
    },
    getServerLog: () => server?.getOutput(),
    destroy: once(async () => {
      await server?.stop('SIGTERM');
      await Promise.all([smtp.stop(), seaweedFs.stop(), dropDatabase(databaseName)]);
    }),
  };
}
