import * as z from 'zod';
import { MAX_SERIES_FRAME_COUNT } from '../archive/manifest';
import { idSchema } from '../common';

export const MAX_KEY_IMAGES_PER_REPLY = 6;

/** DICOM stores Rows and Columns in 16 bits. */
const coordinateSchema = z.number().min(0).max(65_535);

/** In pixels from the frame's top left corner. */
const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });
export type Point = z.infer<typeof pointSchema>;

const measurementSchema = z.object({
  start: pointSchema,
  end: pointSchema,
  length: z.number().min(0),
  unit: z.enum(['mm', 'px']),
});
export type Measurement = z.infer<typeof measurementSchema>;

const indexSchema = z.int().min(0).lt(MAX_SERIES_FRAME_COUNT);

/** Indexes into `SeriesManifest.stacks` and that stack's `frames`. */
export const framePositionSchema = z.object({ stackIndex: indexSchema, frameIndex: indexSchema });
export type FramePosition = z.infer<typeof framePositionSchema>;

/** A reference to one slice as its author saw it. It holds no pixels. */
export const keyImageSchema = framePositionSchema.extend({
  id: idSchema,
  attachmentId: idSchema,
  window: z.object({ width: z.number().positive(), level: z.number() }),
  measurement: measurementSchema.nullable(),
});
export type KeyImage = z.infer<typeof keyImageSchema>;
