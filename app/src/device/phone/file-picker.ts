import type { FilePicker } from '../file-picker';

export function createPhoneFilePicker(): FilePicker {
  return {};
}
