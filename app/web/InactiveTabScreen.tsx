import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactElement } from 'react';
import { useStrings } from '../src/i18n/language';
import { defineStrings } from '../src/i18n/strings';
import { Button } from '../src/ui/Button';
import { EmptyState } from '../src/ui/EmptyState';

const inactiveTabStrings = defineStrings({
  en: { title: 'Tele-expertise is open in another tab', activate: 'Use it here' },
  fr: { title: 'Télé-expertise est ouvert dans un autre onglet', activate: 'L’utiliser ici' },
});

export function InactiveTabScreen({ onActivate }: { onActivate: () => void }): ReactElement {
  const strings = useStrings(inactiveTabStrings);
  return (
    <EmptyState icon={AppWindow} title={strings.title}>
      <Button label={strings.activate} onPress={onActivate} />
    </EmptyState>
  );
}
