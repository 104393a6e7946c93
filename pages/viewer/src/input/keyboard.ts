import type { ViewerPageMessage } from '@tele/contract/viewer';
import type { Host } from '../../../bridge/host';
import type { SliceNavigator } from '../state/navigator';
import type { ViewerStore } from '../state/store';
import { zoomImage } from './zoom';

const PAGE_FRAME_COUNT = 10;
const ZOOM_STEP = 1.25;

export function listenToKeyboard(
  store: ViewerStore,
  navigator: SliceNavigator,
  host: Host<ViewerPageMessage>,
): void {
  const actionsByKey: Record<string, () => void> = {
    ArrowUp: () => navigator.moveByFrames(-1),
    ArrowLeft: () => navigator.moveByFrames(-1),
    ArrowDown: () => navigator.moveByFrames(1),
    ArrowRight: () => navigator.moveByFrames(1),
    PageUp: () => navigator.moveByFrames(-PAGE_FRAME_COUNT),
    PageDown: () => navigator.moveByFrames(PAGE_FRAME_COUNT),
    Home: () => navigator.goToFrame(0),
    End: () => navigator.goToFrame(Infinity),
    '+': () => zoomImage(store, ZOOM_STEP),
    '-': () => zoomImage(store, 1 / ZOOM_STEP),
    Escape: () => host.postMessage({ type: 'close' }),
  };

  window.addEventListener('keydown', (event) => {
    const action = actionsByKey[event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    // Otherwise a focused slider would move a second time.
    event.preventDefault();
    action();
  });
}
