import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import type { ScreenProps } from '../../runtime/navigation';
import { PhotoCapture } from '../attachments/camera/PhotoCapture';
import { UnavailableScreen } from '../attachments/UnavailableScreen';
import { roundStrings } from './strings';
import { useRoundItems } from './use-round-items';

export function RoundCameraScreen({ route }: ScreenProps<'RoundCamera'>): ReactElement {
  const { title } = useStrings(roundStrings);
  const item = useRoundItems().find(({ id }) => id === route.params.itemId);
  if (!item) return <UnavailableScreen title={title} />;
  return (
    <PhotoCapture
      key={item.id}
      patient={item.patient}
      destination={{ roundItemId: item.id }}
      photoCount={item.attachments.length}
    />
  );
}
