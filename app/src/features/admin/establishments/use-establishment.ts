import type { UseQueryResult } from '@tanstack/react-query';
import { adminRoutes, type ManagedEstablishment } from '@tele/contract/admin';
import { useRouteQuery } from '../../../sync/route-queries';

export function useEstablishment(establishmentId: string | undefined): {
  establishment: ManagedEstablishment | undefined;
  query: UseQueryResult;
} {
  const query = useRouteQuery(adminRoutes.listEstablishments, {});
  const establishment = query.data?.establishments.find(({ id }) => id === establishmentId);
  return { establishment, query };
}
