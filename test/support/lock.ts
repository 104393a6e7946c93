import type { Page } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { findButton, findField } from './app-page';

export async function lockOnPage(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await findButton(page, 'Lock now').click();
}

/** A browser locks after 5 idle minutes, so also when a test moves its clock that far. */
export async function unlockOnPage(page: Page, password = SAMPLE_PASSWORD) {
  await findField(page, 'Password').fill(password);
  await findButton(page, 'Unlock').click();
  await findButton(page, 'Unlock').waitFor({ state: 'detached' });
}
