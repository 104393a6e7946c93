import { randomUUID } from 'node:crypto';
import type { KeyImage } from '@tele/contract/viewer';
import { generateSeries, type InstanceContent } from '../../dev/stand-ins/archive/series';
import { buildPatient } from '../support/requests';

export const SLICE_SIDE = 32;

/** A CT in which every pixel of slice `index` is `index` HU, unless `buildContent` overrides it. */
export function generateNumberedSeries(
  instanceCount: number,
  buildContent?: (index: number) => InstanceContent,
) {
  return generateSeries({
    identity: buildPatient({ localId: randomUUID().slice(0, 8) }),
    instanceCount,
    buildContent: (index) => ({
      Rows: SLICE_SIDE,
      Columns: SLICE_SIDE,
      // In this window a value is its own grey.
      WindowWidth: 256,
      WindowCenter: 128,
      pixels: fillSlice(index),
      ...buildContent?.(index),
    }),
  });
}

export function fillSlice(storedValue: number) {
  return new Uint16Array(SLICE_SIDE ** 2).fill(storedValue);
}

export function buildKeyImage(attachmentId: string, overrides: Partial<KeyImage> = {}): KeyImage {
  return {
    id: randomUUID(),
    attachmentId,
    stackIndex: 0,
    frameIndex: 0,
    window: { width: 80, level: 40 },
    measurement: null,
    ...overrides,
  };
}
