import NativeScreenPrivacy from '@tele/modules/NativeScreenPrivacy';
import type { ScreenPrivacy } from '../screen-privacy';

export function createPhoneScreenPrivacy(): ScreenPrivacy {
  NativeScreenPrivacy.hideContentInAppSwitcher();
  NativeScreenPrivacy.excludeDataFromBackups();
  return {};
}
