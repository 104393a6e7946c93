import { MINUTE_MS } from '@tele/contract/common';
import type { FileSharing } from '../file-sharing';

export function createBrowserFileSharing(): FileSharing {
  return {
    openFile(href) {
      clickLink({ href, target: '_blank', rel: 'noreferrer' });
      return Promise.resolve();
    },
    shareTextFile({ fileName, mimeType, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      clickLink({ href, download: fileName });
      setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
      return Promise.resolve();
    },
  };
}

function clickLink(properties: Partial<HTMLAnchorElement>): void {
  Object.assign(document.createElement('a'), properties).click();
}
