import * as z from 'zod';
import { defineRoute } from '../api';
import { crashReportSettingsSchema } from './crash-reports';

export const operationRoutes = {
  getReadiness: defineRoute({
    name: 'getReadiness',
    summary: 'Check that this process should receive traffic; 503 while it shuts down',
    method: 'GET',
    path: '/api/ready',
    access: 'public',
    input: {},
    output: z.object({ status: z.literal('ready') }),
  }),
  getMetrics: defineRoute({
    name: 'getMetrics',
    summary: 'Prometheus metrics, for the bearer of METRICS_TOKEN',
    method: 'GET',
    path: '/api/metrics',
    access: 'credential',
    input: {},
    output: z.unknown(),
    responseMediaType: 'text/plain; version=0.0.4; charset=utf-8',
  }),
  getBrowserSettings: defineRoute({
    name: 'getBrowserSettings',
    summary: "The operator's settings that the browser build needs",
    method: 'GET',
    path: '/api/browser-settings',
    access: 'public',
    input: {},
    output: z.object({ crashReports: crashReportSettingsSchema.optional() }),
  }),
};
