import type { RequestRow } from '../requests/tables';
import type { AttachmentRow } from './tables';

declare module '../platform/context' {
  interface DomainEvents {
    attachmentsLinked: { request: RequestRow; attachments: AttachmentRow[] };
  }
}
