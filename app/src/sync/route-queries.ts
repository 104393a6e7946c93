import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Route, RouteInput, RouteOutput } from '@tele/contract/api';
import type * as z from 'zod';
import { useIsPreloaded } from '../runtime/visibility';
import type { ApiClient } from './api-client';
import { useSession } from './hooks';
import type { UserSession } from './user-session';

// For data that is read only online and never stored on the device.

type PagedRoute = Route & { output: z.ZodType<{ items: { id: string }[]; hasMore: boolean }> };

interface QueryOptions {
  /** The route is called again each time this becomes true. */
  isEnabled?: boolean;
  /** Keeps the last result on screen while the next input loads, as a search box needs. */
  keepsPreviousResult?: boolean;
}

const queryClients = new WeakMap<UserSession, QueryClient>();

function getQueryClient(session: UserSession): QueryClient {
  const client =
    queryClients.get(session) ??
    new QueryClient({
      defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
    });
  queryClients.set(session, client);
  return client;
}

export function useRouteQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { keepsPreviousResult }: Pick<QueryOptions, 'keepsPreviousResult'> = {},
): UseQueryResult<RouteOutput<R>> {
  const session = useSession();
  const isPreloaded = useIsPreloaded();
  return useQuery(
    {
      queryKey: [route.name, input],
      queryFn: ({ signal }) => session.api.callRoute(route, input, { signal }),
      enabled: !isPreloaded,
      placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    },
    getQueryClient(session),
  );
}

/** For a route that takes `afterId`. The result's `data` holds the items of every loaded page. */
export function usePagedRouteQuery<R extends PagedRoute>(
  route: R,
  input: RouteInput<R>,
  { isEnabled = true, keepsPreviousResult }: QueryOptions = {},
): UseInfiniteQueryResult<RouteOutput<R>['items']> {
  const session = useSession();
  const isPreloaded = useIsPreloaded();
  return useInfiniteQuery(
    {
      queryKey: [route.name, input],
      queryFn: ({ pageParam: afterId, signal }) =>
        session.api.callRoute(route, { ...input, afterId }, { signal }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ items, hasMore }) => (hasMore ? items.at(-1)?.id : undefined),
      select: ({ pages }) => pages.flatMap(({ items }) => items),
      enabled: isEnabled && !isPreloaded,
      placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    },
    getQueryClient(session),
  );
}

/** Returns a function that calls a route and then reloads every mounted query. */
export function useRouteMutation(): ApiClient['callRoute'] {
  const session = useSession();
  return async (route, input, config) => {
    const output = await session.api.callRoute(route, input, config);
    void getQueryClient(session).invalidateQueries();
    return output;
  };
}
