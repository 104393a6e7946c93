import type { SegmentCache } from '../loading/segment-cache';
import type { SeriesSource } from '../loading/series-source';
import { getMiddleFrame, type Stack } from '../loading/stack';
import type { FrameDecoder } from '../pixels/frame-decoder';
import type { SliceNavigator } from '../state/navigator';
import { watchState, type ViewerStore } from '../state/store';
import { STRINGS } from '../strings';
import { getElement, joinParts, setAttributes, setText } from './dom';
import { createPainter } from './image';

/** The width from which layout.css puts the list beside the image. */
const DESK_MEDIA_QUERY = '(min-width: 900px) and (min-height: 480px)';

interface Dependencies {
  store: ViewerStore;
  navigator: SliceNavigator;
  source: SeriesSource;
  cache: SegmentCache;
  decodeFrame: FrameDecoder;
}

/** One entry for each stack. Nothing is loaded for an entry until it scrolls into view. */
export function mountSeriesList(dependencies: Dependencies): void {
  const { store, navigator, source } = dependencies;
  const list = getElement('#series-list');
  const entriesByStack = new Map<Stack, HTMLElement>();

  function markCurrentEntry(): void {
    for (const [stack, entry] of entriesByStack) {
      setAttributes(entry, { 'aria-pressed': stack === store.getState().stack });
    }
  }

  /** Stands for the whole series until its manifest tells which stacks it has. */
  function createSeriesEntry(attachmentId: string, title: string): HTMLElement {
    const entry = createEntry(title, '', () => void navigator.openSeries(attachmentId));
    loadWhenVisible(entry, async () => {
      const { stacks } = await source.loadSeries(attachmentId);
      if (!entry.isConnected) return;
      entry.replaceWith(...stacks.map((stack) => createStackEntry(stack, title)));
      markCurrentEntry();
    });
    return entry;
  }

  function createStackEntry(stack: Stack, title: string): HTMLElement {
    const imageCount = STRINGS[store.getState().language].imageCount(stack.frames.length);
    const caption = joinParts([stack.label, imageCount], '\n');
    const entry = createEntry(title, caption, () => navigator.openStack(stack));
    entriesByStack.set(stack, entry);
    loadWhenVisible(entry, () => drawThumbnail(dependencies, stack, getElement('canvas', entry)));
    return entry;
  }

  store.setState({ isSeriesListOpen: matchMedia(DESK_MEDIA_QUERY).matches });
  watchState(store, ['isSeriesListOpen', 'isVisible'], ({ isSeriesListOpen, isVisible }) => {
    list.hidden = !(isSeriesListOpen && isVisible);
  });
  watchState(store, ['seriesList', 'language'], ({ seriesList }) => {
    entriesByStack.clear();
    list.replaceChildren(
      ...seriesList.map(({ attachmentId, title }) => createSeriesEntry(attachmentId, title)),
    );
  });
  watchState(store, ['stack'], markCurrentEntry);
}

function createEntry(title: string, caption: string, onClick: () => void): HTMLElement {
  const { content } = getElement<HTMLTemplateElement>('#series-entry');
  const entry = getElement('button', document.importNode(content, true));
  setText(getElement('strong', entry), title);
  setText(getElement('small', entry), caption);
  entry.addEventListener('click', onClick);
  return entry;
}

/** After a failure the entry still opens its series, and `load` runs when it next comes into view. */
function loadWhenVisible(entry: HTMLElement, load: () => Promise<void>): void {
  const observer = new IntersectionObserver((changes) => {
    if (!changes.some((change) => change.isIntersecting)) return;
    load().then(
      () => observer.disconnect(),
      () => undefined,
    );
  });
  observer.observe(entry);
}

async function drawThumbnail(
  { source, cache, decodeFrame }: Dependencies,
  stack: Stack,
  canvas: HTMLCanvasElement,
): Promise<void> {
  const frame = getMiddleFrame(stack);
  const [previewSegment] = frame.segments;
  if (!cache.hasSegment(previewSegment)) await source.loadSegments(stack, [previewSegment]);
  const pixels = decodeFrame(cache.getCodestreamPrefix(frame), frame.format.sampleType, 0);
  createPainter(canvas)(pixels, frame.format, frame.window);
}
