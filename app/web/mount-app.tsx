import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import type { Device } from '../src/device/device';
import { App } from '../src/shell/App';
import { AppProviders } from '../src/shell/AppProviders';
import { InactiveTabScreen } from './InactiveTabScreen';
import { claimActiveTab } from './active-tab';
import './page.css';

function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function mountApp(device: Device, namespace: string): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root"');
  const root = createRoot(container);
  let onStopped = (): void => {};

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
