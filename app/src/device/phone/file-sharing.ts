import { Linking, Share } from 'react-native';
import type { FileSharing } from '../file-sharing';

export function createPhoneFileSharing(): FileSharing {
  return {
    async openFile(absoluteUrl) {
      await Linking.openURL(absoluteUrl);
    },
    async shareTextFile({ fileName, text }) {
      await Share.share({ title: fileName, message: text }, { subject: fileName });
    },
  };
}
