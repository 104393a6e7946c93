import { formatPatientName } from '@tele/contract/patients';
import type { RequestContent } from '@tele/contract/requests';
import { sendPhotoRequest } from '../support/attachments';
import { startRegion, type TestRegion } from '../support/region';
import { downloadReport } from '../support/reports';
import { buildPatient, sendReply } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';
import { countPdfImages, extractPageTexts } from './support/poppler';

const NUMBERED_WORDS = Array.from({ length: 1100 }, (_value, index) => `word${index}`);

let region: TestRegion;
let requester: UserClient;
let expert: UserClient;

beforeAll(async () => {
  region = await startRegion();
  requester = await signIn(region, 'gp');
  expert = await signIn(region, 'dermatologist');
});
afterAll(() => region.stop());

async function createReport(overrides: Partial<RequestContent> = {}, options = {}) {
  const { request } = await sendPhotoRequest(region, requester, overrides);
  await sendReply(expert, request.id, 'question', 'Does it itch?');
  await sendReply(expert, request.id, 'opinion', 'Apply compression.');
  return downloadReport(region, requester, { requestId: request.id, format: 'pdf', ...options });
}

test('the report holds each part of the case', async () => {
  const diagnosis = { code: 'BD74.3', title: 'Venous leg ulcer', uri: 'http://id.who.int/icd' };

  const text = extractPageTexts(await createReport({ diagnosis })).join(' ');

  for (const expected of [
    'Requested by Dr Paul Garnier · Doctor · Cabinet du Pont-Vieux',
    'Consent The patient agreed',
    'Clinical question Should the treatment change?',
    'Present for 3 weeks',
    'BD74.3 Venous leg ulcer',
    'Question Does it itch?',
    'Conclusion Advice',
    'Opinion Apply compression.',
    'Given by Dr Mei Laurent',
    'Opinion given',
  ]) {
    expect(text).toContain(expected);
  }
});

test('the report shows the photo', async () => {
  expect(countPdfImages(await createReport())).toBe(1);
});

test('a long text loses no word at a page break', async () => {
  const pages = extractPageTexts(await createReport({ history: NUMBERED_WORDS.join(' ') }));

  expect(pages.join(' ').match(/word\d+/g)).toEqual(NUMBERED_WORDS);
});

test('a text without any space is printed whole', async () => {
  const pages = extractPageTexts(await createReport({ history: 'Z'.repeat(10_000) }));

  expect(pages.join('').match(/Z/g)).toHaveLength(10_000);
});

test('every page names the patient, its number and the time zone', async () => {
  const options = { language: 'fr', timeZone: 'America/Martinique' };

  const pages = extractPageTexts(
    await createReport({ history: NUMBERED_WORDS.join(' ') }, options),
  );

  expect(pages.length).toBeGreaterThan(2);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain('LEBŒUF Hélène Naissance le 1 janv. 1950');
    expect(page).toContain(`Page ${index + 1} sur ${pages.length}`);
    expect(page).toContain('America/Martinique');
  }
});

test('a page that continues a section names it', async () => {
  const pages = extractPageTexts(await createReport({ history: NUMBERED_WORDS.join(' ') }));

  expect(pages[1]).toContain('Clinical details (continued)');
});

test.each([
  ['Nguyễn', 'Thị Hương'],
  ['Wałęsa', 'Małgorzata'],
  ['Шевченко', 'Олена'],
  ['王', '秀英'],
  ['حداد', 'مريم'],
])('the name %s %s keeps every letter', async (lastName, firstName) => {
  const patient = buildPatient({ lastName, firstName });

  const [firstPage] = extractPageTexts(await createReport({ patient }));

  expect(firstPage).toContain(formatPatientName(patient));
});
