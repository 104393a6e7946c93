import type { RequestType } from '@tele/contract/requests';
import { useMemo } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useAppNavigation } from '../../runtime/navigation';
import { useIsDeskWidth } from '../../ui/theme';

interface RequestNavigation {
  startDraft: (type?: RequestType) => void;
  /** Returns to the Requests tab, and opens the case beside it or above it. */
  showRequest: (requestId: string, mailbox?: 'sent') => void;
}

export function useRequestNavigation(): RequestNavigation {
  const navigation = useAppNavigation();
  const isDeskWidth = useIsDeskWidth();
  return useMemo(
    () => ({
      startDraft(type = 'generic') {
        navigation.navigate('NewRequest', { draftId: generateUuid(), type });
      },
      showRequest(requestId, mailbox) {
        const params = {
          ...(mailbox && { mailbox }),
          requestId: isDeskWidth ? requestId : undefined,
        };
        navigation.navigate('Tabs', { screen: 'Requests', params, merge: true }, { pop: true });
        if (!isDeskWidth) navigation.navigate('RequestDetail', { requestId });
      },
    }),
    [navigation, isDeskWidth],
  );
}
