import { useState, type ReactElement } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useRow, useSession } from '../../../sync/hooks';
import { putRow, SINGLE_ROW_ID } from '../../../sync/tables';
import { listChoices } from '../../../ui/ChoiceField';
import { SegmentedTabs } from '../../../ui/SegmentedTabs';
import { SplitView } from '../../../ui/SplitView';
import { useIsDeskWidth } from '../../../ui/theme';
import { AuditLog } from './AuditLog';
import { PatientSearch } from './PatientSearch';
import { auditStrings } from './strings';
import { auditSubjectTable, type AuditSubject } from './subject';
import { UserSearch } from './UserSearch';

export function AuditScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const strings = useStrings(auditStrings);
  const isDeskWidth = useIsDeskWidth();
  const shownSubject = useRow(auditSubjectTable, SINGLE_ROW_ID);
  const [kind, setKind] = useState<AuditSubject['kind']>('patient');

  async function showLog(subject: AuditSubject): Promise<void> {
    await store.write([
      putRow(auditSubjectTable, SINGLE_ROW_ID, { ...subject, searchId: generateUuid() }),
    ]);
    if (!isDeskWidth) navigation.navigate('AuditLog');
  }

  const tabs = (
    <SegmentedTabs tabs={listChoices(strings.subjects)} value={kind} onChange={setKind} />
  );
  const search =
    kind === 'patient' ? (
      <PatientSearch tabs={tabs} onSearch={(query) => void showLog({ kind, query })} />
    ) : (
      <UserSearch
        tabs={tabs}
        selectedId={isDeskWidth && shownSubject?.kind === 'user' ? shownSubject.user.id : undefined}
        onSelect={(user) => void showLog({ kind, user })}
      />
    );
  return <SplitView list={search} detail={<AuditLog />} />;
}
