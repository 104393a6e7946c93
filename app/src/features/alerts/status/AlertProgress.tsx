import { ALERT_REPEAT_INTERVAL_MS, type Alert } from '@tele/contract/alerts';
import { SECOND_MS } from '@tele/contract/common';
import type { RequestRecord } from '@tele/contract/requests';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { useRow, useServerTime } from '../../../sync/hooks';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import type { IconComponent } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import type { Tone } from '../../../ui/tokens';
import { useExpertGroups } from '../../directory/expert-groups';
import { formatHoursAndMinutes } from '../../requests/stroke/format-duration';
import { PhoneButton } from '../PhoneButton';
import { alertTable } from '../tables';
import { listExpertProgress, type ExpertProgress } from './expert-progress';
import { statusStrings } from './strings';

const STATE_BADGES: Record<ExpertProgress['state'], { tone: Tone; icon: IconComponent }> = {
  taken: { tone: 'success', icon: CircleCheck },
  opened: { tone: 'accent', icon: Eye },
  push: { tone: 'neutral', icon: Bell },
  sms: { tone: 'neutral', icon: MessageSquare },
  pending: { tone: 'neutral', icon: Send },
  none: { tone: 'warning', icon: BellOff },
};

/** Tells the requester who was alerted, who opened the case and who took it. */
export function AlertProgress({ record }: { record: RequestRecord }): ReactNode {
  const strings = useStrings(statusStrings);
  const alert = useRow(alertTable, record.id);
  const groups = useExpertGroups();
  const backupGroup = groups.find(({ id }) => id === alert?.backupGroupId);
  const owner = record.assignedExpert;
  return (
    <Section>
      {owner && <Banner tone="success" message={strings.hasCase(owner.displayName)} />}
      {!owner && alert && <WaitingBanners alert={alert} backupGroupName={backupGroup?.name} />}
      <PhoneButton contact={groups.find(({ id }) => id === record.targetGroupId)} />
      <PhoneButton contact={backupGroup} />
      {alert && (
        <Column role="list" aria-label={strings.alertedExperts} gap="sm">
          {listExpertProgress(record, alert).map(({ userId, displayName, state }) => (
            <Row key={userId} role="listitem">
              <Column isFlexible>
                <Text>{displayName}</Text>
              </Column>
              <Badge label={strings.states[state]} {...STATE_BADGES[state]} />
            </Row>
          ))}
        </Column>
      )}
    </Section>
  );
}

function WaitingBanners({
  alert,
  backupGroupName,
}: {
  alert: Alert;
  backupGroupName: string | undefined;
}): ReactElement {
  const strings = useStrings(statusStrings);
  const waitingMs = useServerTime(SECOND_MS).getTime() - Date.parse(alert.startedAt);
  if (alert.recipients.length === 0)
    return <Banner tone="danger" message={strings.nobodyAlerted} />;

  const isOverdue = waitingMs >= ALERT_REPEAT_INTERVAL_MS;
  const routingNotices = [
    alert.wasNobodyOnDuty && strings.nobodyOnDuty,
    backupGroupName && strings.backupAlerted(backupGroupName),
  ];
  return (
    <>
      <Banner
        tone={isOverdue ? 'danger' : 'accent'}
        message={isOverdue ? strings.overdue(formatHoursAndMinutes(waitingMs)) : strings.waiting}
      />
      <Banner tone="warning" message={routingNotices.filter(Boolean).join(' ')} />
    </>
  );
}
