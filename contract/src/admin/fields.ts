import { createRequiredTextSchema, foldText } from '../common';

/** A control character, or the replacement that a failed decoding leaves. */
const CORRUPT_CHARACTER = /[\p{Cc}\uFFFD]/u;

/** The name of a user, an establishment or a group: one line, with a letter or a digit. */
export const nameSchema = createRequiredTextSchema(120)
  .overwrite((name) => name.normalize('NFC').replace(/\s+/g, ' '))
  .refine((name) => foldText(name) !== '', 'required')
  .refine((name) => !CORRUPT_CHARACTER.test(name), 'invalidCharacter');

/** As typed. The server converts it to E.164 with its default country. */
export const typedPhoneSchema = createRequiredTextSchema(40).nullable().default(null);
