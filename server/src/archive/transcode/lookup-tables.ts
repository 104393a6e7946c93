import { clamp } from 'es-toolkit/math';
import {
  castWord,
  readBuffers,
  readNumbers,
  readValues,
  type Dataset,
  type Keyword,
} from '../dicom/dataset';

export const MAX_ENTRY_COUNT = 2 ** 16;

/** DICOM PS3.3 C.11.1.1 and C.11.2.1.1. */
export interface LookupTable {
  firstInput: number;
  entries: number[];
}

export function lookUpEntry({ firstInput, entries }: LookupTable, input: number): number {
  return entries[clamp(input - firstInput, 0, entries.length - 1)] ?? 0;
}

/** Reads the first item of `sequence`. `isSigned` tells whether an input can be negative. */
export function readLookupTable(
  dataset: Dataset,
  sequence: 'ModalityLUTSequence' | 'VOILUTSequence',
  isSigned: boolean,
): LookupTable | undefined {
  const [item = {}] = readValues(dataset, sequence) as (Dataset | undefined)[];
  const { entryCount, firstInput } = readDescriptor(item, 'LUTDescriptor', isSigned);
  // LUTData is parsed as bytes when its VR is OW, and as numbers when it is US.
  const bytes =
    readBuffers(item, 'LUTData')[0] ??
    Buffer.from(Uint16Array.from(readNumbers(item, 'LUTData')).buffer);
  return bytes.length > 0 ? { firstInput, entries: readEntries(bytes, entryCount) } : undefined;
}

export function readDescriptor(
  dataset: Dataset,
  keyword: Keyword,
  isSigned: boolean,
): { entryCount: number; firstInput: number } {
  const [entryCount = 0, firstInput = 0] = readNumbers(dataset, keyword);
  return {
    entryCount: castWord(entryCount, false) || MAX_ENTRY_COUNT,
    firstInput: castWord(firstInput, isSigned),
  };
}

/** An 8-bit entry takes a byte or a word, depending on the writer. */
export function readEntries(bytes: Buffer, entryCount: number): number[] {
  const hasByteEntries = [0, 1].includes(bytes.length - entryCount);
  return (hasByteEntries ? [...bytes] : readWords(bytes)).slice(0, entryCount);
}

export function readWords(bytes: Buffer): number[] {
  return Array.from({ length: bytes.length >> 1 }, (_word, index) => bytes.readUInt16LE(index * 2));
}
