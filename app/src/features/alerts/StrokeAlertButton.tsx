import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { Button } from '../../ui/Button';
import { requestStrings } from '../requests/strings';
import { useRequestNavigation } from '../requests/use-request-navigation';

export function StrokeAlertButton(): ReactElement {
  const { types } = useStrings(requestStrings);
  const { startDraft } = useRequestNavigation();
  return (
    <Button
      label={types.stroke}
      icon={Siren}
      variant="danger"
      isFlexible
      onPress={() => startDraft('stroke')}
    />
  );
}
