declare module 'dcmjs' {
  /** Elements by tag, as in the DICOM JSON model. */
  type Elements = Record<string, { vr: string; Value?: unknown[] }>;
  /** Values by keyword. */
  type NaturalDataset = Record<string, unknown>;

  class DicomDict {
    constructor(meta: Elements);
    meta: Elements;
    dict: Elements;
    write(options?: { allowInvalidVRLength?: boolean; fragmentMultiframe?: boolean }): ArrayBuffer;
  }

  interface Logger {
    disableAll(): void;
    getLogger(name: string): Logger;
  }

  const dcmjs: {
    log: Logger;
    data: {
      DicomDict: typeof DicomDict;
      DicomMessage: {
        readFile(buffer: ArrayBuffer, options?: { allowMissingHeader: boolean }): DicomDict;
      };
      DicomMetaDictionary: {
        denaturalizeDataset(dataset: NaturalDataset): Elements;
        naturalizeDataset(elements: Elements): NaturalDataset;
      };
    };
  };
  export default dcmjs;
}
