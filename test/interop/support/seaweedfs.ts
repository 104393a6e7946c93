import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import {
  createS3Storage,
  type S3Settings,
} from '../../../server/src/platform/storage/adapters/s3-storage';
import { findFreePort, startProgram } from '../../support/program';

const PORT_FLAGS = ['master', 'volume', 'filer'].flatMap((name) => [
  `${name}.port`,
  `${name}.port.grpc`,
]);

/** Starts SeaweedFS on loopback, with telemetry off and one empty bucket. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'seaweedfs-'));
  const s3Port = await findFreePort();
  const settings: S3Settings = {
    endpoint: `http://127.0.0.1:${s3Port}`,
    region: 'eu-west-3',
    bucket: 'media',
    accessKeyId: 'test-access-key',
    secretAccessKey: 'test-secret-key',
  };
  const configPath = path.join(directory, 's3.json');
  const credentials = [{ accessKey: settings.accessKeyId, secretKey: settings.secretAccessKey }];
  const identities = [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(configPath, JSON.stringify({ identities }));

  const args = [
    'server',
    `-dir=${directory}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=1000',
    '-volume.max=30',
    '-volume.minFreeSpace=0',
    `-filer.localSocket=${directory}/filer.sock`,
    '-s3',
    `-s3.config=${configPath}`,
    `-s3.localSocket=${directory}/s3.sock`,
    `-s3.port=${s3Port}`,
    `-s3.port.grpc=${await findFreePort()}`,
    '-s3.port.iceberg=0',
  ];
  for (const flag of PORT_FLAGS) args.push(`-${flag}=${await findFreePort()}`);
  const program = await startProgram('weed', args, {
    cwd: directory,
    isReady: () => tryCreateBucket(settings),
  });

  return {
    settings,
    directory,
    storage: createS3Storage(settings),
    async stop() {
      await program.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}

async function tryCreateBucket({ endpoint, region, bucket, ...credentials }: S3Settings) {
  const client = new S3({ endpoint, region, credentials, forcePathStyle: true, maxAttempts: 1 });
  try {
    await client.createBucket({ Bucket: bucket });
    return true;
  } catch {
    return false;
  } finally {
    client.destroy();
  }
}
