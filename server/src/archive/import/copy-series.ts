import { ApiError } from '@tele/contract/api';
import type { RefusalSummary, SeriesManifest } from '@tele/contract/archive';
import { findIdentityMismatches, type PatientIdentity } from '@tele/contract/patients';
import { groupBy } from 'es-toolkit/array';
import { clamp, sumBy } from 'es-toolkit/math';
import { ArchiveError, type ArchiveConnection } from '../dicomweb/http';
import {
  countInstances,
  listInstances,
  type ListedInstance,
  type SeriesUids,
} from '../dicomweb/queries';
import { retrieveInstance } from '../dicomweb/wado';
import type { InstanceHeader, TranscodedInstance } from '../transcode/transcode-instance';
import { assertWithinFrameLimit, buildManifest, SeriesBuilder } from './series-builder';
import type { Transcoder } from './transcoder-pool';

const MAX_CONCURRENT_INSTANCES = 6;
/** Bounds the memory of an import: larger instances are handled fewer at a time. */
const MAX_CONCURRENT_PIXELS = 16_000_000;
const ASSUMED_FRAME_PIXEL_COUNT = 512 * 512;

export interface SeriesCopy {
  connection: ArchiveConnection;
  uids: SeriesUids;
  identity: PatientIdentity;
  transcodeInstance: Transcoder;
  writeOriginal: (instanceIndex: number, file: Buffer) => Promise<void>;
  writePack: (packIndex: number, bytes: Buffer) => Promise<void>;
  reportProgress: (progress: number) => Promise<void>;
}

export interface CopiedSeries {
  /** Null when no instance can be shown. */
  manifest: SeriesManifest | null;
  frameCount: number;
  refusals: RefusalSummary[];
  sizeBytes: number;
}

type CopiedInstance = Omit<TranscodedInstance, 'frames'> & { sizeBytes: number };

/** Retrieves, checks, transcodes and stores every instance of a series, or throws. */
export async function copySeries(copy: SeriesCopy): Promise<CopiedSeries> {
  const instances = await listInstances(copy.connection, copy.uids);
  assertWithinFrameLimit(sumBy(instances, (instance) => instance.frameCount));

  const builder = new SeriesBuilder(copy.writePack);
  const results: CopiedInstance[] = [];
  await runConcurrently(instances, async ({ instanceUid }, index) => {
    const file = await retrieveInstance(copy.connection, copy.uids, instanceUid);
    const instance = await copy.transcodeInstance(file);
    const { header, refusal } = instance;
    // The identity of an unreadable file is unknown, so the file is not kept.
    if (header) {
      assertExpectedInstance(header, instanceUid, copy.identity);
      await copy.writeOriginal(index, file);
      await builder.addInstance(index, instance);
    }
    results.push({ header, refusal, sizeBytes: file.length });
    await copy.reportProgress(results.length / instances.length);
  });
  await assertWholeSeries(copy, instances.length);

  const stacks = await builder.finishStacks();
  const label = results.find((result) => !result.refusal)?.header?.label;
  return {
    manifest: label ? buildManifest(label, stacks) : null,
    frameCount: sumBy(stacks, (stack) => stack.frames.length),
    refusals: summarizeRefusals(results),
    sizeBytes: sumBy(results, (result) => result.sizeBytes),
  };
}

/** After a failure it starts no more instances, and rejects once the started ones have ended. */
async function runConcurrently(
  instances: ListedInstance[],
  copyInstance: (instance: ListedInstance, index: number) => Promise<void>,
): Promise<void> {
  const queue = instances.entries();
  const errors: unknown[] = [];
  async function drainQueue(): Promise<void> {
    for (const [index, instance] of queue) {
      if (errors.length > 0) return;
      await copyInstance(instance, index).catch((error: unknown) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: chooseConcurrency(instances) }, drainQueue));
  if (errors.length > 0) throw errors[0];
}

function chooseConcurrency(instances: ListedInstance[]): number {
  const pixelCounts = instances.map(
    ({ frameCount, pixelCount }) => frameCount * (pixelCount || ASSUMED_FRAME_PIXEL_COUNT),
  );
  const instanceCount = Math.floor(MAX_CONCURRENT_PIXELS / Math.max(1, ...pixelCounts));
  return clamp(instanceCount, 1, MAX_CONCURRENT_INSTANCES);
}

function assertExpectedInstance(
  header: InstanceHeader,
  instanceUid: string,
  identity: PatientIdentity,
): void {
  if (header.sopInstanceUid !== instanceUid) {
    throw new ArchiveError('archiveInvalidResponse', 'The archive returned another instance');
  }
  const mismatches = findIdentityMismatches(header.identity, identity);
  // A request compares its patient with `identity`, so that must not omit the instances' ID.
  if (!header.identity.localId !== !identity.localId) mismatches.push('localId');
  if (mismatches.length > 0) {
    const fields = mismatches.join(', ');
    throw new ApiError(409, 'instanceMismatch', `An instance has another ${fields}`, { fields });
  }
}

/** The archive can cap its results, or still be receiving the series from the scanner. */
async function assertWholeSeries(copy: SeriesCopy, copiedCount: number): Promise<void> {
  const instanceCount = await countInstances(copy.connection, copy.uids);
  if (copiedCount > 0 && copiedCount >= instanceCount) return;
  assertWithinFrameLimit(instanceCount);
  const message = `The archive listed ${copiedCount} of ${instanceCount} instances`;
  throw new ApiError(502, 'seriesIncomplete', message);
}

/** One summary for each code, with the first reason as an example. */
function summarizeRefusals(results: CopiedInstance[]): RefusalSummary[] {
  const refusals = results.flatMap((result) => result.refusal ?? []);
  return Object.values(groupBy(refusals, (refusal) => refusal.code)).flatMap((group) =>
    group.slice(0, 1).map((refusal) => ({ ...refusal, instanceCount: group.length })),
  );
}
