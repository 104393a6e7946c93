import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { CameraFailure } from '../../../device/camera';
import { useDevice } from '../../../device/context';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { cameraStrings } from './strings';

interface Props {
  failure: CameraFailure;
  onRetry: () => void;
}

export function CameraFailureNotice({ failure, onRetry }: Props): ReactElement {
  const { openSettings } = useDevice();
  const strings = { ...useStrings(commonStrings), ...useStrings(cameraStrings) };
  // A page cannot open the browser's settings, so there the link shows the way to them.
  const [isShowingSteps, setIsShowingSteps] = useState(false);
  return (
    <ScrollView>
      <EmptyState
        icon={CameraOff}
        title={strings.failureTitles[failure]}
        description={strings.failureHelp[failure]}
      >
        {failure === 'denied' && (
          <Button
            label={strings.openSettings}
            onPress={() => (openSettings ? void openSettings() : setIsShowingSteps(true))}
          />
        )}
        {isShowingSteps && <Banner tone="accent" message={strings.browserSettingsSteps} />}
        <Button label={strings.retry} variant="secondary" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
