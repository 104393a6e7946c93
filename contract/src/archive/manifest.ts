import * as z from 'zod';
import { seriesLabelSchema } from './series';

export const MAX_SERIES_FRAME_COUNT = 2000;

/**
 * A frame is one lossless HTJ2K codestream, cut into three segments. Segment 0 decodes at quarter
 * size, segments 0 and 1 concatenated at half size, and all three at full size.
 */
export const RESOLUTION_LEVELS = [0, 1, 2] as const;
export type ResolutionLevel = (typeof RESOLUTION_LEVELS)[number];

const perLevelSchema = z.tuple([z.int(), z.int(), z.int()]);
const vectorSchema = z.tuple([z.number(), z.number(), z.number()]);
export type Vector = z.infer<typeof vectorSchema>;

/** In rescaled values, such as HU. */
const displayWindowSchema = z.object({ width: z.number(), level: z.number() });
export type DisplayWindow = z.infer<typeof displayWindowSchema>;

/** The attributes that most frames of a series have in common. */
const frameFormatSchema = z.object({
  rows: z.int(),
  columns: z.int(),
  /** What the codestream decodes to: stored grey values with their sign, or interleaved RGB. */
  sampleType: z.enum(['uint8', 'uint16', 'int16', 'rgb8']),
  /** The lowest value is white, as in MONOCHROME1. */
  isInverted: z.boolean(),
  rescaleSlope: z.number(),
  rescaleIntercept: z.number(),
  /** Rescaled values are Hounsfield units. */
  isHounsfield: z.boolean(),
  /** `x` is the distance between adjacent columns, and `y` between adjacent rows. */
  pixelSpacingMm: z.object({ x: z.number(), y: z.number() }).nullable(),
  /** A pixel's height over its width, for a frame without `pixelSpacingMm`. The default is 1. */
  pixelAspectRatio: z.number().optional(),
  /** Patient directions (+x left, +y posterior, +z head) towards the right and bottom edges. */
  orientation: z.object({ right: vectorSchema, down: vectorSchema }).nullable(),
  sliceThicknessMm: z.number().nullable(),
  /** The archive's original had been compressed with loss. */
  isLossy: z.boolean(),
});
export type FrameFormat = z.infer<typeof frameFormatSchema>;

const manifestFrameSchema = z.object({
  /** An index into `SeriesManifest.formats`. */
  formatIndex: z.int(),
  /** The frame's own window, or its range of values when it has none. */
  window: displayWindowSchema,
  instanceNumber: z.int().nullable(),
  /** The position along the slice normal. */
  positionMm: z.number().nullable(),
  /** A pack is one stored object: segment 0 of each of its frames, then each 1, then each 2. */
  packIndex: z.int(),
  segmentOffsets: perLevelSchema,
  segmentLengths: perLevelSchema,
});
export type ManifestFrame = z.infer<typeof manifestFrameSchema>;

const manifestStackSchema = z.object({
  /** What sets the stack apart in its series, such as "b=1000" or "TE 90". Can be empty. */
  label: z.string(),
  /** In display order. */
  frames: z.array(manifestFrameSchema),
});

/** Describes an imported series. It holds no patient identity. */
export const seriesManifestSchema = seriesLabelSchema.extend({
  formats: z.array(frameFormatSchema),
  stacks: z.array(manifestStackSchema),
});
export type SeriesManifest = z.infer<typeof seriesManifestSchema>;
