import * as z from 'zod';
import { defineRoute } from '../api';
import { createTextSchema } from '../common';
import { professionalSchema } from './schemas';

const contactSchema = professionalSchema.extend({ groupNames: z.array(z.string()) });
export type Contact = z.infer<typeof contactSchema>;

export const directoryRoutes = {
  searchDirectory: defineRoute({
    name: 'searchDirectory',
    summary: 'Find other clinicians by name, profession, establishment or group',
    // POST keeps typed text, which can be a patient's name by mistake, out of URLs.
    method: 'POST',
    path: '/api/directory/search',
    access: 'clinician',
    input: { search: createTextSchema(200).default('') },
    output: z.object({ contacts: z.array(contactSchema), hasMore: z.boolean() }),
  }),
};
