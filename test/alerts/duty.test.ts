import { alertRoutes, OPEN_ENDED_DUTY_UNTIL, TEST_ALERT_DELAY_MS } from '@tele/contract/alerts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tele/contract/common';
import type { ExpertGroup } from '@tele/contract/directory';
import { feedRoutes } from '@tele/contract/feed';
import { notificationRoutes } from '@tele/contract/notifications';
import { collectDeliveries, resetAlerts, signInWithPush } from '../support/alerts';
import { startRegion, type TestRegion } from '../support/region';
import { sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';

const OPEN_ENDED = { until: OPEN_ENDED_DUTY_UNTIL };
const URGENT_MUTE = { category: 'urgentRequests', isMuted: true } as const;

let region: TestRegion;
let expert: UserClient;

beforeAll(async () => {
  region = await startRegion({ sessionLifetimesMs: { phone: DAY_MS, browser: DAY_MS } });
});
beforeEach(async () => {
  await resetAlerts(region, []);
  expert = await signInWithPush(region, 'neurologist');
});
afterAll(() => region.stop());

async function isStrokeGroupOnDuty() {
  const { documents } = await expert.callRoute(feedRoutes.readFeed, {});
  return (documents?.expertGroups as ExpertGroup[]).find(({ id }) => id === region.groupIds.stroke)
    ?.onDuty;
}

function startDutyFor(durationMs: number) {
  return expert.callRoute(alertRoutes.startDuty, {
    until: new Date(region.clock.now() + durationMs).toISOString(),
  });
}

describe('going on duty', () => {
  test('puts the group on duty until the set time', async () => {
    await startDutyFor(HOUR_MS);
    expect(await isStrokeGroupOnDuty()).toBe(true);
    region.clock.advanceBy(HOUR_MS);
    expect(await isStrokeGroupOnDuty()).toBe(false);
  });

  test('refuses an end in the past', async () => {
    await expect(startDutyFor(-MINUTE_MS)).rejects.toMatchObject({
      status: 400,
      details: { until: 'pastDate' },
    });
  });

  test('works from a fresh 24-hour session', async () => {
    region.clock.advanceBy(10 * MINUTE_MS);
    await expect(expert.callRoute(alertRoutes.startDuty, OPEN_ENDED)).resolves.toEqual({});
  });

  test('asks for a new sign-in when an older session would end within a day', async () => {
    region.clock.advanceBy(2 * HOUR_MS);
    await expect(expert.callRoute(alertRoutes.startDuty, OPEN_ENDED)).rejects.toMatchObject({
      code: 'sessionEndsSoon',
    });
  });
});

describe('the last one on duty', () => {
  test('is warned, and leaves only after confirming', async () => {
    await startDutyFor(HOUR_MS);
    await expect(expert.callRoute(alertRoutes.endDuty, {})).rejects.toMatchObject({
      code: 'lastOnDuty',
      details: { groupNames: 'Stroke unit, Valmont' },
    });
    expect(await isStrokeGroupOnDuty()).toBe(true);

    await expert.callRoute(alertRoutes.endDuty, { isConfirmed: true });
    expect(await isStrokeGroupOnDuty()).toBe(false);
  });

  test('is warned even when two leave at once', async () => {
    await resetAlerts(region, ['neurologist', 'neurologist2']);
    const experts = [expert, await signIn(region, 'neurologist2')];
    const results = await Promise.allSettled(
      experts.map((user) => user.callRoute(alertRoutes.endDuty, {})),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('gets a push when the set time leaves the group uncovered', async () => {
    await startDutyFor(HOUR_MS);
    expect(await collectDeliveries(region, HOUR_MS)).toEqual(['neurologist: nobodyOnDuty']);
  });
});

describe('muting urgent requests', () => {
  async function listDeliveriesOfStroke() {
    await sendRequest(region, await signIn(region, 'emergency'), { type: 'stroke' });
    return (await collectDeliveries(region)).filter((delivery) =>
      delivery.startsWith('neurologist:'),
    );
  }

  test('is refused on duty', async () => {
    await startDutyFor(HOUR_MS);
    await expect(
      expert.callRoute(notificationRoutes.setNotificationMuted, URGENT_MUTE),
    ).rejects.toMatchObject({ code: 'cannotMuteOnDuty' });
  });

  test('applies off duty', async () => {
    await expert.callRoute(notificationRoutes.setNotificationMuted, URGENT_MUTE);
    expect(await listDeliveriesOfStroke()).toEqual([]);
  });

  test('is overridden by going on duty', async () => {
    await expert.callRoute(notificationRoutes.setNotificationMuted, URGENT_MUTE);
    await startDutyFor(HOUR_MS);
    expect(await listDeliveriesOfStroke()).toEqual(['neurologist: urgentRequest']);
  });
});

describe('a test alert', () => {
  test('is pushed to its sender', async () => {
    await expert.callRoute(alertRoutes.sendTestAlert, {});
    expect(await collectDeliveries(region, TEST_ALERT_DELAY_MS)).toEqual(['neurologist: test']);
  });

  test('goes by SMS when no push can carry it', async () => {
    await expert.callRoute(notificationRoutes.unregisterPushToken, {});
    await expert.callRoute(alertRoutes.sendTestAlert, {});
    expect(await collectDeliveries(region, TEST_ALERT_DELAY_MS)).toEqual(['neurologist: sms']);
  });

  test('is limited to one a minute', async () => {
    await expert.callRoute(alertRoutes.sendTestAlert, {});
    await expect(expert.callRoute(alertRoutes.sendTestAlert, {})).rejects.toMatchObject({
      status: 429,
    });
  });
});
