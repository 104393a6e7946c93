import { createProductionServices, settingsSchema } from './production/services';
import { readSettingsOrExit } from './production/read-settings';
import { createServer } from './server';

const settings = readSettingsOrExit(settingsSchema);
const { http } = await createServer(createProductionServices(settings));
await http.listen({ host: settings.HOST, port: settings.PORT });

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void http.close());
}
