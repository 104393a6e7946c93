import { flushSync } from 'react-dom';
import { createRoot, type Root } from 'react-dom/client';
import type { Device } from '../src/device/device';
import { SetPasswordScreen } from '../src/features/accounts/password/SetPasswordScreen';
import { App } from '../src/shell/App';
import { AppProviders } from '../src/shell/AppProviders';
import { createApiClient } from '../src/sync/api-client';
import { InactiveTabScreen } from './InactiveTabScreen';
import { claimActiveTab } from './active-tab';
import { listenToKeyboard } from './keyboard';
import './page.css';

function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}

function createPageRoot(): Root {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root"');
  return createRoot(container);
}

/** Opens no session, so a link from a mail does not displace the tab in which the app runs. */
export function mountPasswordLinkPage(device: Device): void {
  window.addEventListener('hashchange', () => location.reload());
  createPageRoot().render(
    <AppProviders device={device} onLanguageChange={setDocumentLanguage}>
      <SetPasswordScreen
        api={createApiClient(device.network.serverUrl)}
        token={location.hash.slice(1)}
        onExit={() => location.replace('/')}
      />
    </AppProviders>,
  );
}

export function mountApp(device: Device, namespace: string): void {
  const root = createPageRoot();
  let onStopped = (): void => {};
  listenToKeyboard();

  function renderInactiveTab(onActivate: () => void): void {
    root.render(
      <AppProviders device={device} onLanguageChange={setDocumentLanguage}>
        <InactiveTabScreen onActivate={onActivate} />
      </AppProviders>,
    );
  }

  claimActiveTab(namespace, {
    onInactive: renderInactiveTab,
    startApp() {
      root.render(
        <App
          device={device}
          onLanguageChange={setDocumentLanguage}
          onStopped={() => onStopped()}
        />,
      );
    },
    stopApp: () =>
      new Promise((resolve) => {
        onStopped = resolve;
        flushSync(() => root.render(null));
      }),
  });
}
