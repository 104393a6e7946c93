import { createBrowserDevice } from '../../app/src/device/browser';
import type { Device } from '../../app/src/device/device';
import { AuthController } from '../../app/src/features/auth/auth-controller';
import { mountApp } from '../../app/web/mount-app';
import { getSampleEmail, SAMPLE_PASSWORD } from '../sample/directory';
import { findSignInCode } from '../stand-ins/inbox';
import { fetchInbox } from './fetch-inbox';

/** Goes through both factors as a user would, reading the code from the mail stand-in. */
async function signInSampleAccount(device: Device, identifier: string): Promise<void> {
  const auth = new AuthController(device, []);
  const password = SAMPLE_PASSWORD;
  const { challengeId } = await auth.startSignIn({ identifier, password, language: 'en' });
  const code = findSignInCode(await fetchInbox(), getSampleEmail(identifier));
  await auth.completeSignIn({ challengeId, code, password });
  await auth.stop();
}

const parameters = new URLSearchParams(location.search);
// The two phones share an origin, so each needs its own storage.
const namespace = `dev.${parameters.get('phone')}`;
const device = { ...createBrowserDevice(namespace), hasAddressBar: false };

// After a failure, as with a changed password, the app shows its sign-in screen.
await signInSampleAccount(device, parameters.get('account') ?? '').catch(console.error);
mountApp(device, namespace);
