import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { useExpertGroups } from '../../directory/expert-groups';
import { directoryStrings } from '../../directory/strings';
import { requestStrings } from '../../requests/strings';
import { NamedRecordsScreen } from '../NamedRecordsScreen';
import type { AdminSectionProps } from '../sections';
import { groupStrings } from './strings';

export function GroupsSection({ onBack }: AdminSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(groupStrings);
  const { types } = useStrings(requestStrings);
  const { onDuty, nobodyOnDuty } = useStrings(directoryStrings);
  const groups = useExpertGroups();
  return (
    <NamedRecordsScreen
      texts={strings}
      records={groups}
      renderRecord={(group) => (
        <ListRow
          title={group.name}
          subtitle={`${types[group.specialty]} · ${group.onDuty ? onDuty : nobodyOnDuty}`}
          onPress={() => navigation.navigate('AdminGroup', { groupId: group.id })}
        />
      )}
      emptyState={
        <EmptyState icon={Stethoscope} title={strings.empty} description={strings.emptyHelp} />
      }
      onCreate={() => navigation.navigate('AdminGroupForm')}
      onBack={onBack}
    />
  );
}
