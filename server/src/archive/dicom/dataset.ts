/** Attributes by tag in the DICOM JSON model, which QIDO-RS and the file parser both produce. */
export type Dataset = Record<string, { Value?: unknown[] | null } | undefined>;

const TAGS = {
  TransferSyntaxUID: '00020010',
  ImageType: '00080008',
  SOPInstanceUID: '00080018',
  StudyDate: '00080020',
  StudyTime: '00080030',
  AccessionNumber: '00080050',
  Modality: '00080060',
  ModalitiesInStudy: '00080061',
  StudyDescription: '00081030',
  SeriesDescription: '0008103E',
  FrameType: '00089007',
  PatientName: '00100010',
  PatientID: '00100020',
  PatientBirthDate: '00100030',
  PatientSex: '00100040',
  SliceThickness: '00180050',
  EchoTime: '00180081',
  ImagerPixelSpacing: '00181164',
  EffectiveEchoTime: '00189082',
  DiffusionBValue: '00189087',
  SiemensBlockCreator: '00190010',
  SiemensBValue: '0019100C',
  StudyInstanceUID: '0020000D',
  SeriesInstanceUID: '0020000E',
  SeriesNumber: '00200011',
  AcquisitionNumber: '00200012',
  InstanceNumber: '00200013',
  ImagePositionPatient: '00200032',
  ImageOrientationPatient: '00200037',
  TemporalPositionIdentifier: '00200100',
  NumberOfSeriesRelatedInstances: '00201209',
  TemporalPositionIndex: '00209128',
  SamplesPerPixel: '00280002',
  PhotometricInterpretation: '00280004',
  PlanarConfiguration: '00280006',
  NumberOfFrames: '00280008',
  Rows: '00280010',
  Columns: '00280011',
  PixelSpacing: '00280030',
  PixelAspectRatio: '00280034',
  BitsAllocated: '00280100',
  BitsStored: '00280101',
  HighBit: '00280102',
  PixelRepresentation: '00280103',
  PixelPaddingValue: '00280120',
  PixelPaddingRangeLimit: '00280121',
  WindowCenter: '00281050',
  WindowWidth: '00281051',
  RescaleIntercept: '00281052',
  RescaleSlope: '00281053',
  RescaleType: '00281054',
  VOILUTFunction: '00281056',
  RedPaletteColorLookupTableDescriptor: '00281101',
  RedPaletteColorLookupTableData: '00281201',
  GreenPaletteColorLookupTableData: '00281202',
  BluePaletteColorLookupTableData: '00281203',
  SegmentedRedPaletteColorLookupTableData: '00281221',
  SegmentedGreenPaletteColorLookupTableData: '00281222',
  SegmentedBluePaletteColorLookupTableData: '00281223',
  LossyImageCompression: '00282110',
  ModalityLUTSequence: '00283000',
  LUTDescriptor: '00283002',
  LUTData: '00283006',
  VOILUTSequence: '00283010',
  GeBlockCreator: '00430010',
  GeBValue: '00431039',
  PresentationLUTShape: '20500020',
  SharedFunctionalGroupsSequence: '52009229',
  PerFrameFunctionalGroupsSequence: '52009230',
  FloatPixelData: '7FE00008',
  DoubleFloatPixelData: '7FE00009',
  PixelData: '7FE00010',
};
export type Keyword = keyof typeof TAGS;

export function getTag(keyword: Keyword): string {
  return TAGS[keyword];
}

export function readValues(dataset: Dataset, keyword: Keyword): unknown[] {
  return dataset[TAGS[keyword]]?.Value ?? [];
}

/** Joins multiple values with a space. NUL is padding, which PostgreSQL cannot store. */
export function readText(dataset: Dataset, keyword: Keyword): string {
  return readValues(dataset, keyword).map(convertToText).join(' ').replaceAll('\0', '').trim();
}

/** Skips values that are empty or not finite numbers. */
export function readNumbers(dataset: Dataset, keyword: Keyword): number[] {
  return readValues(dataset, keyword)
    .map((value) => parseFloat(convertToText(value)))
    .filter(Number.isFinite);
}

export function readNumber(dataset: Dataset, keyword: Keyword): number | undefined {
  return readNumbers(dataset, keyword)[0];
}

/** For an attribute whose VR is US or SS, which an implicit VR file does not tell apart. */
export function castWord(word: number, isSigned: boolean): number {
  return isSigned ? (word << 16) >> 16 : word & 0xffff;
}

export function readBuffers(dataset: Dataset, keyword: Keyword): Buffer[] {
  return readValues(dataset, keyword)
    .filter((value) => value instanceof ArrayBuffer)
    .map((value) => Buffer.from(value));
}

export function readFrameCount(dataset: Dataset): number {
  return Math.max(1, Math.trunc(readNumber(dataset, 'NumberOfFrames') ?? 1));
}

/** Overlays the functional groups of an enhanced multi-frame image on its top-level attributes. */
export function flattenFrameAttributes(dataset: Dataset, frameIndex: number): Dataset {
  const groups = [
    readValues(dataset, 'SharedFunctionalGroupsSequence')[0],
    readValues(dataset, 'PerFrameFunctionalGroupsSequence')[frameIndex],
  ] as (Dataset | undefined)[];
  const macros = groups
    .flatMap((group) => Object.entries(group ?? {}))
    .filter(([tag]) => !isPrivateTag(tag))
    .map(([, macro]) => macro?.Value?.[0]);
  return Object.assign({}, dataset, ...macros) as Dataset;
}

/** Private groups repeat standard attributes with other values, such as Philips's rescale. */
function isPrivateTag(tag: string): boolean {
  return parseInt(tag.slice(0, 4), 16) % 2 === 1;
}

/** A private attribute of an implicit VR file is parsed as bytes. */
function convertToText(value: unknown): string {
  if (value instanceof ArrayBuffer) return Buffer.from(value).toString('latin1');
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}
