import { MAX_PHOTO_BYTES } from '@tele/contract/attachments';
import { takePhoto } from './take-photo';

/** A 12-megapixel camera whose JPEG has `bytesPerPixel`, and its own width in the first bytes. */
function createCamera(bytesPerPixel: number) {
  async function encodeJpeg({ width, height, quality }) {
    const jpeg = Buffer.alloc(quality > 80 ? width * height * bytesPerPixel : 2);
    jpeg.writeUInt16BE(width);
    return jpeg;
  }
  return { captureImage: async () => ({ width: 4000, height: 3000, encodeJpeg, release() {} }) };
}

function createShutterState() {
  return { patient: { lastName: 'Lebœuf' }, photoView: null, now: new Date() };
}

test('a photo stays with the patient shown at the shutter', async () => {
  const state = createShutterState();

  const taking = takePhoto(createCamera(0.1), state);
  state.patient.lastName = 'Martin';

  expect((await taking).descriptor.sourcePatient.lastName).toBe('Lebœuf');
});

test.each([
  [0.25, 4000],
  [0.5, 3000],
  [1, 2000],
])(
  'at %d bytes a pixel, the photo keeps %i px within 4 MB',
  async (bytesPerPixel, expectedWidth) => {
    const { bytes } = await takePhoto(createCamera(bytesPerPixel), createShutterState());

    expect(bytes.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
    expect(Buffer.from(bytes).readUInt16BE()).toBe(expectedWidth);
  },
);
