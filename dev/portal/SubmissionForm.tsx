import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { PortalAttachment, PortalRequest } from '@tele/contract/portal';
import type { PropsWithChildren, ReactElement } from 'react';
import { NetworkError } from '../../app/src/sync/api-client';
import type { PortalClient } from './portal-client';

const MAX_RETRY_COUNT = 3;

export interface Submission {
  id: string;
  fields: Record<string, string>;
  attachments: Omit<PortalAttachment, 'photoView'>[];
}

interface Props extends PropsWithChildren {
  client: PortalClient;
  submitLabel: string;
  onSubmit: (submission: Submission) => Promise<PortalRequest>;
}

/** Sends its fields with the declared attachments, then uploads the content of each. */
export function SubmissionForm({ client, submitLabel, onSubmit, children }: Props): ReactElement {
  const queryClient = useQueryClient();
  const { mutate, error, isPending } = useMutation({
    async mutationFn({ id, fields, files }: ReturnType<typeof readForm>) {
      const attachments = files.map(({ attachment }) => attachment);
      const { id: requestId } = await onSubmit({ id, fields, attachments });
      for (const { attachment, file } of files) {
        const bytes = new Uint8Array(await file.arrayBuffer());
        await client.uploadAttachment({ requestId, attachmentId: attachment.id }, bytes);
      }
    },
    // A retry has the same ids, so it creates no duplicate.
    retry: (failureCount, cause) => cause instanceof NetworkError && failureCount < MAX_RETRY_COUNT,
    onSettled: () => queryClient.invalidateQueries(),
  });
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        const form = event.currentTarget;
        mutate(readForm(form), { onSuccess: () => form.reset() });
      }}
    >
      {children}
      <label>
        Photos (JPEG) and documents (PDF)
        <input name="files" type="file" accept="image/jpeg,application/pdf" multiple />
      </label>
      {error && <p role="alert">{error.message}</p>}
      <button disabled={isPending}>{submitLabel}</button>
    </form>
  );
}

function readForm(form: HTMLFormElement): Omit<Submission, 'attachments'> & {
  files: { file: File; attachment: Submission['attachments'][number] }[];
} {
  const data = new FormData(form);
  const files = (data.getAll('files') as File[]).filter(({ size }) => size > 0);
  data.delete('files');
  return {
    id: crypto.randomUUID(),
    fields: Object.fromEntries(data) as Record<string, string>,
    files: files.map((file) => ({
      file,
      attachment: {
        id: crypto.randomUUID(),
        kind: file.type === 'image/jpeg' ? 'photo' : 'file',
        fileName: file.name,
      },
    })),
  };
}
