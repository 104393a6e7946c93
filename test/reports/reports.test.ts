import { patientRoutes } from '@tele/contract/patients';
import { reportRoutes } from '@tele/contract/reports';
import { requestRoutes, type RequestContent } from '@tele/contract/requests';
import { listAuditActions } from '../support/accounts';
import {
  buildDescriptor,
  createPdf,
  sendPhotoRequest,
  uploadAttachment,
} from '../support/attachments';
import { attachSeries } from '../support/archive';
import { startRegion, type TestRegion } from '../support/region';
import { fetchReport } from '../support/reports';
import {
  buildPatient,
  buildReply,
  buildRequest,
  sendReply,
  sendRequest,
} from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';
import { buildKeyImage, generateNumberedSeries } from '../viewer/series';
import { validateBundle } from './fhir-validator';

const FULL_STROKE: Partial<RequestContent> = {
  type: 'stroke',
  consent: 'emergency',
  question: '',
  history: 'Atrial fibrillation',
  diagnosis: {
    code: '8B11',
    title: 'Cerebral ischaemic stroke',
    uri: 'http://id.who.int/icd/release/11/mms/636274910',
  },
  stroke: {
    onsetAt: '2025-07-01T22:30:00.000Z',
    onsetKind: 'lastKnownWell',
    nihss: 0,
    anticoagulant: 'yes',
    anticoagulantDrug: 'Apixaban',
    lastDose: 'This morning',
    deficitSide: 'left',
    bloodPressure: { systolic: 170, diastolic: 95 },
    glucose: { value: 1.1, unit: 'g/L' },
    weightKg: 72,
    wasClockChanged: true,
  },
};

let region: TestRegion;
let requester: UserClient;
let expertsByType: Record<string, UserClient>;

beforeAll(async () => {
  region = await startRegion();
  requester = await signIn(region, 'emergency');
  expertsByType = {
    generic: await signIn(region, 'internist'),
    stroke: await signIn(region, 'neurologist'),
    derm: await signIn(region, 'dermatologist'),
  };
});
afterAll(() => region.stop());

async function sendAnsweredRequest(overrides: Partial<RequestContent> = {}) {
  const request = await sendRequest(region, requester, overrides);
  await sendReply(expertsByType[request.type], request.id, 'opinion');
  return request;
}

async function sendKeyImageOpinion() {
  const { request, attachmentId } = await attachSeries(
    region,
    requester,
    generateNumberedSeries(1),
  );
  const reply = { ...buildReply('opinion'), keyImages: [buildKeyImage(attachmentId)] };
  await expertsByType.generic.sendCommand(requestRoutes.addReply, { requestId: request.id, reply });
  return request;
}

async function readBundle({ id: requestId }: RequestContent, options = {}) {
  const response = await fetchReport(region, requester, { requestId, format: 'fhir', ...options });
  return JSON.parse(await response.text());
}

function listResources(bundle, resourceType: string) {
  return bundle.entry
    .map(({ resource }) => resource)
    .filter((resource) => resource.resourceType === resourceType);
}

function getNarrative(bundle) {
  return bundle.entry[0].resource.section.map(({ text }) => text.div).join('');
}

describe('the FHIR validator', () => {
  test.each([
    ['a minimal request', {}],
    ['a stroke alert with every field', FULL_STROKE],
    ['a representative’s consent', { consent: 'representative' }],
  ])('accepts %s', async (_name, overrides) => {
    expect(validateBundle(await readBundle(await sendAnsweredRequest(overrides)))).toEqual([]);
  });

  test('accepts a lesion with a photo, a document and an exchange', async () => {
    const { request } = await sendPhotoRequest(region, requester);
    const file = buildDescriptor(request.patient, { kind: 'file', fileName: 'biopsy.pdf' });
    await sendReply(expertsByType.derm, request.id, 'question');
    await requester.sendCommand(requestRoutes.addReply, {
      requestId: request.id,
      reply: buildReply('info'),
      attachments: [await uploadAttachment(requester, file, createPdf())],
    });
    await sendReply(expertsByType.derm, request.id, 'opinion');

    expect(validateBundle(await readBundle(request))).toEqual([]);
  });

  test('accepts a series with a key image', async () => {
    expect(validateBundle(await readBundle(await sendKeyImageOpinion()))).toEqual([]);
  });

  test('refuses a bundle from which a required element was removed', async () => {
    const bundle = await readBundle(await sendAnsweredRequest());
    delete listResources(bundle, 'ServiceRequest')[0].subject;

    expect(() => validateBundle(bundle)).toThrow(/subject/);
  });
});

