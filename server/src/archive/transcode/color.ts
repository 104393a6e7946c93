import type { PixelLayout, StoredValues } from './pixel-layout';

/** YBR_ICT and YBR_RCT need no conversion: the JPEG 2000 decoder has reversed them. */
export function convertToRgb(values: StoredValues, layout: PixelLayout): Uint8Array {
  const pixelCount = layout.rows * layout.columns;
  const [pixelStride, channelStride] = layout.isPlanar ? [1, pixelCount] : [3, 1];
  const scale = 255 / (2 ** layout.bitsStored - 1);
  const pixels = new Uint8ClampedArray(pixelCount * 3);
  for (let pixel = 0; pixel < pixelCount; pixel++) {
    for (let channel = 0; channel < 3; channel++) {
      const value = values[pixel * pixelStride + channel * channelStride] ?? 0;
      pixels[pixel * 3 + channel] = value * scale;
    }
  }
  if (layout.photometric.startsWith('YBR_FULL')) convertYbrInPlace(pixels);
  return new Uint8Array(pixels.buffer);
}

/** The inverse of the equations in DICOM PS3.3 C.7.6.3.1.2. */
function convertYbrInPlace(pixels: Uint8ClampedArray): void {
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const luma = pixels[offset] ?? 0;
    const blueChroma = (pixels[offset + 1] ?? 0) - 128;
    const redChroma = (pixels[offset + 2] ?? 0) - 128;
    pixels[offset] = luma + 1.402 * redChroma;
    pixels[offset + 1] = luma - 0.344136 * blueChroma - 0.714136 * redChroma;
    pixels[offset + 2] = luma + 1.772 * blueChroma;
  }
}
