import {
  photoViewSchema,
  type AttachmentDescriptor,
  type PhotoView,
} from '@tele/contract/attachments';
import { isDermatologyType, type RequestType } from '@tele/contract/requests';

/** The views that a request of `type` prompts for and that `attachments` lack, in order. */
export function listMissingViews(
  type: RequestType,
  attachments: AttachmentDescriptor[],
): PhotoView[] {
  if (!isDermatologyType(type)) return [];
  return photoViewSchema.options.filter(
    (view) => !attachments.some(({ photoView }) => photoView === view),
  );
}
