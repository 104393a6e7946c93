import type { ScreenPrivacy } from '../screen-privacy';

export function createPhoneScreenPrivacy(): ScreenPrivacy {
  return {};
}
