import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { once } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';
import { PROJECT_DIRECTORY } from '../../scripts/shipped-modules';
import type { MediaStore } from '../../server/src/platform/storage/media-store';
import { createStorageServices, storageSettingsSchema } from '../../server/src/production/storage';
import { startSeaweedFs } from '../interop/support/seaweedfs';
import { findFreePort, startProgram } from './program';
import { startRegion } from './region';

const WARM_UP_WRITE_COUNT = 6;
const WARM_UP_BYTES = 600_000;

type Settings = Record<string, string>;

export type ProductionRegion = Awaited<ReturnType<typeof startProductionRegion>>;

export const buildProduction = once(() => {
  execFileSync('npm', ['run', '-s', 'build'], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
});

export function buildStorageSettings({ settings }: Awaited<ReturnType<typeof startSeaweedFs>>) {
  return {
    S3_ENDPOINT: settings.endpoint,
    S3_REGION: settings.region,
    S3_BUCKET: settings.bucket,
    S3_ACCESS_KEY_ID: settings.accessKeyId,
    S3_SECRET_ACCESS_KEY: settings.secretAccessKey,
    MEDIA_KEY: 'test-media-key-of-32-characters-or-more',
  };
}

function readStartCommand(): string {
  return JSON.parse(readFileSync(`${PROJECT_DIRECTORY}/package.json`, 'utf8')).scripts.start;
}

/** Runs the command of `npm start` on loopback, with no settings but `settings`. */
export async function startProductionServer(settings: Settings) {
  const port = settings.PORT ?? String(await findFreePort());
  const url = settings.PUBLIC_URL ?? `http://127.0.0.1:${port}`;
  const program = await startProgram('sh', ['-c', readStartCommand()], {
    cwd: PROJECT_DIRECTORY,
    env: { ...pick(process.env, ['PATH', 'PGPASSWORD']), ...settings, PORT: port, PUBLIC_URL: url },
    isReady: (output) => output.includes('Server listening'),
  });
  return { ...program, url };
}

/**
 * A test region whose `url` is the production build, in its own process and on real S3. The
 * in-process server runs no jobs: it is there to load sample data through `server.context`.
 */
export async function startProductionRegion(overrides: Settings = {}) {
  buildProduction();
  const seaweedFs = await startSeaweedFs();
  const storageSettings = buildStorageSettings(seaweedFs);
  const region = await startRegion(
    createStorageServices(storageSettingsSchema.parse(storageSettings)),
  );
  await region.server.jobs.stop();
  await warmUpStorage(region.services.mediaStore);

  const settings = {
    ...storageSettings,
    DATABASE_URL: region.services.database.url,
    SERVER_SECRET: region.services.serverSecret,
    SMTP_URL: region.standIns.mail.smtpUrl,
    MAIL_FROM: 'no-reply@region.example',
    SUPPORT_EMAIL: 'support@region.example',
    TURN_URLS: 'turn:127.0.0.1:3478',
    TURN_SECRET: 'test-turn-secret-of-32-characters-or-more',
    ...overrides,
  };
  const productionServer = await startProductionServer(settings).catch(async (error: unknown) => {
    await region.stop();
    await seaweedFs.stop();
    throw error;
  });
  return {
    ...region,
    url: productionServer.url,
    settings,
    productionServer,
    async stop() {
      await productionServer.stop();
      await region.stop();
      await seaweedFs.stop();
    },
  };
}

/** A new SeaweedFS blocks its first concurrent writes for about 15 s, which would skew a benchmark. */
function warmUpStorage(mediaStore: MediaStore) {
  return Promise.all(
    Array.from({ length: WARM_UP_WRITE_COUNT }, (_value, index) =>
      mediaStore.writeObject(`warm-up/${index}`, Buffer.alloc(WARM_UP_BYTES)),
    ),
  );
}
