import { ApiError, type CommandRoute, type ParsedRouteInput } from '@tele/contract/api';
import type { idSchema } from '@tele/contract/common';
import {
  handleUserRoute,
  runCommand,
  type CommandWork,
  type UserRouteCall,
} from '../platform/http/handlers';
import type { RouteHandler } from '../platform/http/register-route';
import { scheduleJob } from '../platform/jobs/job';
import { deleteChunksJobType } from './retention';
import {
  createIncompleteUploadError,
  getContentStorageKey,
  loadOwnUpload,
  processUploadBytes,
} from './upload-storage';

type UploadCommandRoute = CommandRoute<{ uploadId: typeof idSchema }>;

export interface VerifiedUpload {
  bytes: Buffer;
  sha256: string;
  /** Write objects under `${storageKey}/`. They are deleted if the command is never accepted. */
  storageKey: string;
}

/**
 * A command that consumes the upload `input.uploadId`. `storeContent` checks and stores the bytes
 * before the transaction, so that slow work holds no database connection. It can run repeatedly.
 */
export function handleUploadCommand<R extends UploadCommandRoute, Content>(
  route: R,
  storeContent: (call: UserRouteCall<R>, upload: VerifiedUpload) => Promise<Content>,
  execute: (work: CommandWork, input: ParsedRouteInput<R>, content: Content) => Promise<void>,
): RouteHandler {
  return handleUserRoute<UploadCommandRoute>(route, async (call) => {
    const { context, input } = call;
    const routeCall = call as UserRouteCall<R>;
    const upload = await loadOwnUpload(call.reader, input.uploadId);
    const { sha256 } = upload;
    if (sha256 === null) throw createIncompleteUploadError(upload);

    const storageKey = getContentStorageKey(upload);
    const stored = upload.isConsumed
      ? undefined
      : await processUploadBytes(context, upload, sha256, async (bytes) => ({
          content: await storeContent(routeCall, { bytes, sha256, storageKey }),
        }));

    return runCommand(route, call, async (work) => {
      if (!stored || !(await consumeUpload(work, upload.id))) {
        throw new ApiError(409, 'uploadConflict', `Another command used upload ${upload.id}`);
      }
      await execute(work, routeCall.input, stored.content);
    });
  });
}

/** Returns false when the upload was already consumed. */
async function consumeUpload(work: CommandWork, uploadId: string): Promise<boolean> {
  const { numUpdatedRows } = await work.db
    .updateTable('uploads')
    .set({ isConsumed: true, updatedAt: work.now })
    .where('id', '=', uploadId)
    .where('isConsumed', '=', false)
    .executeTakeFirstOrThrow();
  await scheduleJob(work, deleteChunksJobType, { uploadId });
  return numUpdatedRows > 0;
}
