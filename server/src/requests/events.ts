import type { NewReply } from '@tele/contract/requests';
import type { RequestRow } from './tables';

// In each event, `request` is the locked row after the change.
declare module '../platform/context' {
  interface DomainEvents {
    requestCreated: { request: RequestRow };
    requestOpened: { request: RequestRow };
    requestTaken: { request: RequestRow };
    requestRedirected: { request: RequestRow; previousRequest: RequestRow };
    /** The request was closed or cancelled. */
    requestFinished: { request: RequestRow };
    replyAdded: { request: RequestRow; reply: NewReply };
    /** `userIds` are the old and new participants. Republish the request's records to them. */
    requestAccessChanged: { request: RequestRow; userIds: string[] };
  }
}
