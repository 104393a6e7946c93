import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useConnectionStatus } from '../../sync/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { EmbeddedViewer, type EmbeddedViewerProps } from './EmbeddedViewer';
import type { Presentation } from './presentation';
import { viewerStrings } from './strings';

/** The viewer's page, or the reason why it cannot load. A loaded page stays when offline. */
export function ViewerPage(props: Omit<EmbeddedViewerProps, 'onConnect' | 'onFailure'>): ReactNode {
  const { presentation } = props;
  const strings = { ...useStrings(commonStrings), ...useStrings(viewerStrings) };
  const isOffline = useConnectionStatus() === 'offline';
  const [isLoaded, setIsLoaded] = useState(false);
  // A failure is tied to its presentation, so that the next tap tries again by itself.
  const [failedPresentation, setFailedPresentation] = useState<Presentation>();

  function handleFailure(): void {
    setIsLoaded(false);
    setFailedPresentation(presentation);
  }

  if (failedPresentation !== presentation && (isLoaded || !isOffline)) {
    return (
      <EmbeddedViewer {...props} onConnect={() => setIsLoaded(true)} onFailure={handleFailure} />
    );
  }
  if (presentation.phase !== 'shown') return null;
  return isOffline ? (
    <EmptyState icon={WifiOff} title={strings.offline} description={strings.offlineHint} />
  ) : (
    <EmptyState icon={ImageOff} title={strings.failed}>
      <Button label={strings.retry} onPress={() => setFailedPresentation(undefined)} />
    </EmptyState>
  );
}
