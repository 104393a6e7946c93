import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { formatPatientName } from '@tele/contract/patients';
import { portalRoutes, type PortalRequestSummary } from '@tele/contract/portal';
import { hasReport } from '@tele/contract/reports';
import { isFinalStatus } from '@tele/contract/requests';
import type { ReactNode } from 'react';
import type { PortalClient } from './portal-client';
import { SubmissionForm } from './SubmissionForm';

interface Props {
  client: PortalClient;
  summary: PortalRequestSummary;
}

export function FiledRequest({ client, summary }: Props): ReactNode {
  const requestId = summary.id;
  // Each read is audited, so the request is read again only when its summary changes.
  const { data: request } = useQuery({
    queryKey: ['request', summary],
    queryFn: () => client.callRoute(portalRoutes.getPortalRequest, { requestId }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const download = useMutation({
    async mutationFn() {
      const pdf = await client.downloadReport({ requestId, format: 'pdf' });
      const href = URL.createObjectURL(new Blob([pdf]));
      Object.assign(document.createElement('a'), { href, download: 'report.pdf' }).click();
    },
  });
  if (!request) return null;

  return (
    <article>
      <h3>{formatPatientName(request.patient)}</h3>
      <p>
        <b>{request.status}</b> · {request.requester.displayName} to {request.targetGroupName}
        {request.attachments.map(({ kind, uploadState }) => ` · ${kind} ${uploadState}`)}
      </p>
      {request.replies.map(({ id, kind, author, text, conclusion }) => (
        <p key={id}>
          <b>{`${author.displayName}, ${kind}${conclusion ? ` (${conclusion})` : ''}: `}</b>
          {text}
        </p>
      ))}
      {hasReport(request) && (
        <p>
          <button onClick={() => download.mutate()}>Download the PDF report</button>
        </p>
      )}
      {download.error && <p role="alert">{download.error.message}</p>}
      {!isFinalStatus(request.status) && (
        <SubmissionForm
          client={client}
          submitLabel="Add information"
          onSubmit={({ id: replyId, fields: { text = '' }, attachments }) =>
            client.callRoute(portalRoutes.addPortalInformation, {
              requestId,
              replyId,
              text,
              attachments,
            })
          }
        >
          <label>
            Further information <textarea name="text" required />
          </label>
        </SubmissionForm>
      )}
    </article>
  );
}
