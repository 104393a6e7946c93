import type { Dictation } from '../dictation';

export function createPhoneDictation(): Dictation {
  return {};
}
