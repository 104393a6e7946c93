import type { PhotoView } from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import dcmjs from 'dcmjs';
import sharp from 'sharp';
import { computeSha256 } from '../../platform/crypto';
import { encodePixelData } from './pixel-data';

const { DicomDict, DicomMessage, DicomMetaDictionary } = dcmjs.data;

const VL_PHOTOGRAPHIC_IMAGE_STORAGE = '1.2.840.10008.5.1.4.1.1.77.1.4';
const JPEG_BASELINE = '1.2.840.10008.1.2.4.50';
const PIXEL_DATA_TAG = '7FE00010';

const DESCRIPTION_BY_VIEW: Record<PhotoView, string> = {
  overview: 'Overview',
  midRange: 'Mid-range',
  closeUp: 'Close-up with scale',
};

export interface PhotoFacts {
  id: string;
  capturedAt: Date;
  photoView: PhotoView | null;
}

/** Wraps a normalized JPEG, unchanged, in a VL Photographic Image with the tags of `patient`. */
export async function buildPhotoDicom(
  jpeg: Buffer,
  photo: PhotoFacts,
  patient: Patient,
): Promise<Buffer> {
  const patientTags = buildPatientTags(patient);
  const [date, time] = photo.capturedAt.toISOString().replace(/[-:Z]/g, '').split('T');
  // An archive ignores a second copy of a known instance, so other tags need other UIDs.
  const study = [patient.id, patientTags, date];
  const SOPInstanceUID = deriveUid('instance', study, photo.id);

  const file = new DicomDict(
    DicomMetaDictionary.denaturalizeDataset({
      FileMetaInformationVersion: Uint8Array.of(0, 1).buffer,
      MediaStorageSOPClassUID: VL_PHOTOGRAPHIC_IMAGE_STORAGE,
      MediaStorageSOPInstanceUID: SOPInstanceUID,
      TransferSyntaxUID: JPEG_BASELINE,
      ImplementationClassUID: deriveUid('tele-expertise'),
    }),
  );
  file.dict = DicomMetaDictionary.denaturalizeDataset({
    SpecificCharacterSet: 'ISO_IR 192',
    SOPClassUID: VL_PHOTOGRAPHIC_IMAGE_STORAGE,
    SOPInstanceUID,
    ...patientTags,
    StudyInstanceUID: deriveUid('study', study),
    StudyDate: date,
    StudyTime: '',
    StudyID: date,
    AccessionNumber: '',
    ReferringPhysicianName: '',
    SeriesInstanceUID: deriveUid('series', study, photo.id),
    SeriesNumber: 1,
    SeriesDescription: photo.photoView ? DESCRIPTION_BY_VIEW[photo.photoView] : 'Photo',
    Modality: 'XC',
    Laterality: '',
    Manufacturer: '',
    InstanceNumber: 1,
    ContentDate: date,
    ContentTime: time,
    TimezoneOffsetFromUTC: '+0000',
    PatientOrientation: '',
    AcquisitionContextSequence: [],
    ...(await buildImageTags(jpeg)),
  });
  // A name over 64 characters is written whole: a shortened one would be another identity.
  const header = Buffer.from(file.write({ allowInvalidVRLength: true }));
  return Buffer.concat([header, encodePixelData(jpeg)]);
}

export function extractJpeg(dicom: Buffer): Buffer {
  const { dict } = DicomMessage.readFile(new Uint8Array(dicom).buffer);
  return Buffer.from(dict[PIXEL_DATA_TAG]?.Value?.[0] as ArrayBuffer);
}

function buildPatientTags(patient: Patient): Record<string, string> {
  const nameParts = [patient.lastName, patient.firstName];
  // The replaced characters are DICOM's delimiters.
  return {
    PatientName: nameParts.map((part) => part.replace(/[\^=\\\p{Cc}]/gu, ' ')).join('^'),
    PatientID: patient.localId?.replace(/[\\\p{Cc}]/gu, ' ') ?? patient.id,
    PatientBirthDate: patient.birthDate.replaceAll('-', ''),
    PatientSex: patient.sex === 'U' ? '' : patient.sex,
  };
}

async function buildImageTags(jpeg: Buffer): Promise<Record<string, unknown>> {
  const { width, height, icc } = await sharp(jpeg).metadata();
  return {
    ImageType: ['ORIGINAL', 'PRIMARY'],
    Rows: height,
    Columns: width,
    SamplesPerPixel: 3,
    PhotometricInterpretation: 'YBR_FULL_422',
    PlanarConfiguration: 0,
    BitsAllocated: 8,
    BitsStored: 8,
    HighBit: 7,
    PixelRepresentation: 0,
    LossyImageCompression: '01',
    LossyImageCompressionMethod: 'ISO_10918_1',
    ...(icc && { ICCProfile: new Uint8Array(icc).buffer }),
  };
}

/** A UID under the 2.25 root, which takes any 128-bit number. Equal `parts` give the same UID. */
function deriveUid(...parts: unknown[]): string {
  return `2.25.${BigInt(`0x${computeSha256(JSON.stringify(parts)).slice(0, 32)}`)}`;
}
