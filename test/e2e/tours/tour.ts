import type { BrowserContextOptions, Locator, Page } from '@playwright/test';
import { findButton } from '../../support/app-page';
import type { TestRegion } from '../../support/region';

/** A tour visits the screens of one person's job in the sample region. */
export interface TourContext {
  region: TestRegion;
  openApp: (identifier?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Waits until `content` is visible, then inspects its page. */
  inspectScreen: (name: string, content: Locator) => Promise<void>;
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function goBack(page: Page, screenCount = 1) {
  for (let index = 0; index < screenCount; index++) await findButton(page, 'Back').click();
}
