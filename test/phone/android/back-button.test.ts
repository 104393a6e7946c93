import { screen } from '@testing-library/react-native';
import type { AccountName } from '../../../dev/sample/directory';
import { registerCleanup } from '../../support/cleanup';
import { startRegion, type TestRegion } from '../../support/region';
import { sendRequest } from '../../support/requests';
import { signIn } from '../../support/user-client';
import {
  pressBackButton,
  registerOperatingSystem,
  setWindowWidth,
} from '../support/operating-system';
import { fillField, openAttachmentSource, pressButton, startPhoneApp } from '../support/phone-app';

const stopAfterTest = registerCleanup();
let region: TestRegion;

registerOperatingSystem();
beforeAll(async () => {
  region = await startRegion();
});
afterEach(() => setWindowWidth(360));
afterAll(() => region.stop());

async function openOwnCase(account: AccountName) {
  const { id: requestId, question } = await sendRequest(region, await signIn(region, account));
  const app = await stopAfterTest(startPhoneApp(region, account));
  app.openScreen('RequestDetail', { requestId });
  await screen.findByText(question);
  return { app, requestId };
}

test('it closes the top screen', async () => {
  const { app } = await openOwnCase('newcomer');
  pressBackButton();
  expect(app.listOpenScreens()).toEqual(['Tabs']);
});

test('it closes a case that stayed open, with its text, when the tablet was rotated', async () => {
  const { app, requestId } = await openOwnCase('neurologist2');
  setWindowWidth(1280);
  app.openScreen('Tabs', { screen: 'Requests', params: { requestId } });
  await pressButton('Add info');
  await fillField('Information to add', 'No fever.');
  setWindowWidth(360);
  expect(screen.getByDisplayValue('No fever.')).toBeVisible();

  pressBackButton();

  expect(screen.getByText('New request')).toBeVisible();
});

test('it returns to the text that was typed in a second view of the same case', async () => {
  const { app, requestId } = await openOwnCase('internist');
  setWindowWidth(1280);
  app.openScreen('Tabs', { screen: 'Requests', params: { requestId } });
  await pressButton('Add info');
  await screen.findByLabelText('Information to add');
  app.openScreen('RequestDetail', { requestId });
  await fillField('Information to add', 'No fever.');

  pressBackButton();

  expect(app.listOpenScreens()).toEqual(['Tabs']);
  expect(await screen.findByDisplayValue('No fever.')).toBeVisible();
});

test('it closes a dialog and keeps the screen under it', async () => {
  const { app } = await openOwnCase('gp');
  await pressButton('More actions');
  await screen.findByText('More actions');
  pressBackButton();

  expect(screen.queryByText('More actions')).toBeNull();
  expect(app.listOpenScreens()).toEqual(['Tabs', 'RequestDetail']);
});

test('it closes neither the lock nor the screen under it', async () => {
  const { app } = await openOwnCase('dermatologist');
  app.stayInBackground(5);
  pressBackButton();

  expect(screen.getByText('Locked')).toBeVisible();
  expect(app.listOpenScreens()).toEqual(['Tabs', 'RequestDetail']);
});

test('it closes neither an urgent alert nor the screen under it', async () => {
  const { app } = await openOwnCase('neurologist');
  await sendRequest(region, await signIn(region, 'emergency'), { type: 'stroke' });
  await screen.findByText('Take the case');
  pressBackButton();

  expect(app.hardware.playingSound).toBe('urgent');
  expect(app.listOpenScreens()).toEqual(['Tabs', 'RequestDetail']);
});

test('it shrinks a call instead of ending it', async () => {
  const { app } = await openOwnCase('backup');
  await pressButton('Start video');
  await screen.findByLabelText('Shrink the call');
  pressBackButton();

  expect(screen.getByLabelText('Expand the call')).toBeVisible();
  expect(app.listOpenScreens()).toEqual(['Tabs', 'RequestDetail']);
});

test('it asks before discarding a photo that was not confirmed', async () => {
  const { app, requestId } = await openOwnCase('nurse');
  await openAttachmentSource(app, requestId, 'Camera');
  await pressButton('Take photo');
  await screen.findByText('Check the photo');
  pressBackButton();

  expect(screen.getByText('Discard this photo?')).toBeVisible();
  expect(app.listOpenScreens()).toEqual(['Tabs', 'RequestDetail', 'Camera']);
});
