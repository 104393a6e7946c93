import { SECOND_MS } from '@tele/contract/common';
import type { ScreenPrivacy } from '../screen-privacy';

// A screen reader can produce only `click`, and voice control only `input`.
const INPUT_EVENT_TYPES = ['pointerdown', 'pointermove', 'wheel', 'keydown', 'click', 'input'];
const MIN_REPORT_INTERVAL_MS = SECOND_MS;

export function createBrowserScreenPrivacy(): ScreenPrivacy {
  return { subscribeToUserInput };
}

function subscribeToUserInput(listener: () => void): () => void {
  const subscription = new AbortController();
  const options = { capture: true, passive: true, signal: subscription.signal };
  let lastReportMs = 0;

  function reportInput(): void {
    if (Math.abs(Date.now() - lastReportMs) < MIN_REPORT_INTERVAL_MS) return;
    lastReportMs = Date.now();
    listener();
  }

  function observeDocument(target: Document | null): void {
    for (const type of INPUT_EVENT_TYPES) target?.addEventListener(type, reportInput, options);
  }

  /** Events do not leave an iframe. */
  function observeLoadedFrame({ target }: Event): void {
    if (target instanceof HTMLIFrameElement) observeDocument(target.contentDocument);
  }

  observeDocument(document);
  document.addEventListener('load', observeLoadedFrame, options);
  return () => subscription.abort();
}
