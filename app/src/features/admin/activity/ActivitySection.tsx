import { adminRoutes, type ActivityPeriod } from '@tele/contract/admin';
import { HOUR_MS } from '@tele/contract/common';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../../device/context';
import { useLanguage, useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useServerTime, useSession } from '../../../sync/hooks';
import { useRouteQuery } from '../../../sync/route-queries';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ChoiceField, listChoices } from '../../../ui/ChoiceField';
import { EmptyState } from '../../../ui/EmptyState';
import { QueryState } from '../../../ui/QueryState';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import type { AdminSectionProps } from '../sections';
import { ActivityCharts } from './ActivityCharts';
import { buildPeriod, type PeriodName } from './periods';
import { activityStrings } from './strings';

export function ActivitySection({ onBack }: AdminSectionProps): ReactElement {
  const strings = useStrings(activityStrings);
  const [periodName, setPeriodName] = useState<PeriodName>('last30Days');
  const period = buildPeriod(periodName, useServerTime(HOUR_MS));
  return (
    <Screen title={strings.title} onBack={onBack} footer={<ExportButton period={period} />}>
      <Section>
        <ChoiceField
          label={strings.period}
          isLabelHidden
          choices={listChoices(strings.periods)}
          value={periodName}
          onChange={setPeriodName}
        />
      </Section>
      <PeriodActivity period={period} />
    </Screen>
  );
}

function PeriodActivity({ period }: { period: ActivityPeriod }): ReactElement {
  const strings = useStrings(activityStrings);
  const query = useRouteQuery(adminRoutes.getActivity, period);
  if (!query.data) return <QueryState query={query} />;
  if (query.data.total.requestCount > 0) return <ActivityCharts activity={query.data} />;
  return <EmptyState icon={ChartColumn} title={strings.empty} description={strings.emptyHelp} />;
}

function ExportButton({ period }: { period: ActivityPeriod }): ReactElement {
  const { api } = useSession();
  const { fileSharing } = useDevice();
  const strings = useStrings(activityStrings);
  const language = useLanguage();
  const exporting = useAsyncAction(async () => {
    const { csv } = await api.callRoute(adminRoutes.exportActivity, { ...period, language });
    const fileName = `activity-${period.from}-${period.to}.csv`;
    await fileSharing.shareTextFile({ fileName, mimeType: 'text/csv', text: csv });
  });
  return (
    <>
      <Banner tone="danger" message={exporting.errorMessage} />
      <Button
        label={strings.exportCsv}
        icon={Download}
        variant="secondary"
        isPending={exporting.isPending}
        onPress={exporting.run}
      />
    </>
  );
}
