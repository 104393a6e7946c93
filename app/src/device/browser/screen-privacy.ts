import type { ScreenPrivacy } from '../screen-privacy';

export function createBrowserScreenPrivacy(): ScreenPrivacy {
  return {};
}
