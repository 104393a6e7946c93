import { ApiError } from '@tele/contract/api';
import type { AttachmentDescriptor } from '@tele/contract/attachments';
import {
  ACTION_BY_REPLY_KIND,
  getNextStatus,
  type NewReply,
  type ReplyKind,
} from '@tele/contract/requests';
import { linkAttachments } from '../../attachments/link-attachments';
import type { UserWork } from '../../platform/context';
import { prepareQuery } from '../../platform/database/prepared-query';
import { emitEvent } from '../../platform/transaction';
import { lockRequest } from '../access';
import { updateRequest } from '../request-changes';
import { assertRoleAllows } from './guards';

interface ReplyInput {
  requestId: string;
  reply: NewReply;
  attachments?: AttachmentDescriptor[];
}

const AUDIT_ACTION_BY_KIND: Record<ReplyKind, string> = {
  opinion: 'opinion.given',
  question: 'question.asked',
  info: 'info.added',
};

interface NewReplyRow extends NewReply {
  keyImagesJson: string;
  requestId: string;
  authorId: string;
  isLate: boolean;
  createdAt: Date;
}

const insertReply = prepareQuery((db, row: NewReplyRow) => {
  const { id, kind, text, conclusion, requestId, authorId, isLate, createdAt } = row;
  const keyImages = row.keyImagesJson;
  return db
    .insertInto('replies')
    .values({ id, kind, text, conclusion, keyImages, requestId, authorId, isLate, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id');
});

/**
 * A reply can be written offline, so neither the status nor another owner refuses it: after closing
 * or cancelling it is kept as late, and it never displaces an owner.
 */
export async function addReply(
  work: UserWork,
  { requestId, reply, attachments }: ReplyInput,
): Promise<void> {
  const previousRequest = await lockRequest(work, requestId);
  const { id, kind } = reply;
  const action = ACTION_BY_REPLY_KIND[kind];
  assertRoleAllows(work, previousRequest, action);
  await linkAttachments(work, previousRequest, attachments);

  const isLate = previousRequest.isFinished;
  const authorId = work.user.id;
  const [insertedReply] = await insertReply(work.db, {
    ...reply,
    keyImagesJson: JSON.stringify(reply.keyImages),
    requestId,
    authorId,
    isLate,
    createdAt: work.now,
  });
  if (!insertedReply) throw new ApiError(409, 'duplicateReply', `Reply ${id} already exists`);

  const becomesOwner = kind !== 'info' && !isLate && previousRequest.assignedExpertId === null;
  const changes = {
    status: getNextStatus(previousRequest.status, action) ?? previousRequest.status,
    assignedExpertId: becomesOwner ? authorId : previousRequest.assignedExpertId,
  };
  const entry = { action: AUDIT_ACTION_BY_KIND[kind] };
  const request = await updateRequest(work, previousRequest, changes, entry);
  await emitEvent(work, 'replyAdded', { request, reply });
}
