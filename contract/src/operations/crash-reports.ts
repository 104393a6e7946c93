import * as z from 'zod';

export const crashReportSettingsSchema = z.object({ apiKey: z.string(), notifyUrl: z.string() });
export type CrashReportSettings = z.infer<typeof crashReportSettingsSchema>;

interface StackFrame {
  file: string;
  method?: string;
  lineNumber?: number;
  columnNumber?: number;
}

/** The part of Bugsnag's Event that its Node, browser and React Native libraries share. */
interface CrashEvent {
  errors: { errorClass: string; errorMessage: string; type: string; stacktrace: StackFrame[] }[];
  app: object;
  device: object;
  clearMetadata(section: string): void;
  setUser(): void;
  toJSON?(): { metaData: object };
}

const ALLOWED_APP_FIELDS = ['version', 'versionCode', 'bundleVersion', 'releaseStage', 'type'];
const ALLOWED_DEVICE_FIELDS = ['osName', 'osVersion', 'model', 'userAgent', 'runtimeVersions'];

function pickFields(source: object, names: string[]): object {
  return Object.fromEntries(Object.entries(source).filter(([name]) => names.includes(name)));
}

/** Reduces `event` to error classes, code positions and versions. Any text may name a patient. */
export function applyCrashReportAllowList(event: CrashEvent): void {
  event.errors = event.errors.map(({ errorClass, errorMessage, type, stacktrace }) => ({
    type,
    errorClass: /^[A-Za-z]*Error$/.test(errorClass) ? errorClass : 'Error',
    errorMessage: '',
    stacktrace: stacktrace
      // A line of a multi-line message can be parsed as a frame.
      .filter(({ file, lineNumber }) => lineNumber !== undefined && !errorMessage.includes(file))
      .map(({ file, method, lineNumber, columnNumber }) => ({
        file: file.replace(/[?#].*/, ''),
        method,
        lineNumber,
        columnNumber,
      })),
  }));
  event.app = pickFields(event.app, ALLOWED_APP_FIELDS);
  event.device = pickFields(event.device, ALLOWED_DEVICE_FIELDS);
  Object.assign(event, {
    request: {},
    response: {},
    breadcrumbs: [],
    threads: [],
    context: undefined,
  });
  event.setUser();
  for (const section of Object.keys(event.toJSON?.().metaData ?? {})) event.clearMetadata(section);
}

interface BugsnagConfig {
  apiKey: string;
  endpoints: { notify: string; sessions: string };
  autoTrackSessions: boolean;
  enabledBreadcrumbTypes: [];
  logger: null;
  onError: (event: CrashEvent) => void;
}

export function buildBugsnagConfig({ apiKey, notifyUrl }: CrashReportSettings): BugsnagConfig {
  return {
    apiKey,
    // Bugsnag requires both endpoints, although no session is ever sent.
    endpoints: { notify: notifyUrl, sessions: notifyUrl },
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: applyCrashReportAllowList,
  };
}
