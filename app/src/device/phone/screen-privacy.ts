import NativeScreenPrivacy from '@tele/screen-privacy';
import type { ScreenPrivacy } from '../screen-privacy';

export function createPhoneScreenPrivacy(): ScreenPrivacy {
  NativeScreenPrivacy.hideContentInAppSwitcher();
  NativeScreenPrivacy.excludeDataFromBackups();
  return {};
}
