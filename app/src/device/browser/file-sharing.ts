import type { FileSharing } from '../file-sharing';

export function createBrowserFileSharing(): FileSharing {
  return {};
}
