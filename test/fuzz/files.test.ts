import { ApiError } from '@tele/contract/api';
import sharp from 'sharp';
import { readStaffList } from '../../server/src/admin/staff-import/read-staff-list';
import { transcodeInstance } from '../../server/src/archive/transcode/transcode-instance';
import { normalizePhoto } from '../../server/src/attachments/photos/normalize-photo';
import { buildPhotoDicom } from '../../server/src/attachments/photos/photo-dicom';
import { compressInstance } from '../archive/compress-instance';
import { buildPatient } from '../support/requests';
import { RUN_COUNT, sampleCorruptions } from './fuzzing';

const DICOM_PREAMBLE_BYTES = 128;
const JPEG_SIGNATURE_BYTES = 3;

function expectRefusal(error: unknown) {
  expect(error).toBeInstanceOf(ApiError);
}

test.each([
  ['ImplicitVRLittleEndian', 5],
  ['ExplicitVRLittleEndian', 5],
  ['RleLossless', 2],
  ['JpegLosslessProcess14V1', 1],
  ['JpegLsLossless', 1],
  ['Jpeg2000Lossless', 1],
  ['HtJpeg2000Lossless', 1],
])('a corrupted %s file gives either frames or a refusal', async (syntaxName, runFactor) => {
  const pixels = Uint16Array.from({ length: 32 * 32 }, (_value, index) => index);
  const image = syntaxName.includes('Jpeg') ? { Rows: 32, Columns: 32, pixels } : {};
  const identifiers = { PatientName: 'A^B', SOPInstanceUID: '2.25.1' };
  const file = await compressInstance({ ...identifiers, ...image }, syntaxName);

  for (const corruptedFile of sampleCorruptions(
    file,
    DICOM_PREAMBLE_BYTES,
    RUN_COUNT * runFactor,
  )) {
    const { frames, refusal } = await transcodeInstance(corruptedFile);

    expect(frames.length > 0).toBe(refusal === undefined);
  }
});

test.each([false, true])(
  'a corrupted JPEG (progressive: %s) is stored or refused',
  async (progressive) => {
    const file = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'pink' } })
      .withMetadata({ orientation: 6 })
      .jpeg({ progressive })
      .toBuffer();
    const facts = { id: 'photo', capturedAt: new Date(), photoView: null };

    for (const corruptedFile of sampleCorruptions(file, JPEG_SIGNATURE_BYTES, RUN_COUNT)) {
      await normalizePhoto(corruptedFile)
        .then(({ jpeg }) => buildPhotoDicom(jpeg, facts, buildPatient()))
        .catch(expectRefusal);
    }
  },
);

test.each(['utf8', 'utf16le'] as const)(
  'a corrupted %s staff list is read or refused',
  (encoding) => {
    const row = '"Lebœuf; Hélène";h@region.example;médecin;CHU\r\n';
    const file = Buffer.from(
      `\ufeffNom;Courriel;Profession;Établissement\r\n${row.repeat(4)}`,
      encoding,
    );

    for (const corruptedFile of sampleCorruptions(file, 0, RUN_COUNT * 5)) {
      try {
        expect(readStaffList(corruptedFile).rows).not.toHaveLength(0);
      } catch (error) {
        expectRefusal(error);
      }
    }
  },
);
