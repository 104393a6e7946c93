import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { Camera, CapturedImage, ViewfinderProps } from '../camera';

declare global {
  // From the Image Capture specification, which TypeScript's DOM types leave out.
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

/** The browser picks the nearest size that the camera has. Its default is 640 × 480. */
const IDEAL_SIZE = { width: { ideal: 4032 }, height: { ideal: 3024 } };
const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

export function createBrowserCamera(): Camera {
  return { Viewfinder };
}

function Viewfinder({ facing, isTorchOn, onReady, onFailure }: ViewfinderProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const hasTorch = track?.getCapabilities().torch === true;
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    let isMounted = true;
    let videoTrack: MediaStreamTrack | undefined;
    async function startCamera(): Promise<void> {
      const facingMode = facing === 'back' ? 'environment' : 'user';
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { ...IDEAL_SIZE, facingMode },
      });
      [videoTrack] = stream.getVideoTracks();
      if (!isMounted || !videoRef.current) return videoTrack?.stop();
      videoTrack?.addEventListener('ended', () => reportFailure('unavailable'));
      videoRef.current.srcObject = stream;
      setTrack(videoTrack);
    }
    startCamera().catch((error: Error) => {
      if (isMounted) reportFailure(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
    });
    return () => {
      isMounted = false;
      videoTrack?.stop();
    };
  }, [facing]);

  useEffect(() => {
    if (!hasTorch) return;
    // The camera stays usable when its torch refuses.
    track.applyConstraints({ advanced: [{ torch: isTorchOn }] }).catch(() => undefined);
  }, [track, hasTorch, isTorchOn]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={VIDEO_STYLE}
      onPlaying={({ currentTarget: video }) =>
        onReady({ hasTorch, captureImage: () => captureFrame(video) })
      }
    />
  );
}

async function captureFrame(video: HTMLVideoElement): Promise<CapturedImage> {
  const bitmap = await createImageBitmap(video);
  return {
    width: bitmap.width,
    height: bitmap.height,
    async encodeJpeg({ width, height, quality }) {
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) throw new Error(`No 2D context for a canvas of ${width} × ${height}`);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
      return new Uint8Array(await blob.arrayBuffer());
    },
    release: () => bitmap.close(),
  };
}
