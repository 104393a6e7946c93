import {
  encodePhotoWithinLimit,
  THUMBNAIL_ENCODING,
  type JpegEncoding,
  type PhotoView,
} from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import { v4 as generateUuid } from 'uuid';
import type { CameraControls, CapturedImage } from '../../../device/camera';
import { createJpegUri } from '../jpeg-uri';
import type { NewAttachment } from '../save-attachment';

const REVIEW_ENCODING: JpegEncoding = { maxLongSidePx: 2000, quality: 80 };

export interface TakenPhoto extends NewAttachment {
  reviewUri: string;
}

/** The photo keeps `patient` as it is at this call, whatever changes during the capture. */
export async function takePhoto(
  camera: Pick<CameraControls, 'captureImage'>,
  { patient, photoView, now }: { patient: Patient; photoView: PhotoView | null; now: Date },
): Promise<TakenPhoto> {
  const descriptor: NewAttachment['descriptor'] = {
    id: generateUuid(),
    kind: 'photo',
    sourcePatient: { ...patient },
    capturedAt: now.toISOString(),
    photoView,
    fileName: null,
  };
  const image = await camera.captureImage();
  try {
    return {
      descriptor,
      bytes: await encodePhotoWithinLimit((encoding) => encodeImage(image, encoding)),
      reviewUri: createJpegUri(await encodeImage(image, REVIEW_ENCODING)),
      thumbnailUri: createJpegUri(await encodeImage(image, THUMBNAIL_ENCODING)),
    };
  } finally {
    image.release();
  }
}

function encodeImage(image: CapturedImage, encoding: JpegEncoding): Promise<Uint8Array> {
  const scale = Math.min(encoding.maxLongSidePx / Math.max(image.width, image.height), 1);
  return image.encodeJpeg({
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
    quality: encoding.quality,
  });
}
