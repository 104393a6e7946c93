import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ArchiveLink } from '@tele/contract/archive';
import { findFreePort, isUrlAnswering, startProgram } from '../../support/program';

const PLUGIN_PATHS = ['libOrthancDicomWeb.so', 'libOrthancGdcm.so'].map((fileName) =>
  path.join('/usr/share/orthanc/plugins', fileName),
);

export type Orthanc = Awaited<ReturnType<typeof startOrthanc>>;

/** Starts an empty Orthanc on loopback, with DICOMweb, a password and no DIMSE port. */
export async function startOrthanc() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tele-orthanc-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const credentials = { scheme: 'basic', username: 'region', password: randomUUID() } as const;
  const link: ArchiveLink = { url: `${url}/dicom-web`, credentials };

  const settingsPath = path.join(directory, 'orthanc.json');
  await writeFile(
    settingsPath,
    JSON.stringify({
      HttpPort: port,
      RemoteAccessAllowed: false,
      AuthenticationEnabled: true,
      RegisteredUsers: { [credentials.username]: credentials.password },
      DicomServerEnabled: false,
      DefaultEncoding: 'Utf8',
      StorageDirectory: path.join(directory, 'storage'),
      SyncStorageArea: false,
      Plugins: PLUGIN_PATHS,
    }),
  );
  const preloadPath = path.join(directory, 'bind-loopback.so');
  const sourcePath = path.join(import.meta.dirname, 'bind-loopback.c');
  execFileSync('cc', ['-shared', '-fPIC', '-o', preloadPath, sourcePath]);
  const program = await startProgram('Orthanc', [settingsPath], {
    env: { PATH: `${process.env.PATH}:/usr/sbin`, LD_PRELOAD: preloadPath },
    isReady: () => isUrlAnswering(`${url}/system`),
  });

  /** Calls Orthanc's own REST API, and rejects unless the status is 2xx. */
  async function callApi(apiPath: string, init: RequestInit = {}) {
    const authorization = `Basic ${btoa(`${credentials.username}:${credentials.password}`)}`;
    const response = await fetch(url + apiPath, { ...init, headers: { authorization } });
    if (!response.ok) throw new Error(`${apiPath}: ${response.status} ${await response.text()}`);
    return response;
  }

  return {
    link,
    callApi,
    /** Returns Orthanc's id of the instance. */
    async storeInstance(dicomFile: Uint8Array<ArrayBuffer>) {
      const response = await callApi('/instances', { method: 'POST', body: dicomFile });
      return ((await response.json()) as { ID: string }).ID;
    },
    async stop() {
      await program.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
