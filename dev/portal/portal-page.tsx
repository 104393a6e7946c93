import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { portalRoutes } from '@tele/contract/portal';
import { useMemo, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { FiledRequest } from './FiledRequest';
import { createPortalClient } from './portal-client';
import { RequestForm } from './RequestForm';
import { SAMPLE_PORTAL_KEY } from './sample-key';

const POLL_INTERVAL_MS = 2000;

function PortalPage(): ReactElement {
  const [key, setKey] = useState(SAMPLE_PORTAL_KEY);
  const client = useMemo(() => createPortalClient(location.origin, key), [key]);
  const { data: directory } = useQuery({
    queryKey: ['groups', key],
    queryFn: () => client.callRoute(portalRoutes.listPortalGroups, {}),
  });
  const { data: page, error } = useQuery({
    queryKey: ['requests', key],
    queryFn: () => client.callRoute(portalRoutes.listPortalRequests, {}),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <>
      <header>
        <h1>Stand-in city–hospital portal</h1>
        <label>
          Portal key. A real portal keeps it on its server.
          <input value={key} onChange={(event) => setKey(event.target.value.trim())} />
        </label>
        <p role="alert">{error?.message}</p>
      </header>
      <main>
        <section>
          <h2>Ask for a general opinion</h2>
          {directory && <RequestForm client={client} groups={directory.groups} />}
        </section>
        <section>
          <h2>Filed requests</h2>
          {page?.items.length === 0 && <p>None yet.</p>}
          {page?.items
            .map((summary) => <FiledRequest key={summary.id} client={client} summary={summary} />)
            .reverse()}
        </section>
      </main>
    </>
  );
}

createRoot(document.body).render(
  <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { retry: false } } })}>
    <PortalPage />
  </QueryClientProvider>,
);
