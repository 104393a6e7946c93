import type { Camera } from '../camera';

export function createPhoneCamera(): Camera {
  return {};
}
