import { adminRoutes } from '@tele/contract/admin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { useRouteMutation } from '../../../sync/route-queries';
import { IconButton } from '../../../ui/IconButton';
import { QueryErrorBanner } from '../../../ui/QueryState';
import { Screen } from '../../../ui/Screen';
import { Detail, Section } from '../../../ui/Section';
import { ConfirmedButton } from '../ConfirmedButton';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { ArchiveLinkSection } from './ArchiveLinkSection';
import { establishmentStrings } from './strings';
import { useEstablishment } from './use-establishment';

export function EstablishmentScreen({ route }: ScreenProps<'AdminEstablishment'>): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(establishmentStrings);
  const mutate = useRouteMutation();
  const { establishment, query } = useEstablishment(route.params.establishmentId);
  if (!establishment) return <MissingRecordScreen query={query} />;

  async function deleteEstablishment(): Promise<void> {
    await mutate(adminRoutes.deleteEstablishment, route.params);
    navigation.goBack();
  }

  return (
    <Screen
      title={establishment.name}
      onBack={() => navigation.goBack()}
      headerActions={
        <IconButton
          label={strings.edit}
          icon={Pencil}
          onPress={() => navigation.navigate('AdminEstablishmentForm', route.params)}
        />
      }
      pinned={<QueryErrorBanner query={query} />}
    >
      <Section>
        <Detail label={strings.kind} value={strings.kinds[establishment.kind]} />
      </Section>
      <ArchiveLinkSection establishment={establishment} />
      <Section>
        <ConfirmedButton
          texts={strings.deletion}
          subject={establishment.name}
          icon={Trash}
          isDestructive
          onConfirm={deleteEstablishment}
        />
      </Section>
    </Screen>
  );
}
