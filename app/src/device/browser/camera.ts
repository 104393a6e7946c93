import type { Camera } from '../camera';

export function createBrowserCamera(): Camera {
  return {};
}
