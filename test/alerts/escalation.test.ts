import { alertRoutes, OPEN_ENDED_DUTY_UNTIL } from '@tele/contract/alerts';
import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { requestRoutes } from '@tele/contract/requests';
import { collectDeliveries, readAlert, resetAlerts, signInWithPush } from '../support/alerts';
import { startRegion, type TestRegion } from '../support/region';
import { buildPatient, readRequest, sendReply, sendRequest } from '../support/requests';
import type { UserClient } from '../support/user-client';

let region: TestRegion;
let requester: UserClient;
let neurologist: UserClient;
let colleague: UserClient;
let backup: UserClient;

beforeAll(async () => {
  region = await startRegion();
  requester = await signInWithPush(region, 'emergency');
  neurologist = await signInWithPush(region, 'neurologist', 'apns');
  colleague = await signInWithPush(region, 'neurologist2');
  backup = await signInWithPush(region, 'backup');
  await signInWithPush(region, 'internist');
});
beforeEach(() => resetAlerts(region, ['neurologist', 'backup', 'internist']));
afterAll(() => region.stop());

const collectAfterMinutes = (minutes: number) => collectDeliveries(region, minutes * MINUTE_MS);

async function sendStroke() {
  return (await sendRequest(region, requester, { type: 'stroke' })).id;
}

/** Sends a stroke alert, and discards what it delivers in its first `minutes`. */
async function sendStrokeMinutesAgo(minutes: number) {
  const requestId = await sendStroke();
  await collectAfterMinutes(0);
  await collectAfterMinutes(minutes);
  return requestId;
}

describe('a stroke alert', () => {
  test('reaches the whole on-duty group at once', async () => {
    await resetAlerts(region, ['neurologist', 'neurologist2', 'backup']);
    await sendStroke();
    expect(await collectAfterMinutes(0)).toEqual([
      'neurologist2: urgentRequest',
      'neurologist: urgentRequest',
    ]);
  });

  test('repeats at 2 and 4 minutes, adds the backup at 5 and reminds at 10', async () => {
    await sendStroke();
    const deliveriesByMinute = [await collectAfterMinutes(0)];
    while (deliveriesByMinute.length <= 10) deliveriesByMinute.push(await collectAfterMinutes(1));

    expect({ ...deliveriesByMinute }).toEqual({
      0: ['neurologist: urgentRequest'],
      1: [],
      2: ['neurologist: sms', 'neurologist: urgentRepeat'],
      3: [],
      4: ['neurologist: urgentRepeat'],
      5: ['backup: sms', 'backup: urgentRequest'],
      6: ['backup: urgentRepeat', 'neurologist: urgentRepeat'],
      7: [],
      8: ['backup: urgentRepeat', 'neurologist: urgentRepeat'],
      9: [],
      10: ['backup: urgentReminder', 'neurologist: urgentReminder'],
    });
  });

  test('keeps repeating after an expert has only opened it', async () => {
    const requestId = await sendStrokeMinutesAgo(2);
    await neurologist.sendCommand(requestRoutes.openRequest, { requestId, version: 1 });
    expect(await collectAfterMinutes(2)).toEqual(['neurologist: urgentRepeat']);
  });

  test('once taken, sends nothing until the 10-minute reminder', async () => {
    const requestId = await sendStrokeMinutesAgo(0);
    await neurologist.sendCommand(requestRoutes.takeRequest, { requestId });
    expect(await collectAfterMinutes(9)).toEqual([]);
    expect(await collectAfterMinutes(1)).toEqual(['neurologist: urgentReminder']);
  });

  test('is silent after a reply', async () => {
    await sendReply(neurologist, await sendStrokeMinutesAgo(0), 'question');
    expect(await collectAfterMinutes(0)).toEqual(['emergency: reply']);
    expect(await collectAfterMinutes(10)).toEqual([]);
  });

  test('is silent after a cancellation', async () => {
    await requester.sendCommand(requestRoutes.cancelRequest, {
      requestId: await sendStrokeMinutesAgo(0),
    });
    expect(await collectAfterMinutes(10)).toEqual([]);
  });

  test('keeps repeating after the requester adds information', async () => {
    await sendReply(requester, await sendStrokeMinutesAgo(2), 'info');
    expect(await collectAfterMinutes(2)).toContain('neurologist: urgentRepeat');
  });

  test('starts again for the new group after a redirect', async () => {
    const requestId = await sendStrokeMinutesAgo(3);
    await neurologist.sendCommand(requestRoutes.takeRequest, { requestId });
    await neurologist.sendCommand(requestRoutes.redirectRequest, {
      requestId,
      targetGroupId: region.groupIds.strokeBackup,
    });

    expect(await collectAfterMinutes(0)).toEqual(['backup: urgentRequest']);
    expect(await collectAfterMinutes(1)).toEqual([]);
    expect(await collectAfterMinutes(1)).toEqual(['backup: sms', 'backup: urgentRepeat']);
  });

  test('reaches an expert who comes on duty later, at its next repeat', async () => {
    await sendStrokeMinutesAgo(2);
    await colleague.callRoute(alertRoutes.startDuty, { until: OPEN_ENDED_DUTY_UNTIL });
    expect(await collectAfterMinutes(2)).toContain('neurologist2: urgentRequest');
  });

  test('is hidden from the backup group until that group joins', async () => {
    const requestId = await sendStrokeMinutesAgo(4);
    await expect(readRequest(backup, requestId)).rejects.toMatchObject({ status: 404 });
    expect(await readAlert(backup, requestId)).toBeUndefined();

    await collectAfterMinutes(1);

    const { timeline } = await readRequest(backup, requestId);
    expect(timeline.at(-1)).toMatchObject({ action: 'alert.escalated', userId: null });
  });

  test('taken by two experts at once has one owner, and stops ringing for both', async () => {
    await resetAlerts(region, ['neurologist', 'neurologist2']);
    const requestId = await sendStrokeMinutesAgo(0);
    const experts = [neurologist, colleague];

    const results = await Promise.allSettled(
      experts.map((expert) => expert.sendCommand(requestRoutes.takeRequest, { requestId })),
    );

    const { assignedExpert } = await readRequest(requester, requestId);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'alreadyTaken', details: { expertName: assignedExpert?.displayName } } },
    ]);
    for (const expert of experts) {
      expect(await readAlert(expert, requestId)).toMatchObject({ ringingSince: null });
    }
  });
});

