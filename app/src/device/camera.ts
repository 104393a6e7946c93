import type { ComponentType } from 'react';

export type CameraFacing = 'back' | 'front';
export type CameraFailure = 'denied' | 'unavailable';

/** An upright, unmirrored image in memory. */
export interface CapturedImage {
  width: number;
  height: number;
  /** `quality` is from 1 to 100. */
  encodeJpeg(options: { width: number; height: number; quality: number }): Promise<Uint8Array>;
  release(): void;
}

export interface CameraControls {
  hasTorch: boolean;
  captureImage(): Promise<CapturedImage>;
}

export interface ViewfinderProps {
  /** Mount a new viewfinder to change it. */
  facing: CameraFacing;
  isTorchOn: boolean;
  onReady: (controls: CameraControls) => void;
  onFailure: (failure: CameraFailure) => void;
}

/** It writes no file, and nothing to the gallery. */
export interface Camera {
  /** Asks for permission, fills its parent, and holds the camera until it unmounts. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
