import { portalRoutes } from '@tele/contract/portal';
import { createPortalClient } from '../../dev/portal/portal-client';
import { findButton, findField, findText } from '../support/app-page';
import { expect, test } from './fixtures';

test('a key works from its creation by an administrator until its revocation', async ({
  openApp,
  region,
}) => {
  const page = await openApp('admin');
  const dialog = page.getByRole('dialog');
  await findButton(page, /^Portal credentials/).click();
  await findButton(page, 'New portal').click();
  await findField(page, 'Name').fill('City portal');
  await findButton(page, 'Save').click();

  await findButton(page, 'Create a key').click();
  await findButton(dialog, 'Create a key').click();
  await findText(page, /^tele_portal_/).click();
  const selectedKey = await page.evaluate(() => String(getSelection()));
  const portal = createPortalClient(region.url, selectedKey);
  const listGroups = () => portal.callRoute(portalRoutes.listPortalGroups, {});
  await expect(listGroups()).resolves.toBeDefined();

  await findButton(page, 'Revoke').click();
  await findButton(dialog, 'Revoke').click();
  await expect(findText(page, 'No key: this portal has no access.')).toBeVisible();
  await expect(listGroups()).rejects.toMatchObject({ status: 401 });
});
