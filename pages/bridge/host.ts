import { PAGE_READY_SIGNAL } from '@tele/contract/pages';

declare global {
  interface Window {
    /** Defined by react-native-webview before the page's scripts run. */
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

export interface Host<PageMessage> {
  postMessage(message: PageMessage): void;
}

/**
 * Connects a page to the app that embeds it. The app validates both directions against the page's
 * protocol, so a page imports only the message types and ships without zod.
 */
export function connectToHost<Messages extends { host: unknown; page: unknown }>(
  onMessage: (message: Messages['host']) => void,
): Host<Messages['page']> {
  // Android dispatches the event on the document without bubbling, so listen while capturing.
  window.addEventListener(
    'message',
    (event) => {
      if (isFromHost(event)) onMessage(JSON.parse(event.data) as Messages['host']);
    },
    { capture: true },
  );
  postToHost(PAGE_READY_SIGNAL);
  return { postMessage: (message) => postToHost(JSON.stringify(message)) };
}

function isFromHost(event: MessageEvent): event is MessageEvent<string> {
  if (typeof event.data !== 'string' || event.source === window) return false;
  return window.ReactNativeWebView
    ? event.source === null
    : event.source === window.parent && event.origin === location.origin;
}

function postToHost(data: string): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(data);
  else window.parent.postMessage(data, location.origin);
}
