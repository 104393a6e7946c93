import { inflateRawSync } from 'node:zlib';
import dcmjs from 'dcmjs';
import type { Dataset } from '../dicom/dataset';
import { InstanceRefusal } from './refusal';

const DEFLATED_TRANSFER_SYNTAX = '1.2.840.10008.1.2.1.99';
const META_LENGTH_OFFSET = 140;
const MAX_INFLATED_BYTES = 128 * 1024 * 1024;

// dcmjs prints attribute values, which can identify a patient.
dcmjs.log.disableAll();
dcmjs.log.getLogger('validation.dcmjs').disableAll();

/** Returns the attributes with the file meta information. Binary values become little-endian. */
export function parseDicomFile(file: Uint8Array): Dataset {
  try {
    const { buffer } = new Uint8Array(file);
    assertBoundedInflation(Buffer.from(buffer));
    const { meta, dict } = dcmjs.data.DicomMessage.readFile(buffer, { allowMissingHeader: true });
    return { ...meta, ...dict };
  } catch {
    throw new InstanceRefusal('damaged', 'Not a readable DICOM file');
  }
}

/** dcmjs inflates without a limit. */
function assertBoundedInflation(file: Buffer): void {
  const datasetOffset = META_LENGTH_OFFSET + 4 + file.readUInt32LE(META_LENGTH_OFFSET);
  if (!file.subarray(0, datasetOffset).includes(DEFLATED_TRANSFER_SYNTAX)) return;
  inflateRawSync(file.subarray(datasetOffset), { maxOutputLength: MAX_INFLATED_BYTES });
}
