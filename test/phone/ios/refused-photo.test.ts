import { screen } from '@testing-library/react-native';
import { registerCleanup } from '../../support/cleanup';
import { startRegion, type TestRegion } from '../../support/region';
import { sendRequest } from '../../support/requests';
import { signIn } from '../../support/user-client';
import { registerOperatingSystem } from '../support/operating-system';
import { openAttachmentSource, pressButton, startPhoneApp } from '../support/phone-app';

const stopAfterTest = registerCleanup();
let region: TestRegion;

registerOperatingSystem();
beforeAll(async () => {
  region = await startRegion();
});
afterAll(() => region.stop());

test('a sent photo that the server refused can be replaced from its case', async () => {
  const { id: requestId } = await sendRequest(region, await signIn(region, 'nurse'));
  const app = await stopAfterTest(startPhoneApp(region, 'nurse'));
  await openAttachmentSource(app, requestId, 'Camera');
  // The test device's camera produces a JPEG with no pixels.
  await pressButton('Take photo');
  await pressButton('Yes, use photo');
  await screen.findByText('1 of 20 saved');
  await pressButton('Done');
  await screen.findByLabelText('Remove');
  await pressButton('Send');

  await pressButton('Replace');
  await pressButton('Add another');

  expect(await screen.findByLabelText('Camera')).toBeVisible();
  expect(screen.queryByText('Refused')).toBeNull();
});
