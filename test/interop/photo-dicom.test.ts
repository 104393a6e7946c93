import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { patientRoutes } from '@tele/contract/patients';
import sharp from 'sharp';
import { downloadAttachment, sendPhotoRequest } from '../support/attachments';
import { startRegion, type TestRegion } from '../support/region';
import { buildPatient } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';
import { startOrthanc, type Orthanc } from './support/orthanc';

const COLOR = { r: 200, g: 120, b: 90 };

let region: TestRegion;
let orthanc: Orthanc;
let nurse: UserClient;

beforeAll(async () => {
  region = await startRegion();
  orthanc = await startOrthanc();
  nurse = await signIn(region, 'nurse');
});
afterAll(() => Promise.all([region.stop(), orthanc.stop()]));

function createImage() {
  return sharp({ create: { width: 301, height: 200, channels: 3, background: COLOR } }).jpeg();
}

async function storeInOrthanc(photoId: string) {
  return orthanc.storeInstance(await downloadAttachment(nurse, photoId, 'dicom'));
}

async function readOrthancPatient(instanceId: string) {
  return (await (await orthanc.callApi(`/instances/${instanceId}/patient`)).json()).MainDicomTags;
}

test.each([
  ['an ordinary photo', createImage(), {}],
  [
    'a rotated Display P3 photo',
    createImage().withMetadata({ orientation: 6 }).withIccProfile('p3'),
    {},
  ],
  [
    'a patient of unknown sex, with DICOM delimiters in the name',
    createImage(),
    { sex: 'U', lastName: 'A^B=C\\D', localId: 'X\\1' },
  ],
])('dciodvfy passes %s', async (_name, image, traits) => {
  const { photo } = await sendPhotoRequest(region, nurse, {
    jpeg: await image.toBuffer(),
    patient: buildPatient(traits),
  });
  const filePath = path.join(region.dataDirectory, 'photo.dcm');
  await writeFile(filePath, await downloadAttachment(nurse, photo.id, 'dicom'));

  const { status, stderr } = spawnSync('dciodvfy', [filePath], { encoding: 'utf8' });

  expect(stderr).toContain('VLPhotographicImage');
  expect(stderr).not.toContain('Error');
  expect(status).toBe(0);
});

test('Orthanc files a photo under its patient', async () => {
  const { photo } = await sendPhotoRequest(region, nurse, {
    patient: buildPatient({ localId: 'T-0412' }),
  });

  expect(await readOrthancPatient(await storeInOrthanc(photo.id))).toEqual({
    PatientName: 'Lebœuf^Hélène',
    PatientID: 'T-0412',
    PatientBirthDate: '19500101',
    PatientSex: 'F',
  });
});

test('Orthanc files a corrected photo under the corrected patient', async () => {
  const { request, photo } = await sendPhotoRequest(region, nurse);
  await storeInOrthanc(photo.id);

  const identity = buildPatient({ lastName: 'Martin', localId: 'T-0999' });
  await nurse.sendCommand(patientRoutes.correctPatient, {
    patientId: request.patient.id,
    identity,
  });

  expect(await readOrthancPatient(await storeInOrthanc(photo.id))).toMatchObject({
    PatientName: 'Martin^Hélène',
    PatientID: 'T-0999',
  });
});

test('Orthanc decodes a photo to its own colours', async () => {
  const { photo } = await sendPhotoRequest(region, nurse, { jpeg: await createImage().toBuffer() });

  const preview = await orthanc.callApi(`/instances/${await storeInOrthanc(photo.id)}/preview`);

  const { channels } = await sharp(Buffer.from(await preview.arrayBuffer())).stats();
  expect(channels.map(({ mean }) => mean)).toEqual(
    Object.values(COLOR).map((value) => expect.closeTo(value, -1)),
  );
});
