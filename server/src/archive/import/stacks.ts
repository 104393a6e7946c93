import type { FrameFormat } from '@tele/contract/archive';
import { groupBy, partition, sortBy, uniq } from 'es-toolkit/array';
import type { Acquisition, FrameAttributes } from '../transcode/frame-attributes';

export interface SeriesFrame extends FrameAttributes {
  /** The index of the instance in its series, and of the frame in its instance. */
  instanceIndex: number;
  frameIndex: number;
}

export interface Stack<Frame> {
  label: string;
  frames: Frame[];
}

const COSINE_TOLERANCE = 0.01;
/** A localizer has three planes. More lone orientations are the views of a rotating projection. */
const MAX_SINGLE_FRAME_STACK_COUNT = 3;

/** Tried in order on frames whose positions repeat. */
const SPLIT_ATTRIBUTES: (keyof Acquisition)[] = [
  'echoTimeMs',
  'imageType',
  'temporalPosition',
  'acquisitionNumber',
];

/** Groups frames into stacks, each of which passes through the patient once, in display order. */
export function arrangeStacks<Frame extends SeriesFrame>(frames: Frame[]): Stack<Frame>[] {
  const storedFrames = sortBy(frames, [
    (frame) => frame.instanceNumber ?? 0,
    'instanceIndex',
    'frameIndex',
  ]);
  const clipIndexes = new Set(
    frames.filter((frame) => frame.frameIndex > 0).map((frame) => frame.instanceIndex),
  );
  const stacks = splitByKey(storedFrames, (frame) => {
    const { rows, columns, sampleType } = frame.format;
    const hasPosition = getPositionMm(frame) !== null;
    const clipIndex = !hasPosition && clipIndexes.has(frame.instanceIndex) && frame.instanceIndex;
    return [rows, columns, sampleType === 'rgb8', hasPosition, clipIndex, frame.acquisition.bValue];
  })
    .flatMap(splitByOrientation)
    .flatMap((group) =>
      isVolume(group) ? splitRepeatedPositions(group).map(sortSlices) : [group],
    );
  return stacks.map((stack) => ({ label: buildLabel(stack, stacks), frames: stack }));
}

/** The distance from the origin along the slice normal. */
export function getPositionMm({ position, format }: FrameAttributes): number | null {
  if (!position || !format.orientation) return null;
  const [rightX, rightY, rightZ] = format.orientation.right;
  const [downX, downY, downZ] = format.orientation.down;
  const distanceMm =
    position[0] * (rightY * downZ - rightZ * downY) +
    position[1] * (rightZ * downX - rightX * downZ) +
    position[2] * (rightX * downY - rightY * downX);
  return Math.round(distanceMm * 100) / 100;
}

/** Keeps the order of first appearance. */
function splitByKey<Frame>(frames: Frame[], getKey: (frame: Frame) => unknown): Frame[][] {
  return Object.values(groupBy(frames, (frame) => JSON.stringify([getKey(frame)])));
}

function splitByOrientation<Frame extends SeriesFrame>(frames: Frame[]): Frame[][] {
  const groups: [Frame, ...Frame[]][] = [];
  for (const frame of frames) {
    const group = groups.find(([first]) => isSameOrientation(frame.format, first.format));
    if (group) group.push(frame);
    else groups.push([frame]);
  }
  const [singleFrames, volumes] = partition(groups, (group) => group.length === 1);
  return singleFrames.length > MAX_SINGLE_FRAME_STACK_COUNT
    ? [...volumes, singleFrames.flat()]
    : groups;
}

function isSameOrientation(left: FrameFormat, right: FrameFormat): boolean {
  const rightCosines = listCosines(right);
  return listCosines(left).every(
    (cosine, index) => Math.abs(cosine - (rightCosines[index] ?? 0)) < COSINE_TOLERANCE,
  );
}

function listCosines({ orientation }: FrameFormat): number[] {
  return orientation ? [...orientation.right, ...orientation.down] : [];
}

function isVolume([first, ...others]: SeriesFrame[]): boolean {
  if (!first || getPositionMm(first) === null) return false;
  return others.every((frame) => isSameOrientation(frame.format, first.format));
}

function splitRepeatedPositions<Frame extends SeriesFrame>(frames: Frame[]): Frame[][] {
  const positionGroups = splitByKey(frames, getPositionMm);
  const repeatCount = Math.max(...positionGroups.map((group) => group.length));
  // Frames at one position are a sequence in time, and are scrolled as one stack.
  if (repeatCount === 1 || positionGroups.length === 1) return [frames];

  // An attribute that gives more groups than there are repeats varies within a pass.
  const passes = SPLIT_ATTRIBUTES.map((name) =>
    splitByKey(frames, (frame) => frame.acquisition[name]),
  ).find((groups) => groups.length > 1 && groups.length <= repeatCount);
  if (passes) return passes.flatMap(splitRepeatedPositions);

  return Array.from({ length: repeatCount }, (_pass, repeatIndex) =>
    positionGroups.flatMap((group) => group[repeatIndex] ?? []),
  );
}

function sortSlices<Frame extends SeriesFrame>(frames: Frame[]): Frame[] {
  return sortBy(frames, [getPositionMm]);
}

function buildLabel([first]: SeriesFrame[], stacks: SeriesFrame[][]): string {
  const prefixes = [
    ['bValue', 'b='],
    ['echoTimeMs', 'TE '],
  ] as const;
  return prefixes
    .flatMap(([name, prefix]) => {
      const value = first?.acquisition[name];
      const isDistinctive = uniq(stacks.map(([frame]) => frame?.acquisition[name])).length > 1;
      return isDistinctive && value !== undefined ? prefix + Number(value.toFixed(1)) : [];
    })
    .join(', ');
}
