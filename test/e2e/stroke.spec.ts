import { findButton, findField, findRequestRow, findText, chooseOption } from '../support/app-page';
import { sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

test('acceptance 3: NIHSS 50 shows an error and disables Send', async ({ openApp }) => {
  const page = await openApp('emergency');
  await findButton(page, 'New request').click();
  await chooseOption(page, 'Type', 'Stroke alert');
  await expect(findButton(page, 'Send')).toBeEnabled();

  await findField(page, 'NIHSS (0–42)').fill('50');

  await expect(findText(page, 'NIHSS must be a whole number from 0 to 42.')).toBeVisible();
  await expect(findButton(page, 'Send')).toBeDisabled();
});

test('acceptance 8: opening a stroke request makes it received for the requester', async ({
  openApp,
  region,
}) => {
  await sendRequest(region, await signIn(region, 'emergency'), { type: 'stroke' });
  const requester = await openApp('emergency');
  const expert = await openApp('neurologist');
  await expect(findRequestRow(requester)).toContainText('Sent');

  await findRequestRow(expert).click();

  await expect(findRequestRow(requester)).toContainText('Received');
});
