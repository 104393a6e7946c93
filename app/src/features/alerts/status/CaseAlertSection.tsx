import { isFinalStatus, type RequestContent, type RequestRecord } from '@tele/contract/requests';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { Banner } from '../../../ui/Banner';
import { Section } from '../../../ui/Section';
import { useExpertGroups } from '../../directory/expert-groups';
import type { CaseData } from '../../requests/case/use-case';
import { PhoneButton } from '../PhoneButton';
import { undeliveredStrings } from '../undelivered/strings';
import { useUndeliveredAlerts } from '../undelivered/undelivered-alerts';
import { WithdrawButton } from '../undelivered/UndeliveredAlertScreen';
import { AlertProgress } from './AlertProgress';
import { LateArrivalBanner } from './OnsetClock';

export function CaseAlertSection({ request, record, role }: CaseData): ReactNode {
  if (request.urgency !== 'urgent') return null;
  if (!record) return <QueuedAlertNotice request={request} />;
  if (isFinalStatus(record.status)) return null;
  return role === 'requester' ? (
    <AlertProgress record={record} />
  ) : (
    <ExpertNotices record={record} />
  );
}

function QueuedAlertNotice({ request }: { request: RequestContent }): ReactNode {
  const strings = useStrings(undeliveredStrings);
  const group = useExpertGroups().find(({ id }) => id === request.targetGroupId);
  const isUndelivered = useUndeliveredAlerts().some(({ requestId }) => requestId === request.id);
  if (!isUndelivered) return null;
  return (
    <Section>
      <Banner tone="danger" message={`${strings.title}. ${strings.callNow}`} />
      <PhoneButton contact={group} variant="danger" />
      <WithdrawButton requestId={request.id} />
    </Section>
  );
}

function ExpertNotices({ record }: { record: RequestRecord }): ReactElement {
  const phone = record.stroke?.callbackPhone;
  return (
    <>
      <LateArrivalBanner record={record} />
      {phone !== undefined && (
        <Section>
          <PhoneButton contact={{ name: record.requester.displayName, phone }} />
        </Section>
      )}
    </>
  );
}
