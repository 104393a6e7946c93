import { MAX_UPLOAD_BYTES } from '@tele/contract/media';
import { MediaStore } from '../../server/src/platform/storage/media-store';
import { testMediaStore } from '../media/media-store-suite';
import {
  buildDescriptor,
  createPdf,
  downloadAttachment,
  uploadAttachment,
} from '../support/attachments';
import { registerCleanup } from '../support/cleanup';
import { startRegion } from '../support/region';
import { buildPatient } from '../support/requests';
import { signIn } from '../support/user-client';
import { startSeaweedFs } from './support/seaweedfs';

const stopAfterTest = registerCleanup();
let seaweedFs: Awaited<ReturnType<typeof startSeaweedFs>>;

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
});
afterAll(() => seaweedFs.stop());

describe('the media store on SeaweedFS', () => testMediaStore(() => seaweedFs.storage));

test('a 25 MB PDF goes through SeaweedFS in chunks and comes back whole', async () => {
  const mediaStore = new MediaStore(seaweedFs.storage, {
    currentSecret: 'test',
    previousSecrets: [],
  });
  const nurse = await signIn(await stopAfterTest(startRegion({ mediaStore })), 'nurse');
  const pdf = createPdf(MAX_UPLOAD_BYTES);

  const { id } = await uploadAttachment(
    nurse,
    buildDescriptor(buildPatient(), { kind: 'file' }),
    pdf,
  );

  expect((await downloadAttachment(nurse, id)).equals(pdf)).toBe(true);
});
