import { createContext, memo, useContext, type ReactElement, type ReactNode } from 'react';
import { Screen } from '../../../ui/Screen';
import { OfflineBanner } from '../../outbox/SyncBanners';
import { CaseBody } from './CaseBody';
import { CaseFooter } from './CaseFooter';
import { CaseBanners, CaseHeaderActions, CasePatient, CaseTitle } from './CaseHeader';
import { MissingCase } from './MissingCase';
import { useCase, type CaseData } from './use-case';

interface Props {
  /** Undefined renders the empty frame, which the next case then reuses. */
  requestId: string | undefined;
  onBack?: () => void;
}

const CaseContext = createContext<CaseData | undefined>(undefined);

/** Memoised and without `useAppNavigation`, so that a preloaded case is not rendered twice. */
export const CaseScreen = memo(function CaseScreen({ requestId, onBack }: Props): ReactElement {
  const caseData = useCase(requestId ?? '');
  if (requestId !== undefined && !caseData) {
    return <MissingCase key={requestId} requestId={requestId} onBack={onBack} />;
  }
  return (
    <CaseContext value={caseData}>
      <CaseFrame onBack={onBack} />
    </CaseContext>
  );
});

const CaseFrame = memo(function CaseFrame({ onBack }: Pick<Props, 'onBack'>): ReactElement {
  return (
    <Screen
      title={<CasePart component={CaseTitle} />}
      onBack={onBack}
      headerActions={<CasePart component={CaseHeaderActions} />}
      pinned={
        <>
          <CasePart component={CasePatient} />
          {onBack && <OfflineBanner />}
          <CasePart component={CaseBanners} />
        </>
      }
      footer={<CasePart component={CaseFooter} />}
    >
      <CasePart component={CaseBody} />
    </Screen>
  );
});

/** Keyed by request, so that no state passes from one patient to the next. */
function CasePart(props: { component: (caseData: CaseData) => ReactNode }): ReactNode {
  const caseData = useContext(CaseContext);
  return caseData && <props.component key={caseData.request.id} {...caseData} />;
}
