import type { ViewerPageMessage } from '@tele/contract/viewer';
import type { Host } from '../../../bridge/host';
import { getWindow, isPreview } from '../state/slice';
import { setMeasurement, watchState, type ToolName, type ViewerStore } from '../state/store';
import { FITTED_CAMERA } from '../state/viewport';
import { getElement, setAttributes } from './dom';

const TOOL_NAMES: ToolName[] = ['browse', 'window', 'length', 'probe'];

export function mountToolbar(store: ViewerStore, host: Host<ViewerPageMessage>): void {
  for (const name of TOOL_NAMES) mountToolButton(store, name);
  mountToggle(store, '#tags-toggle', 'areTagsVisible');
  mountToggle(store, '#series-toggle', 'isSeriesListOpen');
  mountPinButton(store, host);
  mountResetZoomButton(store);
  mountClearLengthButton(store);
}

function mountToolButton(store: ViewerStore, name: ToolName): void {
  const button = getElement(`#${name}-tool`);
  button.addEventListener('click', () => store.setState({ tool: name, probePoint: undefined }));
  watchState(store, ['tool'], ({ tool }) =>
    setAttributes(button, { 'aria-pressed': tool === name }),
  );
}

function mountToggle(
  store: ViewerStore,
  selector: string,
  key: 'areTagsVisible' | 'isSeriesListOpen',
): void {
  const button = getElement(selector);
  button.addEventListener('click', () => store.setState((state) => ({ [key]: !state[key] })));
  watchState(store, [key], (state) => setAttributes(button, { 'aria-pressed': state[key] }));
}

function mountPinButton(store: ViewerStore, host: Host<ViewerPageMessage>): void {
  const button = getElement<HTMLButtonElement>('#pin');
  watchState(store, ['canPin', 'slice'], ({ canPin, slice }) => {
    button.hidden = !canPin;
    button.disabled = !slice || isPreview(slice);
  });

  button.addEventListener('click', () => {
    const { slice, customWindow, measurements } = store.getState();
    if (!slice) return;
    const keyImage = {
      attachmentId: slice.stack.attachmentId,
      stackIndex: slice.stack.index,
      frameIndex: slice.frame.index,
      window: getWindow(slice, customWindow),
      measurement: measurements.get(slice.frame) ?? null,
    };
    host.postMessage({ type: 'pin', keyImage });
  });
}

function mountResetZoomButton(store: ViewerStore): void {
  const button = getElement('#reset-zoom');
  button.addEventListener('click', () => store.setState({ camera: FITTED_CAMERA }));
  watchState(store, ['camera'], ({ camera }) => {
    button.hidden = camera.zoom === 1;
  });
}

function mountClearLengthButton(store: ViewerStore): void {
  const button = getElement('#clear-length');
  watchState(store, ['tool', 'slice', 'measurements'], ({ tool, slice, measurements }) => {
    button.hidden = !(tool === 'length' && slice && measurements.has(slice.frame));
  });

  button.addEventListener('click', () => {
    const { slice } = store.getState();
    if (slice) setMeasurement(store, slice.frame, null);
  });
}
