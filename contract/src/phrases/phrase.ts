import * as z from 'zod';
import { createRequiredTextSchema, idSchema } from '../common';
import type { RecordType } from '../feed';

export const MAX_PHRASE_COUNT = 100;
const MAX_PHRASE_LENGTH = 2000;

export const phraseSchema = z.object({
  id: idSchema,
  text: createRequiredTextSchema(MAX_PHRASE_LENGTH),
});
export type Phrase = z.infer<typeof phraseSchema>;

export const phraseRecordType: RecordType<Phrase> = { name: 'phrase', schema: phraseSchema };
