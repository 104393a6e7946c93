import { archiveLinkSchema } from './link';

test.each([
  ['https://pacs.hospital.example/dicom-web', true],
  ['http://127.0.0.1:8042/dicom-web', true],
  ['http://pacs.hospital.example/dicom-web', false],
  ['http://127.0.0.1.hospital.example', false],
])('the archive address %s is accepted: %s', (url, isAccepted) => {
  expect(archiveLinkSchema.shape.url.safeParse(url).success).toBe(isAccepted);
});
