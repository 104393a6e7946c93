import { useState } from 'react';
import type {
  CameraControls,
  CameraFacing,
  CameraFailure,
  ViewfinderProps,
} from '../../../device/camera';
import { useIsOnScreen } from '../../../runtime/visibility';

export interface CameraState {
  /** Whether to render the viewfinder. */
  isRunning: boolean;
  viewfinder: ViewfinderProps;
  controls: CameraControls | undefined;
  failure: CameraFailure | undefined;
  restart: () => void;
  changeFacing: (facing: CameraFacing) => void;
  toggleTorch: () => void;
}

export function useCameraState(): CameraState {
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [controls, setControls] = useState<CameraControls>();
  const [failure, setFailure] = useState<CameraFailure>();
  const isOnScreen = useIsOnScreen();

  function restart(): void {
    setControls(undefined);
    setFailure(undefined);
    setIsTorchOn(false);
  }

  return {
    // The permission prompt makes the app inactive, so a camera that is still starting stays.
    isRunning: !failure && (isOnScreen || !controls),
    viewfinder: { facing, isTorchOn, onReady: setControls, onFailure: setFailure },
    controls,
    failure,
    restart,
    changeFacing(newFacing) {
      restart();
      setFacing(newFacing);
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
  };
}
