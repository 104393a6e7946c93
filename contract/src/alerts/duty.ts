import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import type { RecordType } from '../feed';

/** The end of a duty that lasts until the user ends it. */
export const OPEN_ENDED_DUTY_UNTIL = '2999-01-01T00:00:00.000Z';

const dutySchema = z.object({
  /** The user's id. */
  id: idSchema,
  until: instantSchema.nullable(),
});
export type Duty = z.infer<typeof dutySchema>;

export const dutyRecordType: RecordType<Duty> = { name: 'duty', schema: dutySchema };
