export type FileType = 'jpeg' | 'pdf' | 'csv';

export interface PickedFile {
  name: string;
  /** Check it before reading. Null when the platform does not report it. */
  sizeBytes: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to no file when the user cancels. `types` is a hint: check the bytes. */
  pickFiles(options: { types: FileType[]; isMultiple?: boolean }): Promise<PickedFile[]>;
}
