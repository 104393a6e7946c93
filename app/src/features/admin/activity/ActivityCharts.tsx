import type { Activity, ActivityFigures } from '@tele/contract/admin';
import { useState, type ReactElement } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useLanguage, useStrings } from '../../../i18n/language';
import { listChoices } from '../../../ui/ChoiceField';
import { Column } from '../../../ui/Layout';
import { DetailGrid, Section } from '../../../ui/Section';
import { SegmentedTabs } from '../../../ui/SegmentedTabs';
import { Text } from '../../../ui/Text';
import { requestStrings } from '../../requests/strings';
import { BarChart, type Bar } from './BarChart';
import { ColumnChart } from './ColumnChart';
import { formatDelay } from './format-delay';
import { activityStrings } from './strings';

type LabelledFigures = ActivityFigures & { label: string };

export function ActivityCharts({ activity }: { activity: Activity }): ReactElement {
  const strings = useStrings(activityStrings);
  const { types } = useStrings(requestStrings);
  const language = useLanguage();
  const [breakdown, setBreakdown] = useState<'type' | 'group'>('type');
  const rows: LabelledFigures[] =
    breakdown === 'type'
      ? activity.byType.map((row) => ({ ...row, label: types[row.type] }))
      : activity.byGroup.map((row) => ({ ...row, label: row.groupName }));
  const delayRows = [{ ...activity.total, label: strings.allRequests }, ...rows];
  return (
    <>
      <Overview activity={activity} />
      <Section>
        <SegmentedTabs
          tabs={listChoices(strings.breakdowns)}
          value={breakdown}
          onChange={setBreakdown}
        />
        <BarChart
          bars={rows.map(({ label, requestCount: value }) => ({
            label,
            value,
            valueText: value.toLocaleString(language),
          }))}
        />
      </Section>
      <DelayChart name="timeToOpen" rows={delayRows} />
      <DelayChart name="timeToAnswer" rows={delayRows} />
    </>
  );
}

function Overview({ activity }: { activity: Activity }): ReactElement {
  const { total, byInterval, intervalUnit } = activity;
  const strings = useStrings(activityStrings);
  const { formatDate, formatMonth } = useDateFormats();
  const formatInterval = intervalUnit === 'day' ? formatDate : formatMonth;
  return (
    <Section>
      <DetailGrid>
        <Total label={strings.requests} count={total.requestCount} />
        <Total label={strings.opened} count={total.openedCount} />
        <Total label={strings.answered} count={total.answeredCount} />
      </DetailGrid>
      <Text variant="label">{strings.requestsPer[intervalUnit]}</Text>
      <ColumnChart
        columns={byInterval.map(({ startDate, requestCount }) => ({
          label: formatInterval(startDate),
          value: requestCount,
        }))}
      />
    </Section>
  );
}

function Total({ label, count }: { label: string; count: number }): ReactElement {
  const language = useLanguage();
  return (
    <Column gap="xxs">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="display">{count.toLocaleString(language)}</Text>
    </Column>
  );
}

interface DelayChartProps {
  name: 'timeToOpen' | 'timeToAnswer';
  rows: LabelledFigures[];
}

function DelayChart({ name, rows }: DelayChartProps): ReactElement {
  const strings = useStrings(activityStrings);
  const bars = rows.map(({ label, [name]: delay }): Bar => {
    if (!delay) return { label, value: 0, valueText: '–' };
    const { medianSeconds, p90Seconds } = delay;
    const texts = [medianSeconds, p90Seconds].map((seconds) =>
      formatDelay(seconds, strings.dayUnit),
    );
    return { label, value: medianSeconds, outerValue: p90Seconds, valueText: texts.join(' / ') };
  });
  return (
    <Section title={strings.delays[name]}>
      <Text variant="caption" color="muted">
        {strings.delayHelp[name]}
      </Text>
      <BarChart bars={bars} legend={{ value: strings.median, outerValue: strings.p90 }} />
    </Section>
  );
}
