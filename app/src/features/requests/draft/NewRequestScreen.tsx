import { useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { useSession } from '../../../sync/hooks';
import { useExpertGroups } from '../../directory/expert-groups';
import { CaseScreen } from '../case/CaseScreen';
import { useCase } from '../case/use-case';
import { draftTable } from '../tables';
import { DraftForm } from './DraftForm';
import { createEmptyDraft } from './request-draft';

export function NewRequestScreen({ route }: ScreenProps<'NewRequest'>): ReactElement {
  return <DraftLoader key={route.params.draftId} route={route} />;
}

function DraftLoader({ route }: ScreenProps<'NewRequest'>): ReactElement {
  const { draftId, type = 'generic' } = route.params;
  const navigation = useAppNavigation();
  const { store, feed } = useSession();
  const groups = useExpertGroups();
  // The browser's history can lead back to the address of a draft that has since been sent.
  const isAlreadySent = useCase(draftId) !== undefined;
  const [initialDraft] = useState(
    () =>
      store.getRow(draftTable, draftId) ??
      (isAlreadySent ? undefined : createEmptyDraft(draftId, type, groups, feed.getServerTime())),
  );
  if (initialDraft) return <DraftForm initialDraft={initialDraft} />;
  return <CaseScreen requestId={draftId} onBack={() => navigation.goBack()} />;
}
