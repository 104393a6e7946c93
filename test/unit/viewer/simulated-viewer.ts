import { range } from 'es-toolkit/math';
import { SegmentCache } from '../../../pages/viewer/src/loading/segment-cache';
import { buildStacks, type Segment } from '../../../pages/viewer/src/loading/stack';
import { SliceNavigator } from '../../../pages/viewer/src/state/navigator';
import { createViewerStore } from '../../../pages/viewer/src/state/store';

/** The proportions of a CT slice, in bytes instead of kilobytes. */
const SEGMENT_LENGTHS = [17, 44, 151];

interface SimulatedRequest {
  segments: Segment[];
  respond(): Promise<void>;
  fail(error: Error): Promise<void>;
}

/** The page's state and loader, with a network that the test drives. It needs jest's fake timers. */
export async function openSimulatedViewer({
  frameCount = 300,
  budgetBytes = Infinity,
  isVisible = true,
} = {}) {
  const frames = range(frameCount).map(() => ({ formatIndex: 0, segmentLengths: SEGMENT_LENGTHS }));
  const stacks = buildStacks('series', { formats: [{}], stacks: [{ frames }] });
  const cache = new SegmentCache(budgetBytes);
  const store = createViewerStore();
  const pendingRequests: SimulatedRequest[] = [];
  const requestedSegments: Segment[] = [];

  function deliverSegments(segments: Segment[]) {
    for (const segment of segments) cache.addSegment(segment, new Uint8Array(segment.byteLength));
    return jest.advanceTimersByTimeAsync(0);
  }

  function loadSegments(_stack, segments: Segment[]) {
    requestedSegments.push(...segments);
    return new Promise<void>((resolve, reject) => {
      pendingRequests.push({
        segments,
        respond() {
          resolve();
          return deliverSegments(segments);
        },
        fail(error) {
          reject(error);
          return deliverSegments([]);
        },
      });
    });
  }

  const loadSeries = async () => ({ stacks, openingFrameDelivery: Promise.resolve() });
  const navigator = new SliceNavigator(store, { loadSeries, loadSegments }, cache);
  navigator.setDecoder(() => ({ width: 1, height: 1, samples: new Uint8Array(1) }));
  store.setState({ isVisible });
  await navigator.openSeries('series');

  return {
    navigator,
    pendingRequests,
    requestedSegments,
    getState: store.getState,
    deliverFrame: (frameIndex: number) => deliverSegments(stacks[0].frames[frameIndex].segments),
    listCachedSegments: () =>
      stacks[0].frames.flatMap(({ segments }) =>
        segments.filter((segment) => cache.hasSegment(segment)),
      ),
    async respondUntilIdle() {
      while (pendingRequests.length > 0) await pendingRequests.shift().respond();
    },
  };
}
