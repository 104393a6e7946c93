import { sumByteLengths } from '../../../pages/viewer/src/loading/loading-plan';
import { AccessDeniedError } from '../../../pages/viewer/src/loading/opening-client';
import { RETRY_DELAY_MS } from '../../../pages/viewer/src/loading/stack-loader';
import { openSimulatedViewer } from './simulated-viewer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loading order', () => {
  test('the slice in view is requested first, whole', async () => {
    const viewer = await openSimulatedViewer();

    expect(viewer.pendingRequests[0].segments).toMatchObject(
      [0, 1, 2].map((level) => ({ frameIndex: 150, level })),
    );
  });

  test('the stack follows at quarter, half and full size, each segment once', async () => {
    const viewer = await openSimulatedViewer();

    await viewer.respondUntilIdle();

    expect(viewer.requestedSegments.slice(3).map(({ level }) => level)).toEqual(
      [0, 1, 2].flatMap((level) => Array(299).fill(level)),
    );
    expect(viewer.getState().progress).toEqual({ previews: 1, total: 1 });
  });

  test('a slice that the user stops on goes ahead of the remaining previews', async () => {
    const viewer = await openSimulatedViewer();
    viewer.navigator.goToFrame(7);
    await jest.advanceTimersByTimeAsync(100);

    await viewer.pendingRequests.shift().respond();

    expect(viewer.pendingRequests.at(-1).segments).toMatchObject(
      [0, 1, 2].map((level) => ({ frameIndex: 7, level })),
    );
  });

  test('a page that is out of sight requests no segments', async () => {
    const viewer = await openSimulatedViewer({ isVisible: false });

    expect(viewer.requestedSegments).toEqual([]);
  });
});

describe('the slice on screen', () => {
  test('slice 20 stays when slice 19 arrives late', async () => {
    const viewer = await openSimulatedViewer();
    viewer.navigator.goToFrame(19);
    viewer.navigator.goToFrame(20);

    await viewer.deliverFrame(20);
    await viewer.deliverFrame(19);

    expect(viewer.getState().slice.frame.index).toBe(20);
  });

  test('keeps its own index while the requested one is loading', async () => {
    const viewer = await openSimulatedViewer();
    await viewer.deliverFrame(150);

    viewer.navigator.goToFrame(20);

    expect(viewer.getState()).toMatchObject({
      requestedIndex: 20,
      slice: { frame: { index: 150 } },
    });
  });

  test('is removed when its series leaves the case', async () => {
    const viewer = await openSimulatedViewer();
    await viewer.deliverFrame(150);

    viewer.navigator.applySettings({ language: 'en', seriesList: [], canPin: false });

    expect(viewer.getState()).toMatchObject({ slice: undefined, fault: 'denied' });
  });
});

describe('a stack that exceeds the memory budget', () => {
  const budgetBytes = 96_000;

  async function visitFrames(frameIndexes: number[]) {
    const viewer = await openSimulatedViewer({ frameCount: 2000, budgetBytes });
    for (const frameIndex of frameIndexes) {
      viewer.navigator.goToFrame(frameIndex);
      await viewer.respondUntilIdle();
    }
    return viewer;
  }

  test('stays within the budget', async () => {
    const viewer = await visitFrames([0, 700, 1999]);

    expect(sumByteLengths(viewer.listCachedSegments())).toBeLessThanOrEqual(budgetBytes);
  });

  test('keeps every preview', async () => {
    const viewer = await visitFrames([0, 700, 1999]);

    expect(viewer.listCachedSegments().filter(({ level }) => level === 0)).toHaveLength(2000);
  });

  test('loads an evicted slice again at full size', async () => {
    const viewer = await visitFrames([0, 1999, 0]);

    expect(viewer.getState().slice).toMatchObject({ frame: { index: 0 }, level: 2 });
  });
});

describe('failures', () => {
  test('a network failure is shown', async () => {
    const viewer = await openSimulatedViewer();

    await viewer.pendingRequests.shift().fail(new TypeError('Failed to fetch'));

    expect(viewer.getState().fault).toBe('network');
  });

  test('loading resumes by itself after a network failure', async () => {
    const viewer = await openSimulatedViewer();
    await viewer.pendingRequests.shift().fail(new TypeError('Failed to fetch'));

    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    await viewer.respondUntilIdle();

    expect(viewer.getState()).toMatchObject({ fault: undefined, progress: { total: 1 } });
  });

  test('lost access removes the slice from the screen', async () => {
    const viewer = await openSimulatedViewer();
    await viewer.pendingRequests.shift().respond();

    await viewer.pendingRequests.shift().fail(new AccessDeniedError());

    expect(viewer.getState()).toMatchObject({ slice: undefined, fault: 'denied' });
  });
});
