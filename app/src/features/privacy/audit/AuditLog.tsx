import { HOUR_MS, parseTypedDate } from '@tele/contract/common';
import { formatPatientName } from '@tele/contract/patients';
import { privacyRoutes } from '@tele/contract/privacy';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { useErrorCodeFormatter } from '../../../runtime/labels';
import { useAppNavigation } from '../../../runtime/navigation';
import { useRow, useServerTime } from '../../../sync/hooks';
import { usePagedRouteQuery } from '../../../sync/route-queries';
import { SINGLE_ROW_ID } from '../../../sync/tables';
import { EmptyState } from '../../../ui/EmptyState';
import { PagedList } from '../../../ui/PagedList';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { FilterBar } from '../../admin/FilterBar';
import { AuditEventRow } from './AuditEventRow';
import { auditStrings } from './strings';
import { auditSubjectTable, type AuditSubject } from './subject';

interface Props {
  onBack?: () => void;
}

export function AuditLogScreen(): ReactElement {
  const navigation = useAppNavigation();
  return <AuditLog onBack={() => navigation.goBack()} />;
}

export function AuditLog({ onBack }: Props): ReactElement {
  const strings = useStrings(auditStrings);
  const subject = useRow(auditSubjectTable, SINGLE_ROW_ID);
  if (subject) return <SubjectLog key={subject.searchId} subject={subject} onBack={onBack} />;
  const emptyState = <EmptyState icon={ScrollText} title={strings.noSubject} />;
  if (!onBack) return emptyState;
  return (
    <Screen title={strings.title} onBack={onBack}>
      {emptyState}
    </Screen>
  );
}

function SubjectLog({ subject, onBack }: Props & { subject: AuditSubject }): ReactElement {
  const strings = useStrings(auditStrings);
  const { formatDate } = useDateFormats();
  const formatErrorCode = useErrorCodeFormatter();
  const [untilText, setUntilText] = useState('');
  const { date, error } = parseTypedDate(untilText, useServerTime(HOUR_MS));
  const until = date && endOfDay(parseISO(date)).toISOString();

  const isPatient = subject.kind === 'patient';
  const query = usePagedRouteQuery(
    isPatient ? privacyRoutes.listPatientAuditEvents : privacyRoutes.listUserAuditEvents,
    isPatient ? { ...subject.query, until } : { userId: subject.user.id, until },
  );
  const title = isPatient
    ? `${formatPatientName(subject.query)}, ${formatDate(subject.query.birthDate)}`
    : subject.user.displayName;

  return (
    <Screen
      title={title}
      onBack={onBack}
      hasOwnScrolling
      pinned={
        <FilterBar>
          <SearchField
            label={strings.until}
            icon={Calendar}
            keyboardType="numbers-and-punctuation"
            hint={untilText && error ? formatErrorCode(error) : undefined}
            value={untilText}
            onChangeText={setUntilText}
          />
        </FilterBar>
      }
    >
      <PagedList
        query={query}
        renderItem={(event) => <AuditEventRow event={event} isUserShown={isPatient} />}
        emptyState={
          <EmptyState icon={ScrollText} title={strings.empty} description={strings.emptyHelp} />
        }
      />
    </Screen>
  );
}
