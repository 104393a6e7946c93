import { patientRoutes, type Patient } from '@tele/contract/patients';
import { requestRoutes } from '@tele/contract/requests';
import { selectionTable } from '../../app/src/features/attachments/selections';
import { attachmentTable } from '../../app/src/features/attachments/tables';
import { reportClaims } from '../../app/src/features/attachments/report-claims';
import { restoreRejectedDrafts } from '../../app/src/features/requests/draft/restore-draft';
import { discardDraft, sendDraft } from '../../app/src/features/requests/draft/send-draft';
import { draftTable } from '../../app/src/features/requests/tables';
import { outboxTable } from '../../app/src/sync/outbox/entry';
import {
  buildDescriptor,
  downloadAttachment,
  listAttachments,
  readDicomTags,
  savePhoto,
  sendPhotoRequest,
  uploadAttachment,
} from '../support/attachments';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp } from '../support/headless-app';
import { startRegion, type TestRegion } from '../support/region';
import {
  buildPatient,
  buildReply,
  buildRequest,
  readRequest,
  sendRequest,
} from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const stopAfterTest = registerCleanup();
let region: TestRegion;
let nurse: UserClient;
let expert: UserClient;

beforeAll(async () => {
  region = await startRegion();
  nurse = await signIn(region, 'nurse');
  expert = await signIn(region, 'dermatologist');
});
afterAll(() => region.stop());

function startApp(identifier = 'nurse') {
  const sessionServices = [restoreRejectedDrafts, reportClaims];
  return stopAfterTest(startHeadlessApp(region, identifier, { sessionServices }));
}

function createRequest(request, attachments) {
  return nurse.sendCommand(requestRoutes.createRequest, { request, attachments });
}

function addInfo(requestId: string, attachments) {
  return nurse.sendCommand(requestRoutes.addReply, {
    requestId,
    reply: buildReply('info'),
    attachments,
  });
}

function correctLastName(patient: Patient, lastName: string) {
  return nurse.sendCommand(patientRoutes.correctPatient, {
    patientId: patient.id,
    identity: { ...patient, lastName },
  });
}

describe('identity', () => {
  test('a photo of Hélène Lebœuf has UTF-8 tags that read back the same', async () => {
    const { request, photo } = await sendPhotoRequest(region, nurse);

    expect(await readDicomTags(expert, photo.id)).toMatchObject({
      SpecificCharacterSet: ['ISO_IR 192'],
      PatientName: 'Lebœuf^Hélène',
      PatientBirthDate: '19500101',
      PatientSex: 'F',
      PatientID: request.patient.id,
    });
  });

  test.each([
    ['lastName', 'Martin'],
    ['firstName', 'Jeanne'],
    ['birthDate', '1950-01-02'],
    ['sex', 'M'],
    ['localId', 'B2'],
  ])('the server refuses a request with a photo of another %s', async (field, value) => {
    const request = buildRequest(region, { patient: buildPatient({ localId: 'A1' }) });
    const photo = buildDescriptor({ ...request.patient, [field]: value });

    await expect(createRequest(request, [photo])).rejects.toMatchObject({
      code: 'attachmentMismatch',
      details: { fields: field },
    });
    await expect(readRequest(nurse, request.id)).rejects.toMatchObject({ status: 404 });
  });

  test('a request cannot redescribe an uploaded photo as its own patient’s', async () => {
    const photo = await uploadAttachment(
      nurse,
      buildDescriptor(buildPatient({ lastName: 'Martin' })),
    );
    const request = buildRequest(region);

    const sending = createRequest(request, [{ ...photo, sourcePatient: request.patient }]);

    await expect(sending).rejects.toMatchObject({ code: 'attachmentMismatch' });
  });

  test('another patient’s photo cannot fill an announced attachment', async () => {
    const request = buildRequest(region);
    const photo = buildDescriptor(request.patient);
    await createRequest(request, [photo]);

    const uploading = uploadAttachment(nurse, {
      ...photo,
      sourcePatient: buildPatient({ lastName: 'Martin' }),
    });

    await expect(uploading).rejects.toMatchObject({ code: 'attachmentMismatch' });
  });

  test('a matching photo takes the spelling and the ID of its request’s patient', async () => {
    const photo = await uploadAttachment(
      nurse,
      buildDescriptor(buildPatient({ lastName: 'LEBOEUF' })),
    );

    await createRequest(buildRequest(region, { patient: buildPatient({ localId: 'T-0412' }) }), [
      photo,
    ]);

    expect(await readDicomTags(nurse, photo.id)).toMatchObject({
      PatientName: 'Lebœuf^Hélène',
      PatientID: 'T-0412',
    });
  });

  test('tags follow a correction, and the pixels stay the same', async () => {
    const { request, photo } = await sendPhotoRequest(region, nurse);
    const jpeg = await downloadAttachment(expert, photo.id);

    await correctLastName(request.patient, 'Martin');

    expect(await readDicomTags(expert, photo.id)).toMatchObject({ PatientName: 'Martin^Hélène' });
    expect((await downloadAttachment(expert, photo.id)).equals(jpeg)).toBe(true);
  });

  test('tags follow a correction that overtakes the photo', async () => {
    const request = await sendRequest(region, nurse);
    const photo = buildDescriptor(request.patient);
    await correctLastName(request.patient, 'Martin');

    await addInfo(request.id, [photo]);
    await uploadAttachment(nurse, photo);

    expect(await readDicomTags(nurse, photo.id)).toMatchObject({ PatientName: 'Martin^Hélène' });
  });
});

