import { adminRoutes } from '@tele/contract/admin';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { RUN_COUNT, SEED } from '../fuzz/fuzzing';
import { waitForLinkToken } from '../support/accounts';
import { sendStaffList } from '../support/admin';
import { startRegion, type TestRegion } from '../support/region';
import { signIn, type UserClient } from '../support/user-client';

const VALID_ROW = {
  Identifier: '',
  Name: 'Zoé Lemaître',
  Email: 'zoe@region.example',
  Profession: 'Doctor',
  Establishment: 'CHU de Valmont',
  'Establishment type': '',
  Groups: '',
  Phone: '',
};

let region: TestRegion;
let admin: UserClient;

beforeAll(async () => {
  region = await startRegion();
  admin = await signIn(region, 'admin');
});
afterAll(() => region.stop());

function buildFile(...rows: Partial<typeof VALID_ROW>[]) {
  const cellsByRow = rows.map((row) => Object.values({ ...VALID_ROW, ...row }));
  return [Object.keys(VALID_ROW), ...cellsByRow].map((cells) => cells.join(';')).join('\r\n');
}

const previewFile = (content: string) => sendStaffList(admin, 'previewStaffImport', content);
const importFile = (content: string | Buffer) => sendStaffList(admin, 'importStaff', content);

async function findUser(search: string) {
  return (await admin.callRoute(adminRoutes.searchUsers, { search })).items[0];
}

function readDirectory() {
  const tables = ['users', 'establishments', 'groupMembers'] as const;
  return Promise.all([
    ...tables.map((table) => region.db.selectFrom(table).selectAll().execute()),
    region.db.selectFrom('auditEvents').selectAll().where('userId', '=', admin.userId).execute(),
  ]);
}

test('a list saved by French Excel creates the account that it describes', async () => {
  const text = [
    'Liste du personnel;;;;;;;',
    'NOM;Prénom;Courriel;Métier;Établissement;Équipes;Portable;Langue',
    ';;;;;;;',
    'Lebœuf;Hélène;Helene@Region.example;Infirmière;hopital de bremont;Dermatology, Valmont;639981234;Français',
  ].join('\r\n');

  await importFile(iconv.encode(text, 'windows-1252'));

  expect(await findUser('leboeuf')).toMatchObject({
    displayName: 'Hélène Lebœuf',
    identifier: 'helene@region.example',
    role: 'clinician',
    profession: 'nurse',
    establishmentId: region.establishmentIds.localHospital,
    groupIds: [region.groupIds.derm],
    phone: '+33639981234',
    language: 'fr',
  });
});

test('each new account is invited by mail', async () => {
  await importFile(buildFile({ Email: 'invited@region.example' }));

  expect(await waitForLinkToken(region, 'invited')).toBeTruthy();
});

test('a preview changes nothing', async () => {
  const directory = await readDirectory();

  const { rows } = await previewFile(buildFile({}));

  expect(rows).toMatchObject([{ outcome: 'created', name: 'Zoé Lemaître' }]);
  expect(await readDirectory()).toEqual(directory);
});

test.each([
  ['name', 'required', { Name: '' }],
  ['name', 'invalidCharacter', { Name: 'Zo\uFFFD' }],
  ['email', 'required', { Email: '' }],
  ['email', 'invalidEmail', { Email: 'zoe.region.example' }],
  ['profession', 'unknownProfession', { Profession: 'Plumber' }],
  ['establishment', 'unknownEstablishment', { Establishment: 'CHU de Valmon' }],
  ['groups', 'unknownGroup', { Groups: 'Stroke unit, Valmont|Cardiology' }],
  ['phone', 'invalidPhone', { Phone: '3,364E+10' }],
  ['identifier', 'repeatedRow', { Email: 'FIRST@region.example' }],
  ['identifier', 'notClinician', { Identifier: 'admin' }],
  [null, 'extraCells', { Name: 'Lemaître;Zoé', Phone: '0639981234' }],
])('the preview names the row, the column %s and the cause %s', async (column, code, row) => {
  const { rows } = await previewFile(buildFile({ Email: 'first@region.example' }, row));

  expect(rows[1]).toMatchObject({ rowNumber: 3, outcome: 'invalid', problems: [{ column, code }] });
});

test('one invalid row prevents the whole import', async () => {
  const directory = await readDirectory();

  await expect(importFile(buildFile({}, { Email: 'broken' }))).rejects.toMatchObject({
    details: { rowNumber: '3' },
  });

  expect(await readDirectory()).toEqual(directory);
});

test('importing again changes nothing', async () => {
  const file = buildFile(
    { Email: 'again@region.example', Groups: 'Neurology, Brémont', Phone: '06 39 98 12 34' },
    { Email: 'twice@region.example', Establishment: 'Le Parc', 'Establishment type': 'EHPAD' },
  );
  await importFile(file);
  const directory = await readDirectory();

  expect(await importFile(file)).toMatchObject({ rows: [], unchangedRowCount: 2 });
  expect(await readDirectory()).toEqual(directory);
});

test('two simultaneous imports create each account once', async () => {
  const file = buildFile({ Email: 'simultaneous@region.example' });

  const reports = await Promise.all([importFile(file), importFile(file)]);

  expect(reports.map(({ unchangedRowCount }) => unchangedRowCount).sort()).toEqual([0, 1]);
});

test('an account matched by address is updated, and keeps what the row leaves out', async () => {
  const previousUser = await findUser('internist');

  await importFile(
    buildFile({
      Email: previousUser.email,
      Name: 'Pr Antoine Diallo',
      Groups: 'Neurology, Brémont',
    }),
  );

  expect(await findUser('internist')).toEqual({
    ...previousUser,
    displayName: 'Pr Antoine Diallo',
    groupIds: expect.arrayContaining([region.groupIds.generic, region.groupIds.strokeBackup]),
  });
});

test('no cell content causes a server error', async () => {
  const cell = fc.string({
    unit: fc.constantFrom('a', 'é', '@', '.', ';', '"', '\n', '\0', '|', '+', '1', ' '),
  });
  const column = fc.constantFrom(...Object.keys(VALID_ROW));
  const property = fc.asyncProperty(column, cell, async (name, value) => {
    const file = buildFile({
      Email: 'fuzz@region.example',
      'Establishment type': 'Hospital',
      [name]: value,
    });
    await importFile(file).catch((error) => expect(error.status).toBe(400));
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT * 5 });
});
