import { createHash, randomUUID } from 'node:crypto';
import type { ArchiveIdentity } from '@tele/contract/archive';
import dcmjs from 'dcmjs';
import type { Dataset } from '../../../server/src/archive/dicom/dataset';

const { DicomDict, DicomMetaDictionary } = dcmjs.data;

export const EXPLICIT_LITTLE_ENDIAN = '1.2.840.10008.1.2.1';

/** Values by DICOM keyword. */
export type Attributes = Record<string, unknown>;

export interface StoredInstance {
  /** What QIDO-RS returns for the instance. */
  summary: Dataset;
  loadFile(): Uint8Array<ArrayBuffer> | Promise<Uint8Array<ArrayBuffer>>;
}

export interface StoredSeries {
  studyUid: string;
  seriesUid: string;
  /** What QIDO-RS returns for the series and its study. */
  summary: Dataset;
  instances: StoredInstance[];
}

/** Overrides `DEFAULT_CONTENT`. An undefined value removes the attribute. */
export type InstanceContent = Attributes & { pixels?: Uint8Array | Uint16Array | Int16Array };

/** An axial CT slice of 2x2 pixels. */
const DEFAULT_CONTENT: InstanceContent = {
  SOPClassUID: '1.2.840.10008.5.1.4.1.1.2',
  Modality: 'CT',
  ImageOrientationPatient: [1, 0, 0, 0, 1, 0],
  Rows: 2,
  Columns: 2,
  SamplesPerPixel: 1,
  PhotometricInterpretation: 'MONOCHROME2',
  BitsAllocated: 16,
  BitsStored: 16,
  HighBit: 15,
  PixelRepresentation: 0,
  RescaleIntercept: 0,
  RescaleSlope: 1,
  pixels: new Uint16Array(4),
};

/** The same `seed` gives the same UID after a restart. */
export function createUid(seed: string = randomUUID()): string {
  return `2.25.${BigInt(`0x${createHash('sha256').update(seed).digest('hex').slice(0, 32)}`)}`;
}

export function buildIdentityAttributes(identity: ArchiveIdentity): Attributes {
  return {
    SpecificCharacterSet: 'ISO_IR 192',
    PatientName: `${identity.lastName.toUpperCase()}^${identity.firstName}`,
    PatientID: identity.localId ?? '',
    PatientBirthDate: identity.birthDate.replaceAll('-', ''),
    PatientSex: identity.sex === 'U' ? '' : identity.sex,
  };
}

export function writeInstance(content: InstanceContent): Uint8Array<ArrayBuffer> {
  const { pixels, ...attributes }: InstanceContent = {
    SOPInstanceUID: createUid(),
    ...DEFAULT_CONTENT,
    ...content,
  };
  const file = new DicomDict(
    DicomMetaDictionary.denaturalizeDataset({
      MediaStorageSOPClassUID: attributes.SOPClassUID,
      MediaStorageSOPInstanceUID: attributes.SOPInstanceUID,
      TransferSyntaxUID: EXPLICIT_LITTLE_ENDIAN,
    }),
  );
  file.dict = DicomMetaDictionary.denaturalizeDataset(attributes);
  if (pixels) file.dict['7FE00010'] = { vr: 'OW', Value: [pixels.slice().buffer] };
  return new Uint8Array(file.write());
}

/** `buildContent` runs each time an instance is retrieved, so a series takes no memory. */
export function generateSeries(options: {
  identity: ArchiveIdentity;
  /** Those of the study and the series, which QIDO-RS returns too. */
  attributes?: Attributes;
  instanceCount: number;
  buildContent?: (index: number) => InstanceContent;
}): StoredSeries {
  const attributes = {
    StudyInstanceUID: createUid(),
    SeriesInstanceUID: createUid(),
    Modality: 'CT',
    SeriesDescription: 'Generated series',
    ...buildIdentityAttributes(options.identity),
    ...options.attributes,
  };
  return {
    studyUid: attributes.StudyInstanceUID,
    seriesUid: attributes.SeriesInstanceUID,
    summary: DicomMetaDictionary.denaturalizeDataset(attributes),
    instances: Array.from({ length: options.instanceCount }, (_instance, index) => {
      const identifiers = {
        SOPInstanceUID: `${attributes.SeriesInstanceUID}.${index + 1}`,
        InstanceNumber: index + 1,
      };
      return {
        summary: DicomMetaDictionary.denaturalizeDataset(identifiers),
        loadFile: () =>
          writeInstance({
            ...attributes,
            ...identifiers,
            ImagePositionPatient: [0, 0, index],
            ...options.buildContent?.(index),
          }),
      };
    }),
  };
}
