import type { DisplayWindow, FrameFormat } from '@tele/contract/archive';
import { renderSamples } from '@tele/contract/viewer';
import type { DecodedFrame } from '../pixels/frame-decoder';
import { getWindow } from '../state/slice';
import { watchState, type ViewerStore } from '../state/store';
import { getImageRectangle } from '../state/viewport';
import { getElement } from './dom';

type Painter = (pixels: DecodedFrame, format: FrameFormat, window: DisplayWindow) => void;

export function createPainter(canvas: HTMLCanvasElement): Painter {
  let imageData: ImageData | undefined;
  return ({ width, height, samples }, format, window) => {
    if (imageData?.width !== width || imageData.height !== height) {
      imageData = new ImageData(width, height);
      canvas.width = width;
      canvas.height = height;
    }
    renderSamples(samples, format, window, imageData.data);
    canvas.getContext('2d', { alpha: false })?.putImageData(imageData, 0, 0);
  };
}

/** The canvas has the frame's own size and the compositor scales it, so zooming paints nothing. */
export function mountImage(store: ViewerStore): void {
  const stage = getElement('#stage');
  const canvas = getElement<HTMLCanvasElement>('#image');
  const paintPixels = createPainter(canvas);

  new ResizeObserver(() => {
    store.setState({ stageSize: { width: stage.clientWidth, height: stage.clientHeight } });
  }).observe(stage);

  watchState(store, ['slice', 'customWindow'], ({ slice, customWindow }) => {
    canvas.hidden = !slice;
    if (slice) paintPixels(slice.pixels, slice.frame.format, getWindow(slice, customWindow));
  });

  watchState(store, ['slice', 'camera', 'stageSize'], ({ slice, camera, stageSize }) => {
    if (!slice) return;
    const { format } = slice.frame;
    const { x, y, width, height } = getImageRectangle({ format, camera, stageSize });
    canvas.style.width = `${width}px`;
    canvas.style.height = `${height}px`;
    canvas.style.transform = `translate(${x}px, ${y}px)`;
  });
}
