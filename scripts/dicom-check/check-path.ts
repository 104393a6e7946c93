import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '@tele/contract/api';
import { RESOLUTION_LEVELS } from '@tele/contract/archive';
import { glob } from 'tinyglobby';
import { createFrameDecoder } from '../../pages/viewer/src/pixels/frame-decoder';
import { SeriesBuilder, type PackedFrame } from '../../server/src/archive/import/series-builder';
import { transcodeInstance } from '../../server/src/archive/transcode/transcode-instance';
import { computeStatistics, type FrameStatistics } from './statistics';

export interface PathReport {
  path: string;
  stacks: ({ file: string | undefined; frame: number } & FrameStatistics)[][];
  refused: { file: string; reason: string }[];
}

/** Takes a file, or a directory as one series, through the import and the viewer's decoder. */
export async function checkPath(inputPath: string): Promise<PathReport> {
  try {
    return await checkSeries(inputPath);
  } catch (error) {
    const isFileSystemError = error instanceof Error && 'syscall' in error;
    if (!isFileSystemError && !(error instanceof ApiError)) throw error;
    const refusal = { file: path.basename(inputPath), reason: error.message };
    return { path: inputPath, stacks: [], refused: [refusal] };
  }
}

async function checkSeries(inputPath: string): Promise<PathReport> {
  const { directory, fileNames } = await listFiles(inputPath);
  const packs: Buffer[] = [];
  const builder = new SeriesBuilder((packIndex, bytes) => {
    packs[packIndex] = bytes;
    return Promise.resolve();
  });

  const refused: PathReport['refused'] = [];
  for (const [index, file] of fileNames.entries()) {
    const bytes = await readFile(path.join(directory, file));
    const instance = await transcodeInstance(bytes, { keepsStoredValues: true });
    if (instance.refusal) refused.push({ file, reason: instance.refusal.reason });
    await builder.addInstance(index, instance);
  }

  const decodeFrame = await createFrameDecoder();
  const stacks = (await builder.finishStacks()).map((stack) =>
    stack.frames.map((frame) => {
      const { sampleType } = frame.format;
      const { samples } = decodeFrame(readSegments(packs, frame), sampleType);
      const statistics = computeStatistics(samples, sampleType);
      return { file: fileNames[frame.instanceIndex], frame: frame.frameIndex, ...statistics };
    }),
  );
  return { path: inputPath, stacks, refused };
}

async function listFiles(inputPath: string): Promise<{ directory: string; fileNames: string[] }> {
  return (await stat(inputPath)).isDirectory()
    ? { directory: inputPath, fileNames: (await glob('**', { cwd: inputPath })).sort() }
    : { directory: path.dirname(inputPath), fileNames: [path.basename(inputPath)] };
}

function readSegments(packs: Buffer[], { location }: PackedFrame): Buffer[] {
  return RESOLUTION_LEVELS.flatMap((level) => {
    const offset = location.segmentOffsets[level];
    const end = offset + location.segmentLengths[level];
    return packs[location.packIndex]?.subarray(offset, end) ?? [];
  });
}
