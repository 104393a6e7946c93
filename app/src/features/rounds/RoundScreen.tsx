import { formatPatientName } from '@tele/contract/patients';
import BedDouble from 'lucide-react-native/icons/bed-double';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { useDateFormats } from '../../i18n/dates';
import { useStrings } from '../../i18n/language';
import { useAppNavigation } from '../../runtime/navigation';
import { useConnectionStatus } from '../../sync/hooks';
import { Button } from '../../ui/Button';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/Layout';
import { PressableRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SyncBanners } from '../outbox/SyncBanners';
import { TimeLeftBadge } from './RoundExpiry';
import { roundStrings } from './strings';
import { useRoundItems, type ListedRoundItem } from './use-round-items';

export function RoundScreen(): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(roundStrings);
  const isConnecting = useConnectionStatus() === 'connecting';
  const items = useRoundItems().filter(({ isUsedUp }) => !isUsedUp);
  const isEmpty = items.length === 0;
  return (
    <Screen
      title={strings.title}
      onBack={() => navigation.goBack()}
      pinned={<SyncBanners />}
      footer={
        <Button
          label={isEmpty ? strings.firstPatient : strings.nextPatient}
          icon={UserPlus}
          onPress={() => navigation.navigate('RoundItem', { itemId: generateUuid() })}
        />
      }
    >
      {isEmpty && isConnecting && <LoadingState />}
      {isEmpty && !isConnecting && (
        <EmptyState icon={BedDouble} title={strings.empty} description={strings.emptyHelp} />
      )}
      <View>
        {items.map((item) => (
          <RoundItemRow key={item.id} item={item} />
        ))}
      </View>
    </Screen>
  );
}

function RoundItemRow({ item }: { item: ListedRoundItem }): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(roundStrings);
  const { formatDate } = useDateFormats();
  return (
    <PressableRow onPress={() => navigation.navigate('RoundItem', { itemId: item.id })}>
      <Column gap="xs" isFlexible>
        <Text variant="strong">{formatPatientName(item.patient)}</Text>
        {item.note !== '' && <Text numberOfLines={1}>{item.note}</Text>}
        <Row canWrap>
          <Text variant="caption" color="muted">
            {`${formatDate(item.patient.birthDate)} · ${strings.photoCount(item.attachments.length)}`}
          </Text>
          <TimeLeftBadge remainingMs={item.remainingMs} />
        </Row>
      </Column>
    </PressableRow>
  );
}

export function OpenRoundButton(): ReactElement {
  const navigation = useAppNavigation();
  const { title } = useStrings(roundStrings);
  return <Button label={title} variant="plain" onPress={() => navigation.navigate('Round')} />;
}
