import type { SliceNavigator } from '../state/navigator';
import type { ViewerStore } from '../state/store';
import { FITTED_CAMERA } from '../state/viewport';
import { getElement } from '../view/dom';
import { getStagePoint, listenToGestures } from './gestures';
import { TOOLS } from './tools';
import { transformImage, zoomImage } from './zoom';

const DOUBLE_TAP_ZOOM = 2.5;
const WHEEL_PX_PER_FRAME = 24;
const WHEEL_PX_PER_DOUBLING = 200;

export function listenToPointer(store: ViewerStore, navigator: SliceNavigator): void {
  let stateBeforeDrag = store.getState();

  listenToGestures(getElement('#stage'), {
    startDrag(start) {
      stateBeforeDrag = store.getState();
      const { tool, slice, camera, stageSize } = stateBeforeDrag;
      if (!slice) return undefined;
      const viewport = { format: slice.frame.format, camera, stageSize };
      return TOOLS[tool]({ store, navigator, slice, viewport, start });
    },
    cancelDrag() {
      const { customWindow, measurements, probePoint, requestedIndex } = stateBeforeDrag;
      store.setState({ customWindow, measurements, probePoint });
      navigator.goToFrame(requestedIndex);
    },
    pinch: (from, to, factor) => transformImage(store, from, to, factor),
    doubleTap(point) {
      if (store.getState().camera.zoom > 1) store.setState({ camera: FITTED_CAMERA });
      else zoomImage(store, DOUBLE_TAP_ZOOM, point);
    },
  });
}

/** One notch moves one slice. With Ctrl, which a trackpad's pinch also sets, the wheel zooms. */
export function listenToWheel(store: ViewerStore, navigator: SliceNavigator): void {
  const stage = getElement('#stage');
  let accumulatedPx = 0;

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    if (event.ctrlKey) {
      zoomImage(store, 2 ** (-event.deltaY / WHEEL_PX_PER_DOUBLING), getStagePoint(stage, event));
      return;
    }
    accumulatedPx += event.deltaY;
    if (Math.abs(accumulatedPx) < WHEEL_PX_PER_FRAME) return;
    navigator.moveByFrames(Math.sign(accumulatedPx));
    accumulatedPx = 0;
  }
  stage.addEventListener('wheel', handleWheel, { passive: false });
}
