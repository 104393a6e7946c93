import { findButton, findField, findRequestRow } from '../support/app-page';
import { sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

test('an expert saves a phrase and adds it to an opinion', async ({ openApp, region }) => {
  await sendRequest(region, await signIn(region, 'gp'));
  const page = await openApp('internist');
  await findRequestRow(page).click();
  await findButton(page, 'Reply').click();
  await findField(page, 'Your opinion').fill('Benign.');

  await findButton(page, 'Saved phrases').click();
  await findButton(page, 'New phrase').click();
  await findField(page, 'Phrase').fill('Review in six weeks.');
  await findButton(page, 'Save').click();
  await findField(page, 'Phrase').waitFor({ state: 'detached' });
  await findButton(page, 'Review in six weeks.').click();

  await expect(findField(page, 'Your opinion')).toHaveValue('Benign.\nReview in six weeks.');
});
