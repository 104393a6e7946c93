import type { Page } from '@playwright/test';
import { findButton } from './app-page';

export const WITH_CAMERA = { permissions: ['camera'] };

/** From the open camera: takes and confirms `count` photos, then closes it. */
export async function takePhotos(page: Page, count = 1) {
  for (let index = 0; index < count; index++) {
    await findButton(page, 'Take photo').click();
    await findButton(page, 'Yes, use photo').click();
  }
  await findButton(page, 'Done').click();
}

export async function attachFiles(page: Page, files: { name: string; buffer: Buffer }[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'PDF or JPEG').click();
  await (await fileChooser).setFiles(files.map((file) => ({ ...file, mimeType: '' })));
  await findButton(page, 'Attach').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export function findThumbnails(page: Page) {
  return page.getByRole('button').locator('img[src^="data:image/jpeg"]');
}
