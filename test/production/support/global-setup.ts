import { mkdirSync } from 'node:fs';
import { createCertificate } from '../../interop/support/certificate';
import { buildProduction } from '../../support/production-server';
import { TLS_DIRECTORY } from './deployment';

export default function prepareProduction() {
  buildProduction();
  mkdirSync(TLS_DIRECTORY, { recursive: true });
  // Node reads this variable at start, so it applies to the workers.
  process.env.NODE_EXTRA_CA_CERTS = createCertificate(TLS_DIRECTORY).certificatePath;
}
