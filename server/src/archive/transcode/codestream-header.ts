const JPEG_2000_SIGNATURE = Buffer.from([0xff, 0x4f, 0xff, 0x51]);
const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const FILL_BYTE = 0xff;
/** SOF0 to SOF15 without DHT, JPG and DAC, and JPEG-LS's SOF55. */
const START_OF_FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf, 0xf7,
];
const FRAME_HEADER_BYTES = 10;
const SIZE_SEGMENT_BYTES = 42;

// Each function returns the number of samples that a codestream declares, for which its decoder
// allocates memory, or undefined when it has no header.

/** JPEG and JPEG-LS. */
export function readJpegSampleCount(codestream: Buffer): number | undefined {
  let offset = codestream.indexOf(START_OF_IMAGE) + START_OF_IMAGE.length;
  while (offset + FRAME_HEADER_BYTES <= codestream.length) {
    const marker = codestream.readUInt8(offset + 1);
    if (codestream[offset] !== FILL_BYTE || !hasSegment(marker)) {
      offset += 1;
    } else if (START_OF_FRAME_MARKERS.includes(marker)) {
      const rows = codestream.readUInt16BE(offset + 5);
      const columns = codestream.readUInt16BE(offset + 7);
      return rows * columns * codestream.readUInt8(offset + 9);
    } else {
      offset += 2 + codestream.readUInt16BE(offset + 2);
    }
  }
  return undefined;
}

/** JPEG 2000 and HTJ2K, bare or inside a JP2 box. */
export function readJpeg2000SampleCount(codestream: Buffer): number | undefined {
  const offset = codestream.indexOf(JPEG_2000_SIGNATURE);
  if (offset < 0 || offset + SIZE_SEGMENT_BYTES > codestream.length) return undefined;
  const columns = codestream.readUInt32BE(offset + 8) - codestream.readUInt32BE(offset + 16);
  const rows = codestream.readUInt32BE(offset + 12) - codestream.readUInt32BE(offset + 20);
  return rows * columns * codestream.readUInt16BE(offset + 40);
}

/** Padding, a stuffed zero, TEM, RSTn, SOI and EOI have no length field. */
function hasSegment(marker: number): boolean {
  return marker > 0x01 && marker !== FILL_BYTE && (marker < 0xd0 || marker > 0xd9);
}
