import type { Audio } from '../audio';

export function createPhoneAudio(): Audio {
  return {};
}
