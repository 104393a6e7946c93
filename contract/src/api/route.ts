import type * as z from 'zod';

/**
 * Who may call a route: anyone, any signed-in user, a user with that role, or the holder of a
 * credential other than a session (a signed URL or an API key).
 */
export type Access = 'public' | 'credential' | SessionAccess;
export type SessionAccess = 'user' | 'clinician' | 'admin' | 'auditor';

export type InputShape = Record<string, z.ZodType>;

export interface Route<
  Input extends InputShape = InputShape,
  Output extends z.ZodType = z.ZodType,
  RouteAccess extends Access = Access,
> {
  name: string;
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: `/api/${string}`;
  access: RouteAccess;
  /** Fields named in `path` are path parameters. The rest are the JSON body or the query. */
  input: Input;
  output: Output;
  /** The body is application/octet-stream, so `input` is sent in the query. */
  hasBinaryBody?: boolean;
  /** The media type of a response that is not JSON. `output` is then not applied. */
  responseMediaType?: string;
  maxBodyBytes?: number;
  /** For a route that is expensive or could be used for enumeration. */
  hasStrictRateLimit?: boolean;
}

/** What a caller passes. */
export type RouteInput<R extends Route> = z.input<z.ZodObject<R['input']>>;
/** What a handler receives after validation. */
export type ParsedRouteInput<R extends Route> = z.output<z.ZodObject<R['input']>>;
export type RouteOutput<R extends Route> = z.output<R['output']>;

const PATH_PARAMETER = /:(\w+)/g;

export function defineRoute<
  Input extends InputShape,
  Output extends z.ZodType,
  RouteAccess extends Access,
>(route: Route<Input, Output, RouteAccess>): Route<Input, Output, RouteAccess> {
  return route;
}

export function hasJsonBody(route: Route): boolean {
  return (route.method === 'POST' || route.method === 'PUT') && !route.hasBinaryBody;
}

/** Separates `fields` (values or their schemas) into the path parameters and the rest. */
export function splitRouteFields<Value>(
  route: Route,
  fields: Record<string, Value>,
): { pathFields: Record<string, Value>; otherFields: Record<string, Value> } {
  const pathNames = Array.from(route.path.matchAll(PATH_PARAMETER), ([, name]) => name);
  const entries = Object.entries(fields);
  return {
    pathFields: Object.fromEntries(entries.filter(([name]) => pathNames.includes(name))),
    otherFields: Object.fromEntries(entries.filter(([name]) => !pathNames.includes(name))),
  };
}

export function buildRoutePath(route: Route, input: Record<string, unknown>): string {
  return route.path.replace(PATH_PARAMETER, (_match, name: string) =>
    encodeURIComponent(String(input[name])),
  );
}
