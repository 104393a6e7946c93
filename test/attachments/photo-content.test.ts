import { MAX_PHOTO_BYTES } from '@tele/contract/attachments';
import sharp from 'sharp';
import {
  buildDescriptor,
  createJpeg,
  createPdf,
  downloadAttachment,
  readDicomTags,
  uploadAttachment,
} from '../support/attachments';
import { startRegion, type TestRegion } from '../support/region';
import { buildPatient } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';

let region: TestRegion;
let nurse: UserClient;

beforeAll(async () => {
  region = await startRegion();
  nurse = await signIn(region, 'nurse');
});
afterAll(() => region.stop());

async function uploadPhoto(jpeg: Buffer) {
  return (await uploadAttachment(nurse, buildDescriptor(buildPatient()), jpeg)).id;
}

function createImage(width: number, height: number, background: string) {
  return sharp({ create: { width, height, background, channels: 3 } });
}

/** The colour near the top left corner, in sRGB. */
async function readCornerColor(jpeg: Buffer) {
  return [
    ...(await sharp(jpeg).extract({ left: 4, top: 4, width: 1, height: 1 }).raw().toBuffer()),
  ];
}

function expectColor(actual: number[], expected: number[]) {
  expect(actual).toEqual(expected.map((channel) => expect.closeTo(channel, -1)));
}

// Where the EXIF standard puts the upright image's top left corner in the stored pixels.
test.each([
  [1, 'northwest', 96, 64],
  [2, 'northeast', 96, 64],
  [3, 'southeast', 96, 64],
  [4, 'southwest', 96, 64],
  [5, 'northwest', 64, 96],
  [6, 'southwest', 64, 96],
  [7, 'southeast', 64, 96],
  [8, 'northeast', 64, 96],
])(
  'EXIF orientation %i is stored upright and unmirrored',
  async (orientation, gravity, width, height) => {
    const marker = await createImage(16, 16, 'white').png().toBuffer();
    const source = createImage(width, height, 'black').composite([{ input: marker, gravity }]);

    const photoId = await uploadPhoto(await source.withMetadata({ orientation }).jpeg().toBuffer());

    expectColor(await readCornerColor(await downloadAttachment(nurse, photoId)), [255, 255, 255]);
    expect(await readDicomTags(nurse, photoId)).toMatchObject({ Columns: 96, Rows: 64 });
  },
);

test('no stored byte holds the GPS tags of a JPEG', async () => {
  const IFD3 = { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 29/1', GPSMapDatum: 'CANARY-DATUM' };
  const source = await createImage(64, 48, 'pink').withExif({ IFD3 }).jpeg().toBuffer();
  expect(source.includes('CANARY-DATUM')).toBe(true);

  await uploadPhoto(source);
  await region.server.jobs.runDueJobs();

  for await (const key of region.standIns.storage.bucket.listKeys('')) {
    const decrypted = await region.services.mediaStore.readObject(key);
    expect(decrypted.toString('latin1')).not.toMatch(/CANARY-DATUM|Exif/);
  }
});

test.each(['content', 'thumbnail'] as const)(
  'the %s of a Display P3 photo keeps its colours',
  async (rendition) => {
    const source = await createImage(64, 48, 'rgb(200, 40, 40)')
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();

    const stored = await downloadAttachment(nurse, await uploadPhoto(source), rendition);

    expectColor(await readCornerColor(stored), [200, 40, 40]);
  },
);

test.each(['b-w', 'cmyk'])(
  'a progressive %s JPEG becomes the baseline colour one that the tags declare',
  async (space) => {
    const source = createImage(64, 48, 'grey').toColourspace(space).jpeg({ progressive: true });

    const stored = await downloadAttachment(nurse, await uploadPhoto(await source.toBuffer()));

    expect(await sharp(stored).metadata()).toMatchObject({ channels: 3, isProgressive: false });
  },
);

test('a JPEG over 4 MB is brought under it and keeps at least 2,000 px', async () => {
  const source = await createJpeg(2800, 2100, 95);
  expect(source.length).toBeGreaterThan(MAX_PHOTO_BYTES);

  const stored = await downloadAttachment(nurse, await uploadPhoto(source));

  expect(stored.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  expect((await sharp(stored).metadata()).width).toBeGreaterThanOrEqual(2000);
});

test('a truncated JPEG is refused', async () => {
  const source = (await createJpeg(200, 200)).subarray(0, 5000);

  await expect(uploadPhoto(source)).rejects.toMatchObject({ code: 'invalidPhoto' });
});

test('a JPEG that declares too many pixels is refused', async () => {
  const source = await createJpeg();
  const frameHeaderOffset = source.indexOf(Buffer.of(0xff, 0xc0));
  source.writeUInt16BE(30_000, frameHeaderOffset + 5);
  source.writeUInt16BE(30_000, frameHeaderOffset + 7);

  await expect(uploadPhoto(source)).rejects.toMatchObject({ code: 'tooLarge' });
});

test.each(['photo', 'file', 'archiveSeries'] as const)(
  'an SVG is refused as kind %s',
  async (kind) => {
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    const uploading = uploadAttachment(nurse, buildDescriptor(buildPatient(), { kind }), svg);

    await expect(uploading).rejects.toMatchObject({ code: 'unsupportedFile' });
  },
);

test('a PDF is stored unchanged', async () => {
  const pdf = createPdf();

  const { id } = await uploadAttachment(
    nurse,
    buildDescriptor(buildPatient(), { kind: 'file' }),
    pdf,
  );

  expect((await downloadAttachment(nurse, id)).equals(pdf)).toBe(true);
});
