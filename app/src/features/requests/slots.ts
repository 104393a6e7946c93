import type { NewReply } from '@tele/contract/requests';
import type { ReplyDraft } from './case/reply-drafts';
import type { CaseData } from './case/use-case';
import type { RequestDraft } from './draft/request-draft';

declare module '../../runtime/feature' {
  interface SlotProps {
    /** An `IconButton` in the header of the Requests tab. */
    requestListHeaderAction: object;
    requestListBanner: object;
    /** A `Button` beside New request. */
    requestListAction: object;
    /** A `Section` of the New request form, inside its Formik context. */
    draftSection: { draft: RequestDraft };
    /** Pinned under the patient's identity. */
    caseBanner: CaseData;
    /** A `Section` above the clinical details. */
    caseTopSection: CaseData;
    /** A `Section` between the clinical details and the replies. */
    caseSection: CaseData;
    /** An `IconButton` in the header of a case. */
    caseHeaderAction: CaseData;
    /** A secondary `Button` before the main actions of a case. */
    caseAction: CaseData;
    /** Controls under the text of the reply being written. */
    replyComposerTool: CaseData & { draft: ReplyDraft; onChange: (draft: ReplyDraft) => void };
    /** Content under the text of a reply. */
    replyContent: { requestId: string; reply: NewReply };
  }
}
