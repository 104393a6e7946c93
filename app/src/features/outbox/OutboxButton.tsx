import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { useAppNavigation } from '../../runtime/navigation';
import { IconButton } from '../../ui/IconButton';
import { outboxStrings } from './strings';

export function OutboxButton(): ReactElement {
  const navigation = useAppNavigation();
  const { title } = useStrings(outboxStrings);
  return (
    <IconButton label={title} icon={CloudUpload} onPress={() => navigation.navigate('Outbox')} />
  );
}
