import type { FilePicker } from '../file-picker';

export function createBrowserFilePicker(): FilePicker {
  return {};
}
