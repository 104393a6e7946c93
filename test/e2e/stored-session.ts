import type { Page } from '@playwright/test';
import { once } from 'es-toolkit/function';
import { encryptText, importAesKey } from '../../app/src/device/browser/aes-gcm';
import { derivePasswordKey } from '../../app/src/device/browser/credential-storage';
import { SAMPLE_PASSWORD } from '../../dev/sample/directory';
import type { TestRegion } from '../support/region';
import { requestGrant } from '../support/user-client';

const SALT = new Uint8Array(16);

const deriveSampleKey = once(() => derivePasswordKey(SAMPLE_PASSWORD, SALT));

async function createStoredSession(region: TestRegion, identifier: string) {
  const device = { id: crypto.randomUUID(), kind: 'browser', name: 'Test browser' } as const;
  const grant = await requestGrant(region, { identifier, password: SAMPLE_PASSWORD }, device);
  const keyBytes = await deriveSampleKey();
  const key = await importAesKey(keyBytes);
  const { iv, ciphertext } = await encryptText(key, 'session', JSON.stringify(grant));
  return {
    deviceId: device.id,
    revocationToken: grant.revocationToken,
    unlockKey: Buffer.from(keyBytes).toString('base64'),
    // The argument of an init script is passed as JSON.
    byteArrays: [SALT, iv, new Uint8Array(ciphertext)].map((bytes) => [...bytes]),
  };
}

/** Runs in the page before the app, and writes what the sign-in screens would have stored. */
function storeSession(session: Awaited<ReturnType<typeof createStoredSession>>) {
  const [salt, iv, ciphertext] = session.byteArrays.map((bytes) => Uint8Array.from(bytes));
  localStorage.setItem('tele.deviceId', session.deviceId);
  localStorage.setItem('tele.revocationToken', session.revocationToken);
  localStorage.setItem('tele.lastActivityMs', String(Date.now()));
  sessionStorage.setItem('tele.unlockKey', session.unlockKey);
  const opening = indexedDB.open('tele.credentials', 1);
  opening.onupgradeneeded = () =>
    opening.result
      .createObjectStore('credentials')
      .put({ salt, encrypted: { iv, ciphertext: ciphertext.buffer } }, 'session');
  opening.onsuccess = () => opening.result.close();
}

/** Signs in through the API, which takes a second less than the screens do. */
export async function openAppWithSession(page: Page, region: TestRegion, identifier: string) {
  const session = await createStoredSession(region, identifier);
  const initScript = await page.addInitScript(storeSession, session);
  await page.goto(region.url);
  await initScript.dispose();
}
