import { MINUTE_MS } from '@tele/contract/common';
import { formatPatientName } from '@tele/contract/patients';
import type { AuditEvent } from '@tele/contract/privacy';
import type { ReactElement, ReactNode } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useLanguage, useStrings } from '../../../i18n/language';
import { Column } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { StaticRow } from '../../admin/StaticRow';
import { useAffiliationFormatter } from '../../directory/use-affiliation-formatter';
import { auditActionLabels } from './action-labels';
import { formatAuditDetails } from './format-details';
import { auditStrings } from './strings';

/** Enough to tell one patient's requests apart. */
const SHORT_ID_LENGTH = 8;

interface Props {
  event: AuditEvent;
  isUserShown: boolean;
}

export function AuditEventRow({ event, isUserShown }: Props): ReactElement {
  const { action, at, deviceAt, user, patient, requestId } = event;
  const language = useLanguage();
  const strings = useStrings(auditStrings);
  const actionLabels: Record<string, string> = useStrings(auditActionLabels);
  const formatAffiliation = useAffiliationFormatter();
  const { formatDate, formatDateTime } = useDateFormats();
  const isDeviceTimeShown =
    deviceAt !== null && Math.abs(Date.parse(at) - Date.parse(deviceAt)) > MINUTE_MS;
  const userText = user ? `${user.displayName} · ${formatAffiliation(user)}` : strings.noUser;
  return (
    <StaticRow>
      <Column gap="xxs" isFlexible>
        <Caption
          parts={[
            formatDateTime(at),
            isDeviceTimeShown && strings.deviceTime(formatDateTime(deviceAt)),
          ]}
        />
        <Text variant="strong" color={action.endsWith('.refused') ? 'danger' : 'text'}>
          {actionLabels[action] ?? action}
        </Text>
        {isUserShown && <Text selectable>{userText}</Text>}
        <Caption
          parts={[
            patient && `${formatPatientName(patient)}, ${formatDate(patient.birthDate)}`,
            requestId && strings.request(requestId.slice(0, SHORT_ID_LENGTH)),
            event.targetUserName,
            ...formatAuditDetails(event.details, language, formatDate),
          ]}
        />
      </Column>
    </StaticRow>
  );
}

function Caption({ parts }: { parts: (string | false | null)[] }): ReactNode {
  const text = parts.filter(Boolean).join(' · ');
  if (text === '') return null;
  return (
    <Text selectable variant="caption" color="muted">
      {text}
    </Text>
  );
}
