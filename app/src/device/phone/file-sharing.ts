import type { FileSharing } from '../file-sharing';

export function createPhoneFileSharing(): FileSharing {
  return {};
}
