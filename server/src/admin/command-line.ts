import { parseArgs } from 'node:util';
import { establishmentFieldsSchema, userFieldsSchema } from '@tele/contract/admin';
import { collectFieldErrors } from '@tele/contract/common';
import * as z from 'zod';
import type { UnitOfWork } from '../platform/context';
import { createFirstAdministrator, recoverAdministrator } from './first-administrator';

/** `execute` returns the URL at which the administrator chooses a password. */
type AdminCommand = { execute: (work: UnitOfWork) => Promise<string> } | { error: string };

export const USAGE = `Create the first administrator:
  npm run admin:create -- --email <address> --name <name> --establishment <name>
    [--identifier <identifier>]                 default: the address
    [--kind hospital|medicoSocial|independent]  of the establishment; default: hospital
    [--language en|fr]                          default: en

Give an administrator a new password link, and remove their authenticator:
  npm run admin:create -- --recover <identifier>
`;

const OPTIONS = {
  email: { type: 'string' },
  name: { type: 'string' },
  establishment: { type: 'string' },
  identifier: { type: 'string' },
  kind: { type: 'string', default: 'hospital' },
  language: { type: 'string', default: 'en' },
  recover: { type: 'string' },
} as const;

const creationOptionsSchema = z.object({
  email: userFieldsSchema.shape.email,
  name: userFieldsSchema.shape.displayName,
  establishment: establishmentFieldsSchema.shape.name,
  identifier: userFieldsSchema.shape.identifier.optional(),
  kind: z.enum(establishmentFieldsSchema.shape.kind.options),
  language: userFieldsSchema.shape.language,
});

export function parseAdminCommand(args: string[]): AdminCommand {
  try {
    const { recover, ...values } = parseArgs({ args, options: OPTIONS }).values;
    if (recover) return { execute: (work) => recoverAdministrator(work, recover.toLowerCase()) };

    const options = creationOptionsSchema.parse(values);
    const { email, identifier = email, language, kind } = options;
    const administrator = { email, identifier, language, displayName: options.name };
    const establishment = { name: options.establishment, kind };
    return { execute: (work) => createFirstAdministrator(work, administrator, establishment) };
  } catch (error) {
    return {
      error: error instanceof z.ZodError ? formatOptionErrors(error) : (error as Error).message,
    };
  }
}

function formatOptionErrors(error: z.ZodError): string {
  return Object.entries(collectFieldErrors(error))
    .map(([option, cause]) => `Invalid option --${option}: ${cause}`)
    .join('\n');
}
