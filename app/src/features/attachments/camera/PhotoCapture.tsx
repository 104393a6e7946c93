import type { PhotoView } from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import { useState, type ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { Banner } from '../../../ui/Banner';
import { Screen } from '../../../ui/Screen';
import { createStylesHook, DarkThemeProvider } from '../../../ui/theme';
import { PatientBand } from '../../patients/PatientBand';
import { ZoomableImage } from '../photo-viewer/ZoomableImage';
import type { AttachmentDestination } from '../save-attachment';
import { attachmentStrings } from '../strings';
import { CameraFailureNotice } from './CameraFailureNotice';
import { ReviewActions } from './ReviewActions';
import { CameraToggles, ShutterBar } from './ShutterBar';
import { cameraStrings } from './strings';
import type { TakenPhoto } from './take-photo';
import { useCameraState } from './use-camera-state';

interface Props {
  patient: Patient;
  destination: AttachmentDestination;
  photoCount: number;
  /** The views to prompt for, in order. */
  missingViews?: PhotoView[];
}

/** The camera screen: viewfinder, then review, for as many photos as the user takes. */
export function PhotoCapture({
  patient,
  destination,
  photoCount,
  missingViews = [],
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { Viewfinder } = useDevice().camera;
  const strings = { ...useStrings(attachmentStrings), ...useStrings(cameraStrings) };
  const camera = useCameraState();
  const [photo, setPhoto] = useState<TakenPhoto>();
  const [skippedViews, setSkippedViews] = useState<PhotoView[]>([]);
  const photoView = missingViews.find((view) => !skippedViews.includes(view)) ?? null;
  const isAiming = !photo && !camera.failure;

  return (
    <DarkThemeProvider>
      <StatusBar barStyle="light-content" />
      <Screen
        title={photo ? strings.review : strings.camera}
        hasOwnScrolling
        onBack={() => navigation.goBack()}
        headerActions={!photo && camera.failure !== 'denied' && <CameraToggles camera={camera} />}
        pinned={
          <>
            <PatientBand patient={photo?.descriptor.sourcePatient ?? patient} />
            {isAiming && photoView && (
              <Banner
                message={strings.prompts[photoView]}
                action={{
                  label: strings.skip,
                  onPress: () => setSkippedViews([...skippedViews, photoView]),
                }}
              />
            )}
          </>
        }
        footer={
          photo ? (
            <ReviewActions
              photo={photo}
              destination={destination}
              onClose={() => setPhoto(undefined)}
            />
          ) : (
            isAiming && (
              <ShutterBar {...{ camera, patient, photoView, photoCount }} onTaken={setPhoto} />
            )
          )
        }
      >
        <View style={styles.stage}>
          {camera.isRunning && <Viewfinder key={camera.viewfinder.facing} {...camera.viewfinder} />}
          {camera.failure && !photo && (
            <CameraFailureNotice failure={camera.failure} onRetry={camera.restart} />
          )}
          {photo && (
            <View style={styles.review}>
              <ZoomableImage uri={photo.reviewUri} label={strings.photo} />
            </View>
          )}
        </View>
      </Screen>
    </DarkThemeProvider>
  );
}

const useStyles = createStylesHook((colors) => ({
  stage: { flex: 1, backgroundColor: colors.media },
  review: { position: 'absolute', inset: 0, backgroundColor: colors.media },
}));
