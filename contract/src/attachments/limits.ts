import { ApiError } from '../api';
import { MAX_ATTACHMENTS_PER_REQUEST, type AttachmentKind } from './schemas';

/** `attachments` are all those of one request. */
export function assertWithinAttachmentLimits(attachments: { kind: AttachmentKind }[]): void {
  for (const [kind, limit] of Object.entries(MAX_ATTACHMENTS_PER_REQUEST)) {
    const count = attachments.filter((attachment) => attachment.kind === kind).length;
    if (count > limit) {
      const message = `A request takes ${limit} attachments of kind "${kind}", got ${count}`;
      throw new ApiError(409, 'tooManyAttachments', message, { kind, limit: String(limit) });
    }
  }
}
