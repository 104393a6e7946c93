import type { FilePicker, FileType, PickedFile } from '../file-picker';

const ACCEPT_BY_TYPE: Record<FileType, string> = {
  jpeg: 'image/jpeg',
  pdf: 'application/pdf',
  csv: 'text/csv,.csv,.tsv,.txt',
};

export function createBrowserFilePicker(): FilePicker {
  return {
    pickFiles({ types, isMultiple = false }) {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = types.map((type) => ACCEPT_BY_TYPE[type]).join(',');
      input.multiple = isMultiple;
      return new Promise((resolve) => {
        input.onchange = () => resolve(Array.from(input.files ?? [], convertFile));
        input.oncancel = () => resolve([]);
        input.click();
      });
    },
  };
}

function convertFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
