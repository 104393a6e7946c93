import type { Mailbox, RequestType } from '@tele/contract/requests';

declare module '../../runtime/navigation' {
  interface TabParams {
    /** `requestId` is the case that was opened beside the list at desk width. */
    Requests: { mailbox?: Mailbox; requestId?: string } | undefined;
  }
  interface ScreenParams {
    /** Opens the draft `draftId`, or starts one of `type`. The request gets the same id. */
    NewRequest: { draftId: string; type?: RequestType };
    RequestDetail: { requestId: string };
  }
}
