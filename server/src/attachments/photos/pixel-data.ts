// The encapsulated format of DICOM PS3.5, section A.4, in Explicit VR Little Endian.

/** The tag (7FE0,0010), the VR `OB` and an undefined length. */
const ELEMENT_HEADER = Buffer.from('e07f1000' + '4f420000' + 'ffffffff', 'hex');
const ITEM_TAG = Buffer.from('feff00e0', 'hex');
const SEQUENCE_DELIMITER = Buffer.from('feffdde0' + '00000000', 'hex');
const SINGLE_FRAME_OFFSET_TABLE = Buffer.alloc(4);

/**
 * Encodes the Pixel Data element of one compressed `frame`. dcmjs would copy the frame in pieces of
 * 256 bytes, which blocks the event loop for 10 ms for each megabyte.
 */
export function encodePixelData(frame: Buffer): Buffer {
  return Buffer.concat([
    ELEMENT_HEADER,
    ...encodeItem(SINGLE_FRAME_OFFSET_TABLE),
    ...encodeItem(frame),
    SEQUENCE_DELIMITER,
  ]);
}

function encodeItem(value: Buffer): Buffer[] {
  const padding = Buffer.alloc(value.length % 2);
  const length = Buffer.alloc(4);
  length.writeUInt32LE(value.length + padding.length);
  return [ITEM_TAG, length, value, padding];
}
