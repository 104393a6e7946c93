import type { Dictation } from '../dictation';

export function createBrowserDictation(): Dictation {
  return {};
}
