import { MAX_ATTACHMENTS_PER_REQUEST, type PhotoView } from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { CameraControls } from '../../../device/camera';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { cameraStrings } from './strings';
import { takePhoto, type TakenPhoto } from './take-photo';
import type { CameraState } from './use-camera-state';

const PHOTO_LIMIT = MAX_ATTACHMENTS_PER_REQUEST.photo;
const SHUTTER_SIZE = 72;

interface Props {
  camera: CameraState;
  patient: Patient;
  photoView: PhotoView | null;
  photoCount: number;
  onTaken: (photo: TakenPhoto) => void;
}

export function ShutterBar({
  camera: { controls },
  patient,
  photoView,
  photoCount,
  onTaken,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { feed } = useSession();
  const strings = { ...useStrings(commonStrings), ...useStrings(cameraStrings) };
  const capture = useAsyncAction(async (readyControls: CameraControls) =>
    onTaken(await takePhoto(readyControls, { patient, photoView, now: feed.getServerTime() })),
  );
  const isFull = photoCount >= PHOTO_LIMIT;
  const isDisabled = !controls || isFull || capture.isPending;

  return (
    <>
      {isFull && <Banner tone="warning" message={strings.limitReached(PHOTO_LIMIT)} />}
      {capture.error !== undefined && <Banner tone="danger" message={strings.captureFailed} />}
      <Row gap="lg">
        <Column isFlexible>
          <Text variant="label" aria-live="polite">
            {strings.photoCount(photoCount, PHOTO_LIMIT)}
          </Text>
        </Column>
        <Pressable
          role="button"
          aria-label={strings.takePhoto}
          disabled={isDisabled}
          onPress={() => controls && capture.run(controls)}
          style={({ pressed }) => [styles.shutter, (pressed || isDisabled) && styles.dimmed]}
        />
        <Column isFlexible>
          <Button
            label={strings.done}
            variant="secondary"
            isDisabled={capture.isPending}
            onPress={() => navigation.goBack()}
          />
        </Column>
      </Row>
    </>
  );
}

export function CameraToggles({ camera }: { camera: CameraState }): ReactElement {
  const strings = useStrings(cameraStrings);
  const { facing, isTorchOn } = camera.viewfinder;
  const otherFacing = facing === 'back' ? 'front' : 'back';
  return (
    <>
      {camera.controls?.hasTorch && (
        <IconButton
          label={isTorchOn ? strings.turnTorchOff : strings.turnTorchOn}
          icon={isTorchOn ? FlashlightOff : Flashlight}
          onPress={camera.toggleTorch}
        />
      )}
      <IconButton
        label={strings.switchTo[otherFacing]}
        icon={SwitchCamera}
        onPress={() => camera.changeFacing(otherFacing)}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: radii.full,
    borderWidth: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.onMedia,
  },
  dimmed: { opacity: 0.4 },
}));
