import { once } from 'node:events';
import { request as requestOverHttps } from 'node:https';
import { authRoutes } from '@tele/contract/auth';
import { runShellScript } from './support/deployment';
import { expect, observePolicyViolations, test } from './support/fixtures';

const REQUIRED_SETTINGS = [
  'DATABASE_URL',
  'MAIL_FROM',
  'MEDIA_KEY',
  'PUBLIC_URL',
  'S3_ACCESS_KEY_ID',
  'S3_BUCKET',
  'S3_ENDPOINT',
  'S3_REGION',
  'S3_SECRET_ACCESS_KEY',
  'SERVER_SECRET',
  'SMTP_URL',
  'SUPPORT_EMAIL',
  'TURN_SECRET',
  'TURN_URLS',
];

/** Resolves with 'refused' once the server no longer listens. */
function fetchReadiness(url: string) {
  return fetch(`${url}/api/ready`).then(
    (response) => response.status,
    () => 'refused',
  );
}

test('a start without settings names each missing one', async () => {
  const { code, stderr } = await runShellScript('npm start', {}).catch((error) => error);

  expect(code).toBe(1);
  expect(stderr.match(/\w+(?=: is required)/g).sort()).toEqual(REQUIRED_SETTINGS);
});

test('the server speaks only HTTPS', async ({ deploy }) => {
  const deployment = await deploy();
  await deployment.startServer();

  const { headers } = await fetch(deployment.url);

  expect(headers.get('strict-transport-security')).toMatch(/max-age=\d{8}/);
  await expect(fetch(deployment.url.replace('https', 'http'))).rejects.toThrow();
});

test('the content policy blocks an inline script', async ({ deploy, context, page }) => {
  const deployment = await deploy();
  await deployment.startServer();
  const violations: string[] = [];
  await observePolicyViolations(context, violations);
  await page.goto(deployment.url);

  await page.evaluate(() =>
    document.head.append(Object.assign(document.createElement('script'), { text: 'void 0' })),
  );

  await expect.poll(() => violations).toEqual([expect.stringMatching(/^script-src.* inline/)]);
});

test('SIGTERM fails readiness, finishes a call in progress, and exits with 0', async ({
  deploy,
}) => {
  const deployment = await deploy({ SHUTDOWN_DELAY_SECONDS: '3' });
  await deployment.startServer();
  const call = requestOverHttps(deployment.url + authRoutes.startSignIn.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(call, 'continue');

  const exitCode = deployment.stopServer();
  await expect.poll(() => fetchReadiness(deployment.url)).toBe(503);
  await expect.poll(() => fetchReadiness(deployment.url)).toBe('refused');
  call.end(JSON.stringify({ identifier: 'nobody', password: 'wrong password' }));

  const [response] = await once(call, 'response');
  expect(response.resume().statusCode).toBe(401);
  expect(await exitCode).toBe(0);
});
