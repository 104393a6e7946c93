import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Slot } from '../../../runtime/Slot';
import { useIsPreloaded } from '../../../runtime/visibility';
import { CaseOverview, CaseRouting } from './CaseOverview';
import { Replies } from './Replies';
import { Timeline } from './Timeline';
import type { CaseData } from './use-case';
import { useReportOpening } from './use-report-opening';

export function CaseBody(caseData: CaseData): ReactElement {
  return (
    <>
      <Slot name="caseTopSection" props={caseData} />
      <CaseOverview {...caseData} />
      <Slot name="caseSection" props={caseData} />
      <Replies {...caseData} />
      <DeferredSections {...caseData} />
    </>
  );
}

/** These are rarely in view at first, so they and the report of the opening follow the first frame. */
function DeferredSections(caseData: CaseData): ReactNode {
  const { record } = caseData;
  const isPreloaded = useIsPreloaded();
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    if (!isPreloaded) startTransition(() => setHasPainted(true));
  }, [isPreloaded]);
  useReportOpening(hasPainted ? record : undefined);
  if (!hasPainted) return null;
  return (
    <>
      <CaseRouting {...caseData} />
      {record && <Timeline events={record.timeline} />}
    </>
  );
}
