import { PASSWORD_LINK_PATH } from '@tele/contract/accounts';
import * as z from 'zod';
import { createBrowserDevice } from '../src/device/browser';
import { mountApp, mountPasswordLinkPage } from './mount-app';

const NAMESPACE = 'tele';

/** Without the worker, as where a policy blocks it, the app only needs the network to start. */
function registerServiceWorker(): void {
  navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
}

// zod's test of whether it may use `eval` would violate the content policy.
z.config({ jitless: true });

const device = createBrowserDevice(NAMESPACE);
if (location.pathname === PASSWORD_LINK_PATH) mountPasswordLinkPage(device);
else mountApp(device, NAMESPACE);
window.addEventListener('load', registerServiceWorker);
