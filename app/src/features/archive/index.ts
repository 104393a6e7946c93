import type { AppFeature } from '../../runtime/feature';
import { ArchiveImportButton } from './ArchiveImportButton';
import { AdoptedIdentityReceiver } from './search/adopt-identity';
import { ArchiveImportScreen } from './search/ArchiveImportScreen';
import { SeriesRow } from './SeriesRow';
import { archiveCommandLabels, archiveErrorLabels, archiveTimelineLabels } from './strings';

export const archiveFeature: AppFeature = {
  screens: { ArchiveImport: ArchiveImportScreen },
  slots: {
    attachmentSource: ArchiveImportButton,
    seriesRow: SeriesRow,
    draftSection: AdoptedIdentityReceiver,
  },
  labels: {
    errors: archiveErrorLabels,
    timeline: archiveTimelineLabels,
    commands: archiveCommandLabels,
  },
};
