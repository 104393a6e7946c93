import type { SeriesLabel, SeriesManifest, SeriesRecord } from '@tele/contract/archive';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../platform/database/tables' {
  interface Tables {
    archiveLinks: { establishmentId: string; url: string; encryptedCredentials: string };
    archiveSeries: {
      attachmentId: string;
      establishmentId: string;
      studyUid: string;
      seriesUid: string;
      label: SeriesLabel;
      progress: Generated<number>;
      frameCount: Generated<number>;
      failure: SeriesRecord['failure'];
      refusals: JSONColumnType<SeriesRecord['refusals'], undefined>;
      manifest: SeriesManifest | null;
    };
  }
}
