const JPEG_2000_SIGNATURE = Buffer.from([0xff, 0x4f, 0xff, 0x51]);
const CODING_STYLE_MARKER = 0xff52;
const COLOR_TRANSFORM_OFFSET = 8;
const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const FILL_BYTE = 0xff;
/** SOF0 to SOF15 without DHT, JPG and DAC, and JPEG-LS's SOF55. */
const START_OF_FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf, 0xf7,
];
const START_OF_SCAN_MARKER = 0xda;
const FRAME_HEADER_BYTES = 10;
const SIZE_SEGMENT_BYTES = 48;

interface CodestreamHeader {
  /** The decoder allocates memory for this many samples. */
  sampleCount: number;
  /** The number of bits in a sample. */
  precision: number;
  /** JPEG 2000 only: the chroma components have fewer samples than the first. */
  isSubsampled?: boolean;
}

/** JPEG and JPEG-LS. */
export function readJpegHeader(codestream: Buffer): CodestreamHeader | undefined {
  const segment = findJpegSegment(codestream, START_OF_FRAME_MARKERS);
  if (!segment) return undefined;
  const rows = segment.readUInt16BE(5);
  const columns = segment.readUInt16BE(7);
  return { sampleCount: rows * columns * segment.readUInt8(9), precision: segment.readUInt8(4) };
}

/** JPEG 2000 and HTJ2K, bare or inside a JP2 box. */
export function readJpeg2000Header(codestream: Buffer): CodestreamHeader | undefined {
  const offset = codestream.indexOf(JPEG_2000_SIGNATURE);
  if (offset < 0 || offset + SIZE_SEGMENT_BYTES > codestream.length) return undefined;
  const segment = codestream.subarray(offset);
  const columns = segment.readUInt32BE(8) - segment.readUInt32BE(16);
  const rows = segment.readUInt32BE(12) - segment.readUInt32BE(20);
  const componentCount = segment.readUInt16BE(40);
  return {
    sampleCount: rows * columns * componentCount,
    precision: (segment.readUInt8(42) & 0x7f) + 1,
    isSubsampled: componentCount > 1 && segment.readUInt8(46) * segment.readUInt8(47) > 1,
  };
}

/** Whether a JPEG 2000 decoder will apply an inverse multiple component transformation. */
export function hasColorTransform(codestream: Buffer): boolean {
  let offset = codestream.indexOf(JPEG_2000_SIGNATURE) + 2;
  while (offset + COLOR_TRANSFORM_OFFSET < codestream.length) {
    if (codestream.readUInt16BE(offset) === CODING_STYLE_MARKER) {
      return codestream[offset + COLOR_TRANSFORM_OFFSET] !== 0;
    }
    offset += 2 + codestream.readUInt16BE(offset + 2);
  }
  return false;
}

/** JPEG and JPEG-LS. */
export function hasOneComponentPerScan(codestream: Buffer): boolean {
  return findJpegSegment(codestream, [START_OF_SCAN_MARKER])?.readUInt8(4) === 1;
}

/** Returns the codestream from the first of `markers` on. */
function findJpegSegment(codestream: Buffer, markers: number[]): Buffer | undefined {
  let offset = codestream.indexOf(START_OF_IMAGE) + START_OF_IMAGE.length;
  while (offset + FRAME_HEADER_BYTES <= codestream.length) {
    const marker = codestream.readUInt8(offset + 1);
    if (codestream[offset] !== FILL_BYTE || !hasSegment(marker)) offset += 1;
    else if (markers.includes(marker)) return codestream.subarray(offset);
    else offset += 2 + codestream.readUInt16BE(offset + 2);
  }
  return undefined;
}

/** Padding, a stuffed zero, TEM, RSTn, SOI and EOI have no length field. */
function hasSegment(marker: number): boolean {
  return marker > 0x01 && marker !== FILL_BYTE && (marker < 0xd0 || marker > 0xd9);
}
