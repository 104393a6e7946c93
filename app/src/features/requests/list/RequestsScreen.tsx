import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation, type TabProps } from '../../../runtime/navigation';
import { EmptyState } from '../../../ui/EmptyState';
import { SplitView } from '../../../ui/SplitView';
import { useIsDeskWidth } from '../../../ui/theme';
import { useProfile } from '../../profile/use-profile';
import { CaseScreen } from '../case/CaseScreen';
import type { RequestSummary } from './request-summary';
import { RequestListPane } from './RequestListPane';
import { listStrings } from './strings';

export function RequestsScreen({ route, navigation: tab }: TabProps<'Requests'>): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(listStrings);
  const isDeskWidth = useIsDeskWidth();
  const isExpert = useProfile().groupIds.length > 0;
  const { mailbox = isExpert ? 'received' : 'sent', requestId } = route.params ?? {};

  const selectRequest = useCallback(
    ({ id, status }: RequestSummary) => {
      if (status === 'draft') navigation.navigate('NewRequest', { draftId: id });
      else if (isDeskWidth) tab.setParams({ requestId: id });
      else navigation.navigate('RequestDetail', { requestId: id });
    },
    [navigation, tab, isDeskWidth],
  );
  const closeCase = (): void => tab.setParams({ requestId: undefined });

  return (
    <SplitView
      onCloseDetail={requestId ? closeCase : undefined}
      list={
        <RequestListPane
          mailbox={mailbox}
          selectedId={requestId}
          onMailboxChange={(newMailbox) => tab.setParams({ mailbox: newMailbox })}
          onSelect={selectRequest}
        />
      }
      detail={
        requestId ? (
          <CaseScreen
            key={requestId}
            requestId={requestId}
            onBack={isDeskWidth ? undefined : closeCase}
          />
        ) : (
          <EmptyState icon={FileText} title={strings.selectRequest} />
        )
      }
    />
  );
}
