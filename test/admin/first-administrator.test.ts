import { accountRoutes } from '@tele/contract/accounts';
import { createApiClient } from '../../app/src/sync/api-client';
import { dropDatabase } from '../../dev/postgres';
import { parseAdminCommand } from '../../server/src/admin/command-line';
import { runTransaction } from '../../server/src/platform/transaction';
import { createServer, type Server } from '../../server/src/server';
import { insertAccount } from '../support/accounts';
import { registerCleanup } from '../support/cleanup';
import { createTestDatabase } from '../support/databases';
import { startRegion, type TestRegion } from '../support/region';
import { signIn } from '../support/user-client';

const CREATION_ARGUMENTS = [
  '--email=first@region.example',
  '--identifier=first',
  '--name=Nadia Perrin',
  '--establishment=ARS',
];
const PASSWORD = 'a long and unusual phrase';

const stopAfterTest = registerCleanup();
let region: TestRegion;

beforeAll(async () => {
  region = await startRegion();
});
afterAll(() => region.stop());

async function startServerOnEmptyDatabase() {
  const { name, url } = await createTestDatabase('template0');
  const server = await createServer({ ...region.services, database: { url, poolSize: 4 } });
  return {
    server,
    inbox: region.inbox,
    url: await server.http.listen({ host: '127.0.0.1', port: 0 }),
    async stop() {
      await server.http.close();
      await dropDatabase(name);
    },
  };
}

function runCommand(server: Server, args: string[]) {
  return runTransaction(server.context, parseAdminCommand(args).execute);
}

function choosePassword(serverUrl: string, link: string) {
  const token = new URL(link).hash.slice(1);
  return createApiClient(serverUrl).callRoute(accountRoutes.setPassword, {
    token,
    newPassword: PASSWORD,
  });
}

test('on an empty database, the link leads to a signed-in administrator', async () => {
  const emptyRegion = await stopAfterTest(startServerOnEmptyDatabase());

  await choosePassword(emptyRegion.url, await runCommand(emptyRegion.server, CREATION_ARGUMENTS));

  const { grant } = await signIn(emptyRegion, 'first', PASSWORD);
  expect(grant.profile).toMatchObject({ roles: ['admin'], establishment: { name: 'ARS' } });
});

test('a repeat before activation creates no second account', async () => {
  const { server } = await stopAfterTest(startServerOnEmptyDatabase());
  await runCommand(server, CREATION_ARGUMENTS);

  await runCommand(server, CREATION_ARGUMENTS);

  expect(await server.context.db.selectFrom('users').select('id').execute()).toHaveLength(1);
});

test('creation is refused once an administrator is active', async () => {
  await expect(runCommand(region.server, CREATION_ARGUMENTS)).rejects.toMatchObject({
    code: 'administratorExists',
  });
});

test('--recover admits an administrator who has lost both factors', async () => {
  const { userId, identifier } = await insertAccount(region, {
    roles: ['admin'],
    encryptedTotpSecret: 'lost',
  });

  await choosePassword(region.url, await runCommand(region.server, ['--recover', identifier]));

  expect((await signIn(region, identifier, PASSWORD)).userId).toBe(userId);
});

test('--recover refuses the account of a clinician', async () => {
  await expect(runCommand(region.server, ['--recover', 'nurse'])).rejects.toThrow(
    'No administrator',
  );
});

test('each invalid option is named', () => {
  expect(parseAdminCommand(['--email=nobody', '--name=Nadia'])).toEqual({
    error: 'Invalid option --email: invalidEmail\nInvalid option --establishment: required',
  });
});
