import * as z from 'zod';
import { defineRoute } from '../api';

export const systemRoutes = {
  getHealth: defineRoute({
    name: 'getHealth',
    summary: 'Check that the server is running and reaches its database',
    method: 'GET',
    path: '/api/health',
    access: 'public',
    input: {},
    output: z.object({ status: z.literal('ok') }),
  }),
  getOpenApiDocument: defineRoute({
    name: 'getOpenApiDocument',
    summary: 'Describe this API in OpenAPI format',
    method: 'GET',
    path: '/api/openapi.json',
    access: 'public',
    input: {},
    output: z.unknown(),
  }),
};