describe('on the server', () => {
  test('a request takes 20 photos, Add info included', async () => {
    const request = buildRequest(region);
    await createRequest(
      request,
      Array.from({ length: 20 }, () => buildDescriptor(request.patient)),
    );

    await expect(addInfo(request.id, [buildDescriptor(request.patient)])).rejects.toMatchObject({
      code: 'tooManyAttachments',
    });
  });

  test('a photo belongs to one request', async () => {
    const { photo } = await sendPhotoRequest(region, nurse);

    await expect(createRequest(buildRequest(region), [photo])).rejects.toMatchObject({
      code: 'attachmentInUse',
    });
  });

  test('a staged photo is seen by its author alone', async () => {
    const { patient } = await sendRequest(region, nurse, { type: 'derm' });
    const photo = await uploadAttachment(nurse, buildDescriptor(patient));

    await expect(downloadAttachment(expert, photo.id)).rejects.toMatchObject({ status: 404 });
  });

  test('each viewing is audited', async () => {
    const { request, photo } = await sendPhotoRequest(region, nurse);

    await downloadAttachment(expert, photo.id);
    await downloadAttachment(expert, photo.id);

    const events = await region.db
      .selectFrom('auditEvents')
      .select(['userId', 'patientId'])
      .where('requestId', '=', request.id)
      .where('action', '=', 'attachment.viewed')
      .execute();
    const expectedEvent = { userId: expert.userId, patientId: request.patient.id };
    expect(events).toEqual([expectedEvent, expectedEvent]);
  });

  test('photos follow a redirect to the new group’s devices', async () => {
    const internist = await startApp('internist');
    const { request, photo } = await sendPhotoRequest(region, nurse);

    await expert.sendCommand(requestRoutes.redirectRequest, {
      requestId: request.id,
      targetGroupId: region.groupIds.generic,
    });
    await internist.waitUntilSynced();

    expect(internist.session.store.getRow(attachmentTable, photo.id)).toBeDefined();
  });
});

describe('on the device', () => {
  test('a stroke alert does not wait for its photo', async () => {
    const app = await startApp();
    const request = buildRequest(region, { type: 'stroke' });
    app.proxy.blockRequests(/uploads/);
    await savePhoto(app, request.patient, { requestId: request.id });

    await sendDraft(app.session, request);

    const photo = await waitUntil(async () => (await listAttachments(nurse, request.id))[0]);
    expect(photo.uploadState).toBe('uploading');
  });

  test('when the link drops after the first of two photos, one request gets both', async () => {
    const app = await startApp('gp');
    const request = buildRequest(region, { type: 'derm' });
    await savePhoto(app, request.patient, { requestId: request.id });
    await app.waitUntilSynced();
    app.proxy.blockRequests(/uploads/);
    app.proxy.dropNextResponse(/POST \/api\/requests /);
    await savePhoto(app, request.patient, { requestId: request.id });
    await sendDraft(app.session, request);
    await waitUntil(async () => (await listAttachments(expert, request.id)).length > 0);

    app.proxy.blockRequests(undefined);
    await app.restart();
    await app.waitUntilSynced();

    const requests = await region.db
      .selectFrom('requests')
      .select('id')
      .where('requesterId', '=', app.session.userId)
      .execute();
    expect(requests).toEqual([{ id: request.id }]);
    expect(await listAttachments(expert, request.id)).toMatchObject([
      { uploadState: 'uploaded' },
      { uploadState: 'uploaded' },
    ]);
  });

  test('a refused request returns to a draft with its photos', async () => {
    const app = await startApp();
    const request = buildRequest(region, { question: '' });
    const photo = await savePhoto(app, request.patient, { requestId: request.id });

    await sendDraft(app.session, request);
    await waitUntil(() => app.session.store.getRow(draftTable, request.id));

    expect(app.session.store.listRows(selectionTable)).toEqual([
      { requestId: request.id, attachment: photo },
    ]);
  });

  test('discarding a draft erases its uploaded photos', async () => {
    const app = await startApp();
    const request = buildRequest(region);
    const { id } = await savePhoto(app, request.patient, { requestId: request.id });
    await app.waitUntilSynced();

    await discardDraft(app.session, request.id);
    await app.waitUntilSynced();

    expect(await region.db.selectFrom('attachments').select('id').execute()).not.toContainEqual({
      id,
    });
  });

  test('the expert stops waiting for a photo that its sender discarded', async () => {
    const app = await startApp();
    const request = buildRequest(region, { type: 'derm' });
    app.proxy.blockRequests(/uploads/);
    const photo = await savePhoto(app, request.patient, { requestId: request.id });
    const [uploadEntry] = app.session.store.listRows(outboxTable);
    await sendDraft(app.session, request);
    await waitUntil(() => app.session.store.getRow(attachmentTable, photo.id));

    await app.session.outbox.removeEntry(uploadEntry.id);

    await waitUntil(
      async () => (await listAttachments(expert, request.id))[0].uploadState === 'failed',
    );
  });
});
