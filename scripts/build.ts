import { WEB_BUILD_DIRECTORY } from '../server/src/paths';
import { buildServer } from './build-server';
import { buildWeb } from './build-web';

await buildWeb(WEB_BUILD_DIRECTORY);
await buildServer();
