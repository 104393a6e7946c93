import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@tele/contract/common';
import { createElement } from 'react';
import { App } from '../../../app/src/shell/App';
import { TabNavigator } from '../../../app/src/shell/TabNavigator';
import { getSampleEmail, SAMPLE_PASSWORD, type AccountName } from '../../../dev/sample/directory';
import { findSignInCode } from '../../../dev/stand-ins/inbox';
import type { TestRegion } from '../../support/region';
import { reportSafeArea, setAppState } from './operating-system';
import { createTestDevice } from './test-device';

export const PIN = '482915';

export type PhoneApp = Awaited<ReturnType<typeof startPhoneApp>>;

configure({ asyncUtilTimeout: 20_000 });

export async function pressButton(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Renders the whole app, signs in through its screens and chooses `PIN`. One runs at a time. */
export async function startPhoneApp(
  region: TestRegion,
  account: AccountName,
  { hasBiometrics = false } = {},
) {
  const { device, hardware } = createTestDevice(region.url);
  const stopped = new Promise<void>((onStopped) =>
    render(createElement(App, { device, onStopped })),
  );
  reportSafeArea();
  await signInOnScreen(region, account);
  await choosePin(hasBiometrics);
  return {
    hardware,
    async stop() {
      screen.unmount();
      await stopped;
    },
    /** Leaves only the tabs under the new screen. */
    openScreen(name: string, params?: object) {
      act(() => getNavigation().popTo('Tabs'));
      act(() => getNavigation().navigate(name, params));
    },
    listOpenScreens(): string[] {
      return getNavigation()
        .getState()
        .routes.map(({ name }) => name);
    },
    stayInBackground(minutes: number) {
      setAppState('background');
      act(() => device.clock.advanceBy(minutes * MINUTE_MS));
      setAppState('active');
    },
  };
}

/** These screens take their patient from the Add info that is being written. */
export async function openAttachmentSource(
  app: PhoneApp,
  requestId: string,
  source: 'Camera' | 'Archive import',
) {
  app.openScreen('RequestDetail', { requestId });
  await pressButton('Add info');
  await pressButton(source);
  await waitFor(() => expect(app.listOpenScreens().at(-1)).not.toBe('RequestDetail'));
}

function getNavigation() {
  return screen.UNSAFE_getByType(TabNavigator).props.navigation;
}

async function signInOnScreen(region: TestRegion, account: AccountName) {
  await fillField('Identifier', account);
  await fillField('Password', SAMPLE_PASSWORD);
  await pressButton('Continue');
  await screen.findByText('Enter your code');
  await fillField('Six-digit code', findSignInCode(region.inbox.messages, getSampleEmail(account)));
  await pressButton('Sign in');
}

async function choosePin(hasBiometrics: boolean) {
  await fillField('Six-digit PIN', PIN);
  await fillField('Repeat the PIN', PIN);
  if (hasBiometrics) fireEvent.press(await screen.findByRole('switch'));
  await pressButton('Continue');
  await screen.findByText('Profile');
}
