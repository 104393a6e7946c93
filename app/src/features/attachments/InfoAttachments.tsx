import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStrings } from '../../i18n/language';
import type { SlotProps } from '../../runtime/feature';
import { AttachmentList } from './gallery/AttachmentList';
import { AttachmentPicker } from './picker/AttachmentPicker';
import { attachmentStrings } from './strings';
import { useRequestAttachments } from './use-attachments';

/** The picker and the selected attachments of the Add info that is being written. */
export function InfoAttachments({
  request,
  draft,
  onChange,
}: SlotProps['replyComposerTool']): ReactNode {
  const strings = useStrings(attachmentStrings);
  const attachments = useRequestAttachments(request.id).filter(({ isSelected }) => isSelected);
  const hasAttachments = attachments.length > 0;

  // A reply needs a text, and images that follow an alert should not wait for one to be typed.
  const fillEmptyText = useEffectEvent(() => {
    if (draft.text.trim() === '') onChange({ ...draft, text: strings.defaultInfoText });
  });
  useEffect(() => {
    if (hasAttachments) fillEmptyText();
  }, [hasAttachments]);

  if (draft.kind !== 'info') return null;
  return (
    <>
      <AttachmentList attachments={attachments} />
      <AttachmentPicker requestId={request.id} patient={request.patient} />
    </>
  );
}
