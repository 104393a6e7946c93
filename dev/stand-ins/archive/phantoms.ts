import type { ArchiveIdentity } from '@tele/contract/archive';
import { findTissue } from './head-model';
import {
  createUid,
  generateSeries,
  type Attributes,
  type InstanceContent,
  type StoredSeries,
} from './series';

const FIELD_OF_VIEW_MM = 224;
const CT = { size: 512, sliceCount: 300, thicknessMm: 0.5, noiseAmplitude: 14 };
const CT_INTERCEPT = -1024;
const MR = { size: 256, sliceCount: 28, thicknessMm: 5, noiseAmplitude: 40 };

export interface PhantomOptions {
  identity: ArchiveIdentity;
  studyAt: Date;
  /** In the territory of the left middle cerebral artery. */
  hasInfarct: boolean;
}

export function generateHeadCt(options: PhantomOptions): StoredSeries {
  return generateSeries({
    identity: options.identity,
    attributes: {
      ...buildStudyAttributes(options, 'CT'),
      StudyDescription: 'Head CT without contrast',
      SeriesDescription: 'Head 0.5 mm',
    },
    instanceCount: CT.sliceCount,
    buildContent: (index) => ({
      ...renderSlice(
        CT,
        index,
        (x, y, z) => findTissue(x, y, z, options.hasInfarct).hounsfield - CT_INTERCEPT,
      ),
      RescaleIntercept: CT_INTERCEPT,
      WindowCenter: 40,
      WindowWidth: 80,
    }),
  });
}

/** Instances alternate between b = 0 and b = 1000 at each position, as some scanners store them. */
export function generateDiffusionMr(options: PhantomOptions): StoredSeries {
  return generateSeries({
    identity: options.identity,
    attributes: {
      ...buildStudyAttributes(options, 'MR'),
      StudyDescription: 'Brain MRI',
      SeriesDescription: 'Axial diffusion',
    },
    instanceCount: MR.sliceCount * 2,
    buildContent(index) {
      const isWeighted = index % 2 === 1;
      return {
        ...renderSlice(
          MR,
          Math.floor(index / 2),
          (x, y, z) => findTissue(x, y, z, options.hasInfarct).signals[isWeighted ? 1 : 0],
        ),
        SOPClassUID: '1.2.840.10008.5.1.4.1.1.4',
        DiffusionBValue: isWeighted ? 1000 : 0,
        WindowCenter: isWeighted ? 350 : 800,
        WindowWidth: isWeighted ? 700 : 1600,
      };
    },
  });
}

function buildStudyAttributes({ identity, studyAt }: PhantomOptions, modality: string): Attributes {
  const accessionNumber = `${modality}${identity.localId?.replace(/\D/g, '')}`;
  // The Swedish format is YYYY-MM-DD HH:MM:SS in local time.
  const [date, time] = studyAt.toLocaleString('sv').replace(/[-:]/g, '').split(' ');
  return {
    Modality: modality,
    AccessionNumber: accessionNumber,
    StudyInstanceUID: createUid(JSON.stringify(['study', modality, identity])),
    SeriesInstanceUID: createUid(JSON.stringify(['series', modality, identity])),
    SeriesNumber: 1,
    StudyDate: date,
    StudyTime: time,
  };
}

function renderSlice(
  { size, sliceCount, thicknessMm, noiseAmplitude }: typeof CT,
  sliceIndex: number,
  getValue: (x: number, y: number, z: number) => number,
): InstanceContent {
  const spacingMm = Number((FIELD_OF_VIEW_MM / size).toFixed(4));
  const cornerMm = -FIELD_OF_VIEW_MM / 2;
  const z = (sliceIndex - sliceCount / 2) * thicknessMm;
  const pixels = new Uint16Array(size * size);
  let randomState = sliceIndex;
  // The model is slow, so it is evaluated once for each block of 2x2 pixels.
  const blockOffsets = [0, 1, size, size + 1];
  for (let row = 0; row < size; row += 2) {
    for (let column = 0; column < size; column += 2) {
      const value = getValue(cornerMm + column * spacingMm, cornerMm + row * spacingMm, z);
      for (const offset of blockOffsets) {
        // A linear congruential generator, so that a slice is identical at each retrieval.
        randomState = (Math.imul(randomState, 1664525) + 1013904223) | 0;
        const noise = (randomState / 2 ** 31) * noiseAmplitude;
        pixels[row * size + column + offset] = Math.max(0, value + noise);
      }
    }
  }
  return {
    Rows: size,
    Columns: size,
    PixelSpacing: [spacingMm, spacingMm],
    SliceThickness: thicknessMm,
    ImagePositionPatient: [cornerMm, cornerMm, z],
    pixels: blurPixels(blurPixels(pixels, 1), size),
  };
}

/** Averages each pixel with its neighbours at `stride`, like a scanner's soft kernel. */
function blurPixels(pixels: Uint16Array, stride: number): Uint16Array {
  const blurred = pixels.slice();
  for (let index = stride; index < pixels.length - stride; index++) {
    const neighbourSum = (pixels[index - stride] ?? 0) + (pixels[index + stride] ?? 0);
    blurred[index] = (neighbourSum + 2 * (pixels[index] ?? 0) + 2) >> 2;
  }
  return blurred;
}
