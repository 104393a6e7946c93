import type { FrameLocator, Page } from '@playwright/test';
import { getSampleEmail, SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { findSignInCode } from '../../dev/stand-ins/inbox';
import type { TestRegion } from './region';

type Scope = Page | FrameLocator;

export function findButton(page: Scope, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function findField(page: Scope, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens lower in the navigation stack stay in the document, hidden. */
export function findText(page: Scope, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function chooseOption(page: Scope, groupName: string, optionName: string | RegExp) {
  return page
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name: optionName, exact: true })
    .click();
}

export async function signInOnPage(
  page: Page,
  region: Pick<TestRegion, 'inbox'>,
  identifier: string,
  password = SAMPLE_PASSWORD,
) {
  await submitCredentials(page, identifier, password);
  await submitSignInCode(page, region, identifier);
}

/** Fields are selected by autocomplete hint, so that it works in either language. */
export async function submitCredentials(page: Page, identifier: string, password: string) {
  await page.locator('[autocomplete=username]').fill(identifier);
  await page.locator('[autocomplete=current-password]').fill(password);
  await page.keyboard.press('Enter');
  await page.locator('[autocomplete=one-time-code]').waitFor();
}

export async function submitSignInCode(
  page: Page,
  region: Pick<TestRegion, 'inbox'>,
  identifier: string,
) {
  const code = findSignInCode(region.inbox.messages, getSampleEmail(identifier));
  await page.locator('[autocomplete=one-time-code]').fill(code);
  await page.keyboard.press('Enter');
  await page.getByRole('tab', { includeHidden: true }).first().waitFor({ state: 'attached' });
}

export async function fillPatient(
  page: Scope,
  { lastName = 'Lebœuf', firstName = 'Hélène', birthDate = '01/01/1950', sex = 'Female' } = {},
) {
  await findField(page, 'Last name').fill(lastName);
  await findField(page, 'First name').fill(firstName);
  await findField(page, 'Birth date').fill(birthDate);
  await chooseOption(page, 'Sex', sex);
}

/** Opens New request and fills the fields that every type has. */
export async function fillNewRequest(page: Scope, type = 'General opinion') {
  await findButton(page, 'New request').click();
  await chooseOption(page, 'Type', type);
  await fillPatient(page);
  await findField(page, 'Clinical question').fill('Should the treatment change?');
  await chooseOption(page, 'Consent', 'The patient agreed');
}

export async function fillLesion(page: Scope) {
  await findField(page, 'Lesion site').fill('Left shin');
  await findField(page, 'Present for').fill('3');
  await chooseOption(page, 'Unit', 'weeks');
  await chooseOption(page, 'Changing or spreading', 'Yes');
}

/** The list row of the default test patient. */
export function findRequestRow(page: Scope) {
  return findButton(page, /H\. L\. 1950/);
}
