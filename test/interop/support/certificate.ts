import { execFileSync } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getCertificatePaths(directory: string) {
  return {
    certificatePath: path.join(directory, 'certificate.pem'),
    keyPath: path.join(directory, 'key.pem'),
  };
}

/** Writes a self-signed certificate for 127.0.0.1 into `directory`. */
export function createCertificate(directory: string) {
  const { certificatePath, keyPath } = getCertificatePaths(directory);
  const args = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1'.split(' ');
  execFileSync(
    'openssl',
    [
      ...args,
      '-addext',
      'subjectAltName=IP:127.0.0.1',
      '-keyout',
      keyPath,
      '-out',
      certificatePath,
    ],
    { stdio: 'pipe' },
  );
  return { certificatePath, keyPath };
}

/** The argument that makes Chromium trust this certificate alone. */
export function buildChromiumTrustArg(certificatePath: string) {
  const { publicKey } = new X509Certificate(readFileSync(certificatePath));
  const publicKeyHash = createHash('sha256')
    .update(publicKey.export({ type: 'spki', format: 'der' }))
    .digest('base64');
  return `--ignore-certificate-errors-spki-list=${publicKeyHash}`;
}
