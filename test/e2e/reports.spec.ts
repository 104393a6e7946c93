import { readFile } from 'node:fs/promises';
import { findButton, findRequestRow } from '../support/app-page';
import { sendReply, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

test('the requester downloads an answered case in their language', async ({ openApp, region }) => {
  const request = await sendRequest(region, await signIn(region, 'gp'));
  await sendReply(await signIn(region, 'internist'), request.id, 'opinion');
  const page = await openApp('gp', { locale: 'fr-FR' });
  await findRequestRow(page).click();

  await findButton(page, 'Compte rendu').click();
  const download = page.waitForEvent('download');
  await findButton(page, /^Bundle FHIR R4/).click();

  const bundle = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(bundle.entry[0].resource.title).toBe('Compte rendu de télé-expertise');
});
