import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import type { InputShape, ParsedRouteInput, Route } from './route';

/** A position in one user's feed. A new `epoch` invalidates every earlier `sequence`. */
export const feedCursorSchema = z.object({ epoch: idSchema, sequence: z.int().min(0) });
export type FeedCursor = z.infer<typeof feedCursorSchema>;

const commandEnvelope = {
  commandId: idSchema,
  deviceAt: instantSchema,
  /** The time of this attempt, by the estimate behind the input's times. A repeat may change it. */
  estimatedServerTime: instantSchema.optional(),
};
type CommandEnvelope = typeof commandEnvelope;

const commandResultSchema = z.object({
  /** Identical on every repeat of the command. */
  receipt: z.object({ commandId: idSchema, acceptedAt: instantSchema }),
  /** A store at or past this cursor contains the command's effects. */
  cursor: feedCursorSchema,
});
export type CommandResult = z.infer<typeof commandResultSchema>;

export type CommandRoute<Input extends InputShape = CommandEnvelope> = Route<
  Input & CommandEnvelope,
  typeof commandResultSchema,
  'clinician'
>;

export type CommandInput<R extends CommandRoute> = Omit<ParsedRouteInput<R>, keyof CommandEnvelope>;

/** Defines an idempotent clinical write, which the app sends through its outbox. */
export function defineCommand<Input extends InputShape>(
  command: Pick<Route<Input>, 'name' | 'summary' | 'path' | 'input'>,
): CommandRoute<Input> {
  return {
    ...command,
    method: 'POST',
    access: 'clinician',
    input: { ...command.input, ...commandEnvelope },
    output: commandResultSchema,
  };
}

export function isCommandRoute(route: Route): route is CommandRoute {
  return route.output === commandResultSchema;
}
