import { photoViewSchema } from '@tele/contract/attachments';
import { attachBytes } from './attach-bytes';
import { sampleCases, type CaseName } from './cases';
import { drawLesionPhoto, type Lesion } from './draw-lesion';
import { createSampleWork, type SampleRegion } from './insert-cases';

const LESIONS: [CaseName, Lesion][] = [
  [
    'legUlcer',
    { skin: '#e6bfa5', ringColors: ['#b9766c', '#a8413c', '#c4574a', '#d9c07a'], radiusMm: 20 },
  ],
  [
    'pigmentedLesion',
    { skin: '#d9ab82', ringColors: ['#9a6a44', '#6b4128', '#2c1c18'], radiusMm: 4 },
  ],
];

export async function insertSamplePhotos({ work, ids, requests }: SampleRegion): Promise<void> {
  for (const [caseName, lesion] of LESIONS) {
    const { requester, minutesAgo } = sampleCases[caseName];
    for (const [index, photoView] of photoViewSchema.options.entries()) {
      const requesterWork = createSampleWork(work, ids, requester, minutesAgo - index);
      const bytes = await drawLesionPhoto(lesion, photoView);
      await attachBytes(requesterWork, requests[caseName].id, { bytes, photoView });
    }
  }
}
