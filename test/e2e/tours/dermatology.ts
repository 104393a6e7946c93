import { fillPatient, findButton, findField, findText } from '../../support/app-page';
import { DESK_VIEWPORT } from '../../support/chromium';
import { findThumbnails, WITH_CAMERA } from '../../support/photo-page';
import { goBack, openTab, type TourContext } from './tour';

/** The nurse on a round with no signal. */
export async function tourRound({ openApp, inspectScreen }: TourContext) {
  const page = await openApp('nurse', WITH_CAMERA);
  await findButton(page, /H\. L\. 1938/).waitFor();
  await page.context().setOffline(true);

  await findButton(page, 'Round mode').click();
  await findButton(page, 'Start a round').click();
  await fillPatient(page, { lastName: 'Martin' });
  await inspectScreen('round patient', findButton(page, 'Take photos'));
  await findButton(page, 'Take photos').click();
  await findButton(page, 'Take photo').click();
  await inspectScreen('photo review', findButton(page, 'Yes, use photo'));
  await findButton(page, 'Yes, use photo').click();
  await findButton(page, 'Done').click();
  await inspectScreen('round item', findThumbnails(page));
  await goBack(page);
  await inspectScreen('round', findButton(page, /MARTIN/));

  await findButton(page, /MARTIN/).click();
  await findButton(page, 'Create request').click();
  await findButton(page, 'Camera').click();
  await inspectScreen('camera', findButton(page, 'Take photo'));
  await findButton(page, 'Done').click();
  await findButton(page, 'Send').click();
  await inspectScreen('request form with errors', page.getByRole('alert').first());
  await findButton(page, 'Save draft').click();
  await inspectScreen('offline requests', findText(page, /^Offline, last synced/));
  await findButton(page, 'Outbox').click();
  await inspectScreen('outbox', findText(page, 'Round item'));
}

/** The dermatologist at a desk, in the dark theme. */
export async function tourDesk({ openApp, inspectScreen }: TourContext) {
  const page = await openApp('dermatologist', { viewport: DESK_VIEWPORT, colorScheme: 'dark' });
  const inspectDialog = async (buttonName: string) => {
    await findButton(page, buttonName).click();
    await inspectScreen(buttonName, page.getByRole('dialog'));
    await page.keyboard.press('Escape');
  };

  await inspectDialog('Filters');
  await findButton(page, /T\. N\. 1971/).click();
  await inspectScreen('answered case', findThumbnails(page).first());
  await inspectDialog('Report');
  await findButton(page, /H\. L\. 1938/).click();
  await inspectDialog('More actions');
  await findButton(page, 'Reply').click();
  await inspectScreen('opinion', findField(page, 'Your opinion'));
  await inspectDialog('Saved phrases');
  await findThumbnails(page).first().click();
  await findButton(page, 'Side by side').click();
  await inspectScreen('photos', page.getByRole('img', { name: /2 \/ 3$/ }));
  await goBack(page);

  await openTab(page, 'Profile');
  await inspectScreen('profile', findButton(page, 'Sign out'));
  await inspectDialog('Request data deletion');
  await inspectDialog('Sign out');
}
