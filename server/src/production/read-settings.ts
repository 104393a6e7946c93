import type * as z from 'zod';

/** Validates the environment. On failure, names each invalid variable, never its value. */
export function readSettingsOrExit<Settings>(schema: z.ZodType<Settings>): Settings {
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  for (const issue of result.error.issues) {
    process.stderr.write(`Invalid setting ${issue.path.join('.')}: ${issue.message}\n`);
  }
  process.exit(1);
}
