import type { Point } from '@tele/contract/viewer';
import type { ViewerStore } from '../state/store';
import { moveCamera } from '../state/viewport';

/** Zooms by `factor`, and moves what was under the stage point `from` to `to`. */
export function transformImage(store: ViewerStore, from: Point, to: Point, factor = 1): void {
  const { slice, camera, stageSize } = store.getState();
  if (!slice) return;
  const viewport = { format: slice.frame.format, camera, stageSize };
  store.setState({ camera: moveCamera(viewport, from, to, factor) });
}

/** Zooms around `point`, or around the centre of the stage. */
export function zoomImage(store: ViewerStore, factor: number, point?: Point): void {
  const { width, height } = store.getState().stageSize;
  const center = point ?? { x: width / 2, y: height / 2 };
  transformImage(store, center, center, factor);
}
