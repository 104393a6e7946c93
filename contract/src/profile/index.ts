import * as z from 'zod';
import { idSchema } from '../common';
import { establishmentSchema, professionSchema, roleSchema } from '../directory';
import type { RecordType } from '../feed';

export const profileSchema = z.object({
  id: idSchema,
  identifier: z.string(),
  displayName: z.string(),
  profession: professionSchema,
  establishment: establishmentSchema,
  groupIds: z.array(idSchema),
  roles: z.array(roleSchema),
  /** True when the second factor is an authenticator, false when it is a delivered code. */
  mfaEnabled: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileRecordType: RecordType<Profile> = { name: 'profile', schema: profileSchema };
