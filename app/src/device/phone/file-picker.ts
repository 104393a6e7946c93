import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker, FileType } from '../file-picker';

const NATIVE_TYPES: Record<FileType, string[]> = {
  jpeg: [Platform.OS === 'ios' ? 'public.jpeg' : 'image/jpeg'],
  pdf: [types.pdf],
  csv: [types.csv, types.plainText].flat(),
};

export function createPhoneFilePicker(): FilePicker {
  return {
    async pickFiles(options) {
      try {
        const files = await pick({
          // The default mode, `import`, leaves a plain copy in the app's temporary directory.
          mode: 'open',
          type: options.types.flatMap((type) => NATIVE_TYPES[type]),
          allowMultiSelection: options.isMultiple ?? false,
        });
        return files.map(({ name, size, uri }) => ({
          name: name ?? '',
          sizeBytes: size,
          readBytes: async () => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
        }));
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
        throw error;
      }
    },
  };
}
