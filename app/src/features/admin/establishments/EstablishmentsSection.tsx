import { adminRoutes } from '@tele/contract/admin';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useRouteQuery } from '../../../sync/route-queries';
import { ListRow } from '../../../ui/ListRow';
import { QueryState } from '../../../ui/QueryState';
import { NamedRecordsScreen } from '../NamedRecordsScreen';
import type { AdminSectionProps } from '../sections';
import { archiveLinkStrings, establishmentStrings } from './strings';

export function EstablishmentsSection({ onBack }: AdminSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(establishmentStrings);
  const { linked } = useStrings(archiveLinkStrings);
  const query = useRouteQuery(adminRoutes.listEstablishments, {});
  return (
    <NamedRecordsScreen
      texts={strings}
      records={query.data?.establishments ?? []}
      renderRecord={({ id: establishmentId, name, kind, archiveUrl }) => (
        <ListRow
          title={name}
          subtitle={archiveUrl ? `${strings.kinds[kind]} · ${linked}` : strings.kinds[kind]}
          onPress={() => navigation.navigate('AdminEstablishment', { establishmentId })}
        />
      )}
      // A loaded list holds at least the administrator's own establishment.
      emptyState={<QueryState query={query} />}
      onCreate={() => navigation.navigate('AdminEstablishmentForm')}
      onBack={onBack}
    />
  );
}
