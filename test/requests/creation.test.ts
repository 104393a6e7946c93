import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tele/contract/common';
import { requestRoutes } from '@tele/contract/requests';
import { startRegion } from '../support/region';
import { buildPatient, buildRequest, readRequest, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';

let region;
let gp;

beforeAll(async () => {
  region = await startRegion();
  gp = await signIn(region, 'gp');
});
afterAll(() => region.stop());

function buildCommand() {
  return {
    commandId: randomUUID(),
    deviceAt: '2027-01-01T08:00:00.000Z',
    request: buildRequest(region),
  };
}

function buildStroke(overrides) {
  const stroke = {
    onsetAt: new Date().toISOString(),
    onsetKind: 'witnessed',
    nihss: 4,
    anticoagulant: 'no',
  };
  return { type: 'stroke', stroke: { ...stroke, ...overrides } };
}

test.each(['generic', 'stroke', 'derm', 'oncoderm'])(
  'a %s request is stored as it was sent',
  async (type) => {
    const request = await sendRequest(region, gp, {
      type,
      history: `'; drop table requests; -- <b>🙂</b>`,
    });

    expect(await readRequest(gp, request.id)).toMatchObject({
      ...request,
      status: 'sent',
      source: 'app',
    });
  },
);

test('the audit event has the server time and keeps the device time', async () => {
  const command = buildCommand();

  const { receipt } = await gp.callRoute(requestRoutes.createRequest, command);

  const { timeline } = await readRequest(gp, command.request.id);
  expect(timeline).toMatchObject([
    { action: 'request.created', at: receipt.acceptedAt, deviceAt: command.deviceAt },
  ]);
});

test('concurrent repeats of a command all get the first receipt', async () => {
  const command = buildCommand();

  const results = await Promise.all(
    [1, 2, 3].map(() => gp.callRoute(requestRoutes.createRequest, command)),
  );

  expect(results.map(({ receipt }) => receipt)).toEqual(Array(3).fill(results[0].receipt));
});

test('a command id with other input gives 409', async () => {
  const command = buildCommand();
  await gp.callRoute(requestRoutes.createRequest, command);

  const repeat = gp.callRoute(requestRoutes.createRequest, {
    ...command,
    request: buildRequest(region),
  });

  await expect(repeat).rejects.toMatchObject({ status: 409, code: 'commandConflict' });
});

test('a request id stops a duplicate sent as a new command', async () => {
  const request = await sendRequest(region, gp);

  await expect(sendRequest(region, gp, request)).rejects.toMatchObject({
    code: 'duplicateRequest',
  });
});

test('a known patient id cannot be given another identity', async () => {
  const { patient } = await sendRequest(region, gp);

  const sending = sendRequest(region, gp, { patient: { ...patient, lastName: 'Roux' } });

  await expect(sending).rejects.toMatchObject({ code: 'identityMismatch' });
});

test('an onset more than 24 hours ago is accepted', async () => {
  const { id } = await sendRequest(
    region,
    gp,
    buildStroke({ onsetAt: new Date(Date.now() - 2 * DAY_MS).toISOString() }),
  );

  expect((await readRequest(gp, id)).status).toBe('sent');
});

test.each([
  ['request.stroke.nihss: nihssOutOfRange', buildStroke({ nihss: 43 })],
  ['request.stroke.nihss: nihssOutOfRange', buildStroke({ nihss: 1.5 })],
  ['stroke.onsetAt: futureDate', buildStroke({ onsetAt: '2999-01-01T00:00:00.000Z' })],
  ['urgency: strokeMustBeUrgent', { type: 'stroke', urgency: 'routine' }],
  ['derm: required', { type: 'derm', derm: null }],
  ['question: required', { question: '  ' }],
  ['request.consent: required', { consent: undefined }],
  ['request.history: invalidCharacter', { history: 'a\0b' }],
  ['request.question: tooLong', { question: 'a'.repeat(10_001) }],
  ['request.patient.lastName: required', { patient: buildPatient({ lastName: ' ' }) }],
  ['patient.birthDate: futureDate', { patient: buildPatient({ birthDate: '2999-01-01' }) }],
  ['targetGroupId: unknownGroup', { targetGroupId: randomUUID() }],
])('invalid input is refused with "%s"', async (cause, overrides) => {
  await expect(sendRequest(region, gp, overrides)).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(cause),
  });
});