test('every reference resolves inside the bundle, and every entry is referenced', async () => {
  const bundle = await readBundle(await sendAnsweredRequest(FULL_STROKE));

  const references = JSON.stringify(bundle).match(/(?<="reference":")urn:[^"]+/g);
  expect(new Set(references)).toEqual(new Set(bundle.entry.slice(1).map(({ fullUrl }) => fullUrl)));
});

test('a further opinion amends the report', async () => {
  const request = await sendAnsweredRequest();
  await sendReply(expertsByType.generic, request.id, 'opinion', 'Correction: 5 mg.');

  expect(listResources(await readBundle(request), 'DiagnosticReport')).toMatchObject([
    { status: 'amended', conclusion: 'Correction: 5 mg.' },
  ]);
});

test('an emergency gives no Consent resource', async () => {
  const request = await sendAnsweredRequest({ consent: 'emergency' });

  expect(listResources(await readBundle(request), 'Consent')).toEqual([]);
});

test('markup in clinical text stays text', async () => {
  const request = await sendAnsweredRequest({ question: 'INR <b>2</b> & rising' });

  expect(getNarrative(await readBundle(request))).toContain(
    'INR &lt;b&gt;2&lt;/b&gt; &amp; rising',
  );
});

test('times are in the language and the time zone of the reader', async () => {
  const request = await sendAnsweredRequest(FULL_STROKE);

  const bundle = await readBundle(request, { language: 'fr', timeZone: 'Europe/Paris' });

  expect(getNarrative(bundle)).toMatch(/vu sans déficit<\/b><br\/>2 juil\. 2025.*00:30 UTC\+2/);
});

test('an onset from a changed clock has its warning in the narrative and the observation', async () => {
  const bundle = await readBundle(await sendAnsweredRequest(FULL_STROKE));

  expect(getNarrative(bundle)).toContain('Confirm the onset time');
  expect(listResources(bundle, 'Observation')[0].note[0].text).toContain('Confirm the onset time');
});

test('a key image names the patient’s side', async () => {
  const [picture] = listResources(await readBundle(await sendKeyImageOpinion()), 'Media');

  expect(picture.content.title).toContain('Right edge: patient’s left');
});

test('a series that no longer matches the corrected patient is left out', async () => {
  const request = await sendKeyImageOpinion();
  await requester.sendCommand(patientRoutes.correctPatient, {
    patientId: request.patient.id,
    identity: buildPatient({ lastName: 'Martin' }),
  });

  const bundle = await readBundle(request);

  expect(JSON.stringify(bundle)).not.toMatch(/"Media"|"ImagingStudy"|Lebœuf/i);
  expect(getNarrative(bundle)).toContain('Image withheld');
});

test('a photo that never arrived is named as missing', async () => {
  const request = buildRequest(region);
  const attachments = [buildDescriptor(request.patient)];
  await requester.sendCommand(requestRoutes.createRequest, { request, attachments });
  await sendReply(expertsByType.generic, request.id, 'opinion');

  expect(getNarrative(await readBundle(request))).toContain('Not received');
});

test('a request without an opinion has no report', async () => {
  await expect(readBundle(await sendRequest(region, requester))).rejects.toMatchObject({
    code: 'notAnswered',
  });
});

test('an unknown time zone is refused', async () => {
  const { id: requestId } = await sendAnsweredRequest();
  const options = { requestId, format: 'pdf', timeZone: 'Europe/Atlantis' } as const;

  await expect(requester.callRoute(reportRoutes.signReportUrl, options)).rejects.toMatchObject({
    details: { timeZone: 'unknownTimeZone' },
  });
});

test.each([
  ['pdf', 'report.downloaded'],
  ['fhir', 'fhirBundle.downloaded'],
])('a %s download is audited', async (format, expectedAction) => {
  const { id: requestId } = await sendAnsweredRequest();

  await fetchReport(region, requester, { requestId, format });

  expect((await listAuditActions(region, requester.userId)).at(-1)).toBe(expectedAction);
});
