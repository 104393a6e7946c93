import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { LastActivity } from '../../app/src/features/auth/last-activity';
import { AppLock, lockDelayTable } from '../../app/src/features/lock/app-lock';
import { inhibitLockInForeground } from '../../app/src/features/lock/foreground-inhibitor';
import { LocalStore } from '../../app/src/sync/local-store';
import { putRow, SINGLE_ROW_ID } from '../../app/src/sync/tables';
import { AdjustableClock } from '../support/clock';
import {
  createMemoryCredentialStorage,
  createMemoryPreferences,
  MemoryDatabase,
} from '../support/memory-storage';

const device = {
  description: { kind: 'phone', name: 'Test phone' },
  clock: new AdjustableClock(),
  preferences: createMemoryPreferences(),
  credentialStorage: createMemoryCredentialStorage(),
} as const;

let store: LocalStore;
let lock: AppLock;
let changeAppState: (state: string) => void;

beforeEach(async () => {
  store = await LocalStore.load(new MemoryDatabase());
  lock = new AppLock(device, store, new LastActivity(device));
  lock.start();
  lock.unlock();
  inhibitLockInForeground(lock, {
    currentState: 'active',
    addEventListener(_type, listener) {
      changeAppState = listener;
      return { remove() {} };
    },
  });
});
afterEach(() => lock.stop());

/** Advances the clock in steps, so that timers fire as they do in a running app. */
function runForMinutes(minutes: number) {
  for (let index = 0; index < minutes; index++) device.clock.advanceBy(MINUTE_MS);
}

function suspendFor(durationMs: number) {
  changeAppState('background');
  device.clock.advanceBy(durationMs);
  changeAppState('active');
}

test('a phone is locked at a cold start, however recently it was used', () => {
  expect(new AppLock(device, store, new LastActivity(device)).isLocked()).toBe(true);
});

test('5 minutes in the background lock the app', () => {
  suspendFor(5 * MINUTE_MS);

  expect(lock.isLocked()).toBe(true);
});

test('a shorter time in the background does not lock the app', () => {
  suspendFor(5 * MINUTE_MS - 10 * SECOND_MS);

  expect(lock.isLocked()).toBe(false);
});

test('time in the foreground does not lock a phone', () => {
  runForMinutes(30);

  expect(lock.isLocked()).toBe(false);
});

test('the delay follows the setting', async () => {
  await store.write([putRow(lockDelayTable, SINGLE_ROW_ID, 1)]);

  suspendFor(MINUTE_MS);

  expect(lock.isLocked()).toBe(true);
});

test('a clock that was set back locks the app', () => {
  suspendFor(-HOUR_MS);

  expect(lock.isLocked()).toBe(true);
});

test('the delay starts only when an inhibitor is removed', () => {
  const removeInhibitor = lock.addInhibitor();
  changeAppState('background');
  runForMinutes(20);

  removeInhibitor();

  runForMinutes(4);
  expect(lock.isLocked()).toBe(false);
  runForMinutes(1);
  expect(lock.isLocked()).toBe(true);
});

test('an inhibitor does not cover time during which the app was suspended', () => {
  lock.addInhibitor();

  suspendFor(HOUR_MS);

  expect(lock.isLocked()).toBe(true);
});
