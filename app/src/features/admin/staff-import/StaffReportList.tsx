import { FlashList } from '@shopify/flash-list';
import type { StaffRowReport } from '@tele/contract/admin';
import { countBy } from 'es-toolkit/array';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useErrorCodeFormatter } from '../../../runtime/labels';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Column, Row } from '../../../ui/Layout';
import { Detail, DetailGrid, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { StaticRow } from '../StaticRow';
import { staffImportStrings } from './strings';
import type { StaffFile } from './use-staff-import';

const STATUS_TONES = {
  invalid: 'danger',
  ready: 'accent',
  unchanged: 'neutral',
  imported: 'success',
} as const;

const OUTCOME_BADGES = {
  invalid: { tone: 'danger', icon: CircleAlert },
  created: { tone: 'success', icon: Plus },
  updated: { tone: 'accent', icon: Pencil },
} as const;

/** While any row is invalid, only the invalid rows are listed. */
export function StaffReportList({ file }: { file: StaffFile }): ReactElement {
  const { status, report } = file;
  const strings = useStrings(staffImportStrings);
  const rows = report.rows.filter(({ outcome }) => status !== 'invalid' || outcome === 'invalid');
  return (
    <>
      <Banner tone={STATUS_TONES[status]} message={strings.statuses[status]} />
      <FlashList
        data={rows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderItem={({ item }) => <ReportRow row={item} />}
        tabIndex={0}
        ListHeaderComponent={<ReportSummary file={file} />}
      />
    </>
  );
}

function ReportSummary({ file: { name, report } }: { file: StaffFile }): ReactElement {
  const strings = useStrings(staffImportStrings);
  const { invalid = 0, created = 0, updated = 0 } = countBy(report.rows, ({ outcome }) => outcome);
  return (
    <Section title={name}>
      <DetailGrid>
        {invalid > 0 && <Detail label={strings.counts.invalid} value={String(invalid)} />}
        <Detail label={strings.counts.created} value={String(created)} />
        <Detail label={strings.counts.updated} value={String(updated)} />
        <Detail label={strings.counts.unchanged} value={String(report.unchangedRowCount)} />
      </DetailGrid>
      <Detail label={strings.newEstablishments} value={report.newEstablishmentNames.join(' · ')} />
      <Detail label={strings.ignoredColumns} value={report.ignoredHeaders.join(' · ')} />
    </Section>
  );
}

function ReportRow({ row }: { row: StaffRowReport }): ReactElement {
  const strings = useStrings(staffImportStrings);
  const formatErrorCode = useErrorCodeFormatter();
  const changedColumnNames = row.changedColumns.map((column) => strings.columns[column]);
  return (
    <StaticRow>
      <Column gap="xxs" isFlexible>
        <Row canWrap>
          <Text variant="strong">
            {[strings.row(row.rowNumber), row.name].filter(Boolean).join(' · ')}
          </Text>
          <Badge
            {...OUTCOME_BADGES[row.outcome]}
            label={changedColumnNames.join(', ') || strings.outcomes[row.outcome]}
          />
        </Row>
        <Text variant="caption" color="muted">
          {row.email}
        </Text>
        {row.problems.map(({ column, code, value }, index) => (
          <Text key={index} variant="label" color="danger">
            {column && `${strings.cell(strings.columns[column], value)} `}
            {formatErrorCode(code)}
          </Text>
        ))}
      </Column>
    </StaticRow>
  );
}
