import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import type { SlotProps } from '../../runtime/feature';
import { useAppNavigation } from '../../runtime/navigation';
import { Button } from '../../ui/Button';
import { useProfile } from '../profile/use-profile';
import { archiveStrings } from './strings';

export function ArchiveImportButton({
  requestId,
  runWithPatient,
}: SlotProps['attachmentSource']): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(archiveStrings);
  const { archiveLinked } = useProfile().establishment;
  const openScreen = (): void => navigation.navigate('ArchiveImport', { requestId });
  return (
    <Button
      label={strings.archiveImport}
      icon={Layers}
      variant="tile"
      // Nobody should have to type an identity only to learn that there is no archive.
      onPress={archiveLinked ? () => runWithPatient(openScreen) : openScreen}
    />
  );
}
