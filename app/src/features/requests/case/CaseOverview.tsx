import type { RequestRecord } from '@tele/contract/requests';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { useLabels } from '../../../runtime/labels';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Row } from '../../../ui/Layout';
import { Detail, DetailGrid, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useExpertGroups } from '../../directory/expert-groups';
import { DermSummary } from '../dermatology/DermSummary';
import { RequestBadges } from '../RequestBadges';
import { requestStrings } from '../strings';
import { StrokeSummary } from '../stroke/StrokeSummary';
import { caseStrings } from './strings';
import type { CaseData } from './use-case';

export function CaseOverview({ request, record, role }: CaseData): ReactElement {
  const strings = { ...useStrings(requestStrings), ...useStrings(caseStrings) };
  const { diagnosis, stroke, derm } = request;
  return (
    <Section>
      <Row canWrap testID="case-status">
        <RequestBadges
          status={record?.status ?? 'queued'}
          isUrgent={request.urgency === 'urgent'}
          isForExpert={role === 'expert'}
        />
        {record?.source === 'portal' && <Badge label={strings.fromPortal} />}
        {record && role === 'expert' && (
          <Text variant="caption" color="muted">
            {strings.sentBy(record.requester.displayName)}
          </Text>
        )}
      </Row>
      {record && <IdentityCorrectionNotice record={record} />}
      <Detail label={strings.closeReason} value={record?.closeReason} />
      {stroke && <StrokeSummary stroke={stroke} />}
      <Detail label={strings.question} value={request.question} />
      {derm && <DermSummary derm={derm} />}
      <Detail label={strings.history} value={request.history} />
      <Detail
        label={strings.diagnosis}
        value={diagnosis && `${diagnosis.code} ${diagnosis.title}`}
      />
    </Section>
  );
}

/** Who asked whom, and with what consent. It stands below the clinical content. */
export function CaseRouting({ request, record }: CaseData): ReactElement {
  const strings = { ...useStrings(requestStrings), ...useStrings(caseStrings) };
  const targetGroup = useExpertGroups().find((group) => group.id === request.targetGroupId);
  return (
    <Section title={strings.request}>
      <DetailGrid>
        <Detail
          label={strings.requester}
          value={record && `${record.requester.displayName}, ${record.requester.establishmentName}`}
        />
        <Detail label={strings.expertGroup} value={record?.targetGroupName ?? targetGroup?.name} />
        <Detail label={strings.owner} value={record?.assignedExpert?.displayName} />
        <Detail label={strings.consent} value={strings.consents[request.consent]} />
      </DetailGrid>
    </Section>
  );
}

function IdentityCorrectionNotice({ record }: { record: RequestRecord }): ReactNode {
  const findLabel = useLabels('timeline');
  const correction = record.timeline
    .filter(({ action }) => action === 'request.patientCorrected')
    .at(-1);
  return (
    correction && (
      <Banner tone="warning" message={findLabel(correction.action, correction.details)} />
    )
  );
}
