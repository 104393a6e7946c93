import wasmUrl from '@cornerstonejs/codec-openjph/wasm?url';
import type { ViewerHostMessage, ViewerPageMessage } from '@tele/contract/viewer';
import { connectToHost } from '../../bridge/host';
import { listenToKeyboard } from './input/keyboard';
import { listenToPointer, listenToWheel } from './input/pointer';
import { OpeningClient } from './loading/opening-client';
import { SegmentCache } from './loading/segment-cache';
import { SeriesSource } from './loading/series-source';
import { createFrameDecoder } from './pixels/frame-decoder';
import { SliceNavigator } from './state/navigator';
import { createViewerStore, watchState } from './state/store';
import { watchViewings } from './state/viewings';
import { applyStyles } from './styles';
import { mountAnnotations } from './view/annotations';
import { getElement } from './view/dom';
import { mountImage } from './view/image';
import { mountLabels } from './view/labels';
import { mountOverlay } from './view/overlay';
import { mountPresets } from './view/presets';
import { mountSeriesList } from './view/series-list';
import { mountSlider } from './view/slider';
import { mountToolbar } from './view/toolbar';

const decoderCreation = createFrameDecoder(wasmUrl);
const host = connectToHost<{ host: ViewerHostMessage; page: ViewerPageMessage }>(receiveMessage);
const store = createViewerStore();
const cache = new SegmentCache();
const openingClient = new OpeningClient(host);
const source = new SeriesSource(openingClient, cache, location.origin);
const navigator = new SliceNavigator(store, source, cache);

function receiveMessage(message: ViewerHostMessage): void {
  switch (message.type) {
    case 'configure':
      navigator.applySettings(message.settings);
      break;
    case 'prepare':
      void navigator.openSeries(message.attachmentId);
      break;
    case 'show':
      // Opening first takes any other series off the canvas.
      void navigator.openSeries(message.attachmentId, message.keyImage);
      store.setState({ isVisible: true });
      break;
    case 'hide':
      store.setState({ isVisible: false });
      break;
    default:
      openingClient.receiveMessage(message);
  }
}

applyStyles();
mountLabels(store);
mountImage(store);
mountOverlay(store);
mountAnnotations(store);
mountSlider(store, navigator);
mountPresets(store);
mountToolbar(store, host);
listenToPointer(store, navigator);
listenToWheel(store, navigator);
listenToKeyboard(store, navigator, host);
watchViewings(store, (attachmentId) => host.postMessage({ type: 'viewed', attachmentId }));
watchState(store, ['isVisible'], ({ isVisible }) => {
  document.body.hidden = !isVisible;
  if (isVisible) getElement('#stage').focus();
});

decoderCreation.then(
  (decodeFrame) => {
    navigator.setDecoder(decodeFrame);
    mountSeriesList({ store, navigator, source, cache, decodeFrame });
  },
  () => host.postMessage({ type: 'failure' }),
);
