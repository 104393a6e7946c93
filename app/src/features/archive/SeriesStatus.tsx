import { ApiError } from '@tele/contract/api';
import { archiveRoutes, type SeriesRecord } from '@tele/contract/archive';
import type { AttachmentDescriptor } from '@tele/contract/attachments';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useErrorCodeFormatter } from '../../runtime/labels';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useSession } from '../../sync/hooks';
import { useRouteQuery } from '../../sync/route-queries';
import { putRow } from '../../sync/tables';
import { Banner } from '../../ui/Banner';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryErrorBanner } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { IdentityComparison } from '../attachments/IdentityComparison';
import { getAttachmentStream } from '../attachments/tables';
import { useCase } from '../requests/case/use-case';
import { IncompleteSeriesBanner } from './IncompleteSeriesBanner';
import { archiveStrings } from './strings';
import { seriesHistoryTable } from './tables';

interface Props {
  series: SeriesRecord;
  attachment: AttachmentDescriptor;
  requestId: string;
}

export function SeriesStatus({ series, attachment, requestId }: Props): ReactElement {
  const strings = useStrings(archiveStrings);
  const patient = useCase(requestId)?.request.patient;
  switch (series.state) {
    case 'importing':
      return <ImportProgress progress={series.progress} />;
    case 'mismatched':
      return (
        <>
          <Banner tone="danger" message={strings.withheld} />
          {patient && (
            <IdentityComparison
              patient={patient}
              source={attachment.sourcePatient}
              sourceLabel={strings.inArchive}
            />
          )}
        </>
      );
    case 'failed':
      return (
        <>
          <FailureBanner series={series} />
          <Refusals series={series} />
        </>
      );
    case 'ready':
      return (
        <>
          <IncompleteSeriesBanner series={series} />
          <Refusals series={series} />
        </>
      );
  }
}

/** Loads the record of a finished request's series. */
export function UncachedSeriesStatus({ attachmentId }: { attachmentId: string }): ReactElement {
  const { store } = useSession();
  const query = useRouteQuery(archiveRoutes.getSeries, { attachmentId });
  const { data: series, error } = query;
  useEffect(() => {
    if (series) void store.write([putRow(seriesHistoryTable, series.id, series)]);
  }, [store, series]);

  // A request can reach the server before the command that starts its import.
  const isAwaitingImport = error instanceof ApiError && error.status === 404;
  return isAwaitingImport ? <ImportProgress progress={0} /> : <QueryErrorBanner query={query} />;
}

function ImportProgress({ progress }: { progress: number }): ReactElement {
  const strings = useStrings(archiveStrings);
  return (
    <>
      <ProgressBar label={strings.importProgress} fraction={progress} />
      <Text variant="caption" color="muted">
        {progress === 0 ? strings.waiting : strings.importing(Math.floor(progress * 100))}
      </Text>
    </>
  );
}

function FailureBanner({ series }: Pick<Props, 'series'>): ReactElement {
  const { outbox, userId } = useSession();
  const strings = { ...useStrings(commonStrings), ...useStrings(archiveStrings) };
  const formatErrorCode = useErrorCodeFormatter();
  const retry = useAsyncAction(() =>
    outbox.enqueueCommand(
      archiveRoutes.retrySeriesImport,
      { attachmentId: series.id },
      { stream: getAttachmentStream(series.id) },
    ),
  );
  const cause = formatErrorCode(series.failure?.code ?? 'importFailed', series.failure?.details);
  return (
    <Banner
      tone="danger"
      message={retry.errorMessage ?? `${strings.notImported} ${cause}`}
      action={series.authorId === userId ? { label: strings.retry, onPress: retry.run } : undefined}
    />
  );
}

function Refusals({ series }: Pick<Props, 'series'>): ReactNode {
  const strings = useStrings(archiveStrings);
  return series.refusals.map(({ code, instanceCount, reason }) => (
    <Text key={code} variant="caption" color="muted" selectable>
      {`${strings.refusals[code]} (${instanceCount}) · ${reason}`}
    </Text>
  ));
}
