import type { Audio } from '../audio';

export function createBrowserAudio(): Audio {
  return {};
}
