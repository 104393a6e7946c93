import { ApiError } from '@tele/contract/api';
import { parseAdminCommand, USAGE } from './admin/command-line';
import { runTransaction } from './platform/transaction';
import { readSettingsOrExit } from './production/read-settings';
import { createProductionServices, settingsSchema } from './production/services';
import { closeServerContext, openServerContext } from './server';

const command = parseAdminCommand(process.argv.slice(2));
if ('error' in command) {
  process.stderr.write(`${command.error}\n\n${USAGE}`);
  process.exit(2);
}

const services = createProductionServices(readSettingsOrExit(settingsSchema));
const context = await openServerContext(services);
try {
  const url = await runTransaction(context, command.execute);
  process.stdout.write(
    `Open this link to choose the password. The server also mails it.\n${url}\n`,
  );
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
} finally {
  await closeServerContext(context);
}
