import fc from 'fast-check';

export const SEED = Number(process.env.FUZZ_SEED ?? 1);
export const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 20);

/** Copies of `file` with a few bytes replaced from `firstOffset` on, some of them truncated. */
export function sampleCorruptions(file: Uint8Array, firstOffset: number, numRuns: number) {
  const offset = fc.noBias(fc.integer({ min: firstOffset, max: file.length - 1 }));
  const value = fc.oneof(fc.constantFrom(0, 0x7f, 0xff), fc.nat(255));
  const corruption = fc.record({
    edits: fc.array(fc.tuple(offset, value), { minLength: 1, maxLength: 4 }),
    length: offset,
  });
  return fc.sample(corruption, { seed: SEED, numRuns }).map(({ edits, length }, index) => {
    const corruptedFile = Buffer.from(file);
    for (const [editOffset, editValue] of edits) corruptedFile[editOffset] = editValue;
    return index % 5 === 0 ? corruptedFile.subarray(0, length) : corruptedFile;
  });
}