describe('with nobody on duty', () => {
  test('the alert goes to the backup group at once, and the requester is told', async () => {
    await resetAlerts(region, ['backup']);
    const requestId = await sendStroke();

    expect(await collectAfterMinutes(0)).toEqual(['backup: urgentRequest']);
    expect(await readAlert(requester, requestId)).toMatchObject({
      wasNobodyOnDuty: true,
      backupGroupId: region.groupIds.strokeBackup,
    });
  });

  test('in the backup group either, the alert goes to every member of both', async () => {
    await resetAlerts(region, []);
    await sendStroke();
    expect(await collectAfterMinutes(0)).toEqual([
      'backup: urgentRequest',
      'neurologist2: urgentRequest',
      'neurologist: urgentRequest',
    ]);
  });

  test('but the requester, the alert goes to the backup group', async () => {
    await sendRequest(region, neurologist, { type: 'stroke' });
    expect(await collectAfterMinutes(0)).toEqual(['backup: urgentRequest']);
  });
});

describe('with the push service down', () => {
  beforeEach(() => void region.standIns.push.faultsByToken.set('neurologist', 'connectionReset'));

  test('the alert goes by SMS at once, and the requester sees that', async () => {
    const requestId = await sendStroke();
    expect(await collectAfterMinutes(0)).toEqual(['neurologist: sms']);
    expect(await readAlert(requester, requestId)).toMatchObject({
      recipients: [{ channel: 'sms' }],
    });
  });

  test('a failed SMS is shown as such, and retried', async () => {
    region.standIns.sms.faults.isDown = true;
    const requestId = await sendStrokeMinutesAgo(0);
    expect(await readAlert(requester, requestId)).toMatchObject({
      recipients: [{ channel: 'none' }],
    });

    region.standIns.sms.faults.isDown = false;
    expect(await collectDeliveries(region, 30 * SECOND_MS)).toEqual(['neurologist: sms']);
  });

  test('a cancellation drops the pending retries', async () => {
    await requester.sendCommand(requestRoutes.cancelRequest, {
      requestId: await sendStrokeMinutesAgo(0),
    });
    await collectAfterMinutes(0);
    region.standIns.push.faultsByToken.clear();
    expect(await collectAfterMinutes(1)).toEqual([]);
  });
});

describe('other requests', () => {
  test('an urgent one is reminded every 10 minutes, with no repeat in between', async () => {
    await sendRequest(region, requester, { urgency: 'urgent' });
    expect(await collectAfterMinutes(0)).toEqual(['internist: urgentRequest']);
    expect(await collectAfterMinutes(9)).toEqual([]);
    expect(await collectAfterMinutes(1)).toEqual(['internist: urgentReminder']);
    expect(await collectAfterMinutes(10)).toEqual(['internist: urgentReminder']);
  });

  test('a routine one is pushed once', async () => {
    await sendRequest(region, requester);
    expect(await collectAfterMinutes(0)).toEqual(['internist: request']);
    expect(await collectAfterMinutes(10)).toEqual([]);
  });
});

test('added information notifies only the owner of a taken case', async () => {
  const requestId = await sendStrokeMinutesAgo(0);
  await colleague.sendCommand(requestRoutes.takeRequest, { requestId });
  await sendReply(requester, requestId, 'info');
  expect(await collectAfterMinutes(0)).toEqual(['neurologist2: reply']);
});

test("a canary patient's name and birth date are in no push, SMS, mail or log line", async () => {
  region.standIns.push.faultsByToken.set('backup', 'unavailable');
  const patient = buildPatient({
    lastName: 'Zzcanary',
    firstName: 'Zzcanary',
    birthDate: '1937-11-23',
  });
  const { id } = await sendRequest(region, requester, {
    type: 'stroke',
    patient,
    question: 'Zzcanary',
  });
  region.clock.advanceBy(10 * MINUTE_MS);
  await region.server.jobs.runDueJobs();
  await sendReply(neurologist, id, 'opinion', 'Transfer Zzcanary');
  await region.server.jobs.runDueJobs();

  const output = JSON.stringify([region.inbox.messages, region.logLines]);
  expect(new Set(region.inbox.messages.map(({ channel }) => channel))).toEqual(
    new Set(['push', 'sms']),
  );
  expect(output).toContain('push failed');
  expect(output).not.toMatch(/zzcanary|1937-11-23|\b19371123\b|23.11.1937\b/i);
});
