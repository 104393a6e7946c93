import path from 'node:path';
import { systemClock } from '../server/src/platform/clock';
import { createLogger } from '../server/src/platform/logger';
import { createServer } from '../server/src/server';
import { ensureDatabase, PostgresSetupError } from './postgres';
import { SAMPLE_PASSWORD, sampleAccounts } from './sample/directory';
import { updateSampleArchiveUrl } from './sample/insert-archive';
import { loadSampleRegion } from './sample/load-region';
import { startStandIns } from './stand-ins';
import { Inbox } from './stand-ins/inbox';
import { watchWeb } from './watch-web';

const DATABASE_NAME = 'tele_expertise_dev';
const DISPLAYED_MESSAGE_COUNT = 50;

async function prepareDatabase(): Promise<string> {
  try {
    return process.env.DATABASE_URL || (await ensureDatabase(DATABASE_NAME));
  } catch (error) {
    if (!(error instanceof PostgresSetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

function printWelcome(publicUrl: string): void {
  console.log(`\nTwo phones side by side, with the sign-in codes:  ${publicUrl}/dev/`);
  console.log(`The stand-in city–hospital portal:                ${publicUrl}/dev/portal/`);
  console.log(`The app itself:                                   ${publicUrl}/\n`);
  console.log(`Accounts, all with the password "${SAMPLE_PASSWORD}":`);
  for (const [identifier, { displayName, description }] of Object.entries(sampleAccounts)) {
    console.log(`  ${identifier.padEnd(15)}${displayName.padEnd(20)}${description}`);
  }
}

const port = Number(process.env.PORT || 3000);
const publicUrl = `http://localhost:${port}`;
const dataDirectory = path.resolve(import.meta.dirname, '../.dev');
const webDirectory = path.join(dataDirectory, `web-${port}`);
const databaseUrl = await prepareDatabase();
await watchWeb(webDirectory);

const inbox = new Inbox();
const standIns = await startStandIns({ inbox, clock: systemClock, dataDirectory });
const { http, context } = await createServer({
  ...standIns.services,
  database: { url: databaseUrl, poolSize: 10 },
  logger: createLogger('warn'),
  publicUrl,
  webDirectory,
});
await updateSampleArchiveUrl(context.db, standIns.archive);
await loadSampleRegion(context, standIns);

http.get('/dev', { schema: { hide: true } }, (_request, reply) => reply.redirect('/dev/'));
http.get('/dev/inbox', { schema: { hide: true } }, () =>
  inbox.messages.slice(-DISPLAYED_MESSAGE_COUNT),
);
await http.listen({ host: '127.0.0.1', port });
printWelcome(publicUrl);
