import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { Camera, CapturedImage, ViewfinderProps } from '../camera';

export function createPhoneCamera(): Camera {
  return { Viewfinder };
}

function Viewfinder({ facing, isTorchOn, onReady, onFailure }: ViewfinderProps): ReactNode {
  const { hasPermission, requestPermission } = useCameraPermission();
  const hasTorch = useCameraDevice(facing)?.hasTorch ?? false;
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg', quality: 1 });
  const outputs = useMemo(() => [photoOutput], [photoOutput]);
  // CameraX refuses a torch mode until its session runs.
  const [hasStarted, setHasStarted] = useState(false);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (hasPermission) return;
    requestPermission().then(
      (isGranted) => {
        if (!isGranted) reportFailure('denied');
      },
      () => reportFailure('unavailable'),
    );
  }, [hasPermission, requestPermission]);

  if (!hasPermission) return null;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <CameraView
      isActive
      device={facing}
      outputs={outputs}
      // A mirrored photo would swap the patient's left and right.
      mirrorMode="off"
      torchMode={hasTorch && hasStarted ? torchMode : undefined}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={StyleSheet.absoluteFill}
      onStarted={() => {
        setHasStarted(true);
        onReady({ hasTorch, captureImage: () => captureImage(photoOutput) });
      }}
      onError={() => onFailure('unavailable')}
    />
  );
}

async function captureImage(photoOutput: CameraPhotoOutput): Promise<CapturedImage> {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  return {
    width: image.width,
    height: image.height,
    async encodeJpeg({ width, height, quality }) {
      // On Android, resizing to the same size shares the bitmap instead of copying it.
      const resizedImage = width === image.width ? image : await image.resizeAsync(width, height);
      try {
        const { buffer } = await resizedImage.toEncodedImageDataAsync('jpg', quality);
        return new Uint8Array(buffer);
      } finally {
        if (resizedImage !== image) resizedImage.dispose();
      }
    },
    release: () => image.dispose(),
  };
}
