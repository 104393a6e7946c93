import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { useErrorCodeFormatter } from '../../runtime/labels';
import { useAppNavigation } from '../../runtime/navigation';
import { Banner } from '../../ui/Banner';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { adminStrings } from './strings';

/** Replaces a screen whose record does not exist, or has not been loaded by `query`. */
export function MissingRecordScreen({ query }: { query?: UseQueryResult }): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(adminStrings);
  const formatErrorCode = useErrorCodeFormatter();
  return (
    <Screen title={strings.heading} onBack={() => navigation.goBack()}>
      {query && (query.isFetching || query.isError) ? (
        <QueryState query={query} />
      ) : (
        <Banner message={formatErrorCode('notFound')} />
      )}
    </Screen>
  );
}
