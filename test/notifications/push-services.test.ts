import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { notificationRoutes, type NotificationKind } from '@tele/contract/notifications';
import { Inbox } from '../../dev/stand-ins/inbox';
import { startApnsServer } from '../../dev/stand-ins/push-servers/apns';
import { queueNotification } from '../../server/src/notifications/queue';
import { systemClock } from '../../server/src/platform/clock';
import { runTransaction } from '../../server/src/platform/transaction';
import { collectDeliveries, resetAlerts, signInWithPush } from '../support/alerts';
import { registerCleanup } from '../support/cleanup';
import { startRegion, type TestRegion } from '../support/region';

const SUBJECT_ID = randomUUID();
const stopAfterTest = registerCleanup();
let region: TestRegion;

beforeAll(async () => {
  region = await startRegion();
});
beforeEach(() => resetAlerts(region, []));
afterAll(() => region.stop());

async function notifyNurse(kind: NotificationKind) {
  const notification = { kind, subjectId: SUBJECT_ID, userIds: [region.userIds.nurse] };
  await runTransaction(region.server.context, (work) => queueNotification(work, notification));
  await region.server.jobs.runDueJobs();
}

function readLastPayload(inbox: Inbox) {
  return JSON.parse(inbox.messages.at(-1)?.text ?? '');
}

describe('an urgent push', () => {
  test('is time-sensitive on APNs, with its own sound and only an id', async () => {
    await signInWithPush(region, 'nurse', 'apns');
    await notifyNurse('urgentRequest');
    expect(readLastPayload(region.inbox)).toEqual({
      kind: 'urgentRequest',
      subjectId: SUBJECT_ID,
      aps: {
        alert: { title: 'URGENT request', body: 'Open the app to take the case.' },
        sound: 'urgent.wav',
        'interruption-level': 'time-sensitive',
      },
    });
  });

  test('is critical on APNs where the operator has the entitlement', async () => {
    const inbox = new Inbox();
    const options = { inbox, clock: systemClock, faultsByToken: new Map() };
    const { sender } = await stopAfterTest(startApnsServer(options, { hasCriticalAlerts: true }));
    await sender.sendPush({
      token: 'token',
      title: 'Title',
      body: 'Body',
      data: {},
      channel: 'urgent',
      collapseId: SUBJECT_ID,
      expiresAt: new Date(),
      attemptCount: 1,
    });
    expect(readLastPayload(inbox).aps).toMatchObject({
      sound: { critical: 1, name: 'urgent.wav', volume: 1 },
      'interruption-level': 'critical',
    });
  });

  test('has high priority and the urgent channel on FCM', async () => {
    await signInWithPush(region, 'nurse', 'fcm');
    await notifyNurse('urgentRequest');
    expect(readLastPayload(region.inbox).message).toMatchObject({
      android: { priority: 'HIGH' },
      data: { kind: 'urgentRequest', subjectId: SUBJECT_ID, channel: 'urgent' },
    });
  });
});

test("a push is in the phone's language", async () => {
  const nurse = await signInWithPush(region, 'nurse');
  await nurse.callRoute(notificationRoutes.registerPushToken, {
    service: 'fcm',
    token: 'nurse',
    language: 'fr',
  });
  await notifyNurse('message');
  expect(readLastPayload(region.inbox).message.data.title).toBe('Nouveau message');
});

test('a muted category is not pushed, and the others are', async () => {
  const nurse = await signInWithPush(region, 'nurse');
  await nurse.callRoute(notificationRoutes.setNotificationMuted, {
    category: 'messages',
    isMuted: true,
  });
  await notifyNurse('message');
  await notifyNurse('call');
  expect(await collectDeliveries(region)).toEqual(['nurse: call']);
});

test.each([
  ['apns', 'unavailable', 15 * MINUTE_MS],
  ['fcm', 'unavailable', 30 * SECOND_MS],
  ['fcm', 'throttled', MINUTE_MS],
] as const)('when %s is %s, the retry waits %d ms', async (service, fault, delayMs) => {
  await signInWithPush(region, 'nurse', service);
  region.standIns.push.faultsByToken.set('nurse', fault);
  await notifyNurse('message');
  region.standIns.push.faultsByToken.clear();

  expect(await collectDeliveries(region, delayMs / 2)).toEqual([]);
  expect(await collectDeliveries(region, delayMs)).toEqual(['nurse: message']);
});

test('the push of a call is not retried once it has stopped ringing', async () => {
  await signInWithPush(region, 'nurse');
  region.standIns.push.faultsByToken.set('nurse', 'throttled');
  await notifyNurse('call');
  region.standIns.push.faultsByToken.clear();
  expect(await collectDeliveries(region, HOUR_MS)).toEqual([]);
});

describe.each(['apns', 'fcm'] as const)('%s', (service) => {
  async function collectDeliveriesAfterFault(
    fault: 'unregistered' | 'badPayload' | 'connectionReset',
  ) {
    await signInWithPush(region, 'nurse', service);
    region.standIns.push.faultsByToken.set('nurse', fault);
    await notifyNurse('message');
    region.standIns.push.faultsByToken.clear();
    await notifyNurse('reply');
    return collectDeliveries(region, HOUR_MS);
  }

  test('a rejected token is dropped', async () => {
    expect(await collectDeliveriesAfterFault('unregistered')).toEqual([]);
  });

  test('a refused payload is not retried, and its token is kept', async () => {
    expect(await collectDeliveriesAfterFault('badPayload')).toEqual(['nurse: reply']);
  });

  test('a push is retried after a lost connection', async () => {
    expect(await collectDeliveriesAfterFault('connectionReset')).toEqual([
      'nurse: message',
      'nurse: reply',
    ]);
  });
});
