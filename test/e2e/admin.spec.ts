import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { waitForLinkToken } from '../support/accounts';
import { chooseOption, findButton, findField, findText } from '../support/app-page';
import { sendReply, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

async function chooseStaffList(page: Page, profession: string) {
  const text = `Name;Email;Profession;Establishment\nZoé Lemaître;zoe@region.example;${profession};CHU de Valmont`;
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, /^Choose/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') });
}

test('an administrator invites a user, and is told when the identifier is taken', async ({
  openApp,
}) => {
  const page = await openApp('admin');
  await findButton(page, /^Users/).click();
  await findButton(page, 'Invite a user').click();
  await findField(page, 'Name').fill('Alice Bonnet');
  await findField(page, 'E-mail').fill('alice@region.example');
  await findField(page, 'Identifier').fill('nurse');
  await chooseOption(page, 'Profession', 'Nurse');
  await chooseOption(page, 'Establishment', 'CHU de Valmont');

  await findButton(page, 'Send invitation').click();
  await expect(findText(page, 'Another account has this identifier.')).toBeInViewport();
  await findField(page, 'Identifier').fill('alice');
  await findButton(page, 'Send invitation').click();

  await expect(findButton(page, 'Resend invitation')).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findButton(page, /Alice Bonnet/)).toContainText('Invited');
});

test('an administrator sets up the directory', async ({ openApp, region }) => {
  const { url, credentials } = region.standIns.archive.link;
  const page = await openApp('admin');

  await test.step('an establishment with a tested archive link', async () => {
    await findButton(page, /^Establishments/).click();
    await findButton(page, 'New establishment').click();
    await findField(page, 'Name').fill('Clinique du Parc');
    await chooseOption(page, 'Type', 'Hospital');
    await findButton(page, 'Save').click();

    await findButton(page, 'Link an archive').click();
    await findField(page, 'DICOMweb address').fill(url);
    await findField(page, 'User name').fill(credentials.username);
    await findField(page, 'Password').fill(credentials.password);
    await findButton(page, 'Save').click();
    await findButton(page, 'Test connection').click();

    await expect(findText(page, 'The archive answers.')).toBeVisible();
    await findButton(page, 'Back').click();
    await findButton(page, 'Back').click();
  });

  await test.step('a group with a member', async () => {
    await findButton(page, /^Expert groups/).click();
    await findButton(page, 'New group').click();
    await findField(page, 'Name').fill('Cardiology');
    await chooseOption(page, 'Specialty', 'General opinion');
    await findButton(page, 'Save').click();

    await findButton(page, 'Add members').click();
    await findField(page, 'Name, identifier or e-mail').fill('garnier');
    await findButton(page, 'Add Dr Paul Garnier').click();
    await findButton(page, 'Done').click();

    await expect(findButton(page, 'Remove Dr Paul Garnier')).toBeVisible();
  });
});

test('a staff list is imported once the row that the preview names is corrected', async ({
  openApp,
  region,
}) => {
  const page = await openApp('admin');
  await findButton(page, /^Staff import/).click();

  await chooseStaffList(page, 'Plumber');
  await expect(findText(page, 'Row 2 · Zoé Lemaître')).toBeVisible();
  await expect(findText(page, 'Profession “Plumber”')).toBeVisible();
  await chooseStaffList(page, 'Médecin');
  await findButton(page, 'Import and send invitations').click();

  await expect(findText(page, 'The list is imported.')).toBeVisible();
  expect(await waitForLinkToken(region, 'zoe')).toBeTruthy();
});

test('the activity page shows each group and exports it', async ({ openApp, region }) => {
  const request = await sendRequest(region, await signIn(region, 'gp'));
  await sendReply(await signIn(region, 'internist'), request.id, 'opinion');
  const page = await openApp('admin');

  await findButton(page, /^Activity/).click();
  await page.getByRole('tab', { name: 'By group' }).click();
  await expect(findText(page, 'Internal medicine, Valmont')).toHaveCount(3);
  const download = page.waitForEvent('download');
  await findButton(page, 'Export CSV').click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF.*"Internal medicine, Valmont",1,1,1,/s);
});
