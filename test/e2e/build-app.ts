import { buildWeb } from '../../scripts/build-web';
import { E2E_WEB_DIRECTORY } from './web-directory';

export default function buildApp() {
  return buildWeb(E2E_WEB_DIRECTORY);
}
