import { directoryRoutes } from '@tele/contract/directory';
import { startRegion, type TestRegion } from '../support/region';
import { signIn, type UserClient } from '../support/user-client';

let region: TestRegion;
let gp: UserClient;

beforeAll(async () => {
  region = await startRegion();
  gp = await signIn(region, 'gp');
  await updateAccount('internist', { displayName: 'Dr Éloïse Lebœuf-N’Diaye' });
});
afterAll(() => region.stop());

function updateAccount(identifier: string, changes: object) {
  return region.db.updateTable('users').set(changes).where('identifier', '=', identifier).execute();
}

async function searchNames(search: string) {
  const { contacts } = await gp.callRoute(directoryRoutes.searchDirectory, { search });
  return contacts.map(({ displayName }) => displayName);
}

test.each(['eloise', 'ÉLOÏSE', 'leboeuf', 'Lebœuf elo', "n'diaye", 'diaye'])(
  '"%s" finds a name with accents, a ligature and an apostrophe',
  async (search) => {
    expect(await searchNames(search)).toEqual(['Dr Éloïse Lebœuf-N’Diaye']);
  },
);

test.each(['nurse', 'infirmier', 'Infirmière'])('"%s" finds a profession', async (search) => {
  expect(await searchNames(search)).toEqual(['Inès Moreau', 'Léa Fontaine']);
});

test('an establishment finds its staff', async () => {
  expect(await searchNames('hopital bremont')).toEqual(['Dr Karim Haddad', 'Dr Sofia Renaud']);
});

test('a group finds its members', async () => {
  expect(await searchNames('stroke')).toEqual(['Dr Claire Vasseur', 'Dr Hugo Marchal']);
});

test('words of different kinds narrow each other', async () => {
  expect(await searchNames('nurse tilleuls')).toEqual(['Inès Moreau']);
});

test('an empty search lists the colleagues of the same establishment', async () => {
  expect(await searchNames('')).toEqual(['Léa Fontaine']);
});

test('an account that is not a clinician is not listed', async () => {
  expect(await searchNames('Perrin')).toEqual([]);
});

test('a disabled account is not listed', async () => {
  await updateAccount('dermatologist', { disabledAt: new Date() });

  expect(await searchNames('Laurent')).toEqual([]);
});
