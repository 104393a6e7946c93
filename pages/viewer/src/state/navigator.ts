import type { DisplayWindow, ResolutionLevel } from '@tele/contract/archive';
import type { KeyImage, ViewerSettings } from '@tele/contract/viewer';
import { AccessDeniedError } from '../loading/opening-client';
import { computeProgress, NO_PROGRESS } from '../loading/progress';
import type { SegmentCache } from '../loading/segment-cache';
import type { SeriesSource } from '../loading/series-source';
import { getItem, getMiddleFrame, type Stack } from '../loading/stack';
import { RETRY_DELAY_MS, StackLoader } from '../loading/stack-loader';
import type { FrameDecoder } from '../pixels/frame-decoder';
import { findFrameAtSamePosition } from './slice';
import { setMeasurement, type ViewerState, type ViewerStore } from './store';
import { clamp, FITTED_CAMERA } from './viewport';

/** Decides which slice is on screen, and keeps the loader focused on it. */
export class SliceNavigator {
  private readonly loader: StackLoader;
  private readonly savedViews = new Map<Stack, { index: number; window?: DisplayWindow }>();
  private decodeFrame?: FrameDecoder;
  /** Incremented by each change of stack, so that a slower, earlier one is dropped. */
  private generation = 0;

  constructor(
    private readonly store: ViewerStore,
    private readonly source: Pick<SeriesSource, 'loadSeries' | 'loadSegments'>,
    private readonly cache: SegmentCache,
  ) {
    this.loader = new StackLoader({
      source,
      cache,
      onSuccess: () => this.updateProgress(),
      onError: (error) => this.showError(error),
    });
    // Segments that arrive together are decoded once, at their best level.
    cache.subscribe(() => queueMicrotask(() => this.updateSlice()));
  }

  /** Loading does not wait for the decoder, which is the largest file of the page. */
  setDecoder(decodeFrame: FrameDecoder): void {
    this.decodeFrame = decodeFrame;
    this.updateSlice();
  }

  applySettings(settings: ViewerSettings): void {
    this.store.setState(settings);
    const { stack } = this.store.getState();
    const isListed = settings.seriesList.some((item) => item.attachmentId === stack?.attachmentId);
    if (stack && !isListed) this.closeStack('denied');
  }

  /** Without `keyImage`, the series that is already open stays where the user left it. */
  async openSeries(attachmentId: string, keyImage?: KeyImage): Promise<void> {
    if (keyImage || this.store.getState().stack?.attachmentId !== attachmentId) this.closeStack();
    const { generation } = this;
    try {
      const { stacks, openingFrameDelivery } = await this.source.loadSeries(attachmentId, keyImage);
      if (generation !== this.generation) return;
      if (keyImage) this.showKeyImage(getItem(stacks, keyImage.stackIndex), keyImage);
      else if (!this.store.getState().stack) this.showStack(getItem(stacks, 0));
      await openingFrameDelivery;
      this.updateProgress();
      this.focusLoader();
    } catch (error) {
      if (generation !== this.generation) return;
      this.showError(error);
      setTimeout(() => {
        const shouldRetry = generation === this.generation && this.store.getState().isVisible;
        if (shouldRetry) void this.openSeries(attachmentId, keyImage);
      }, RETRY_DELAY_MS);
    }
  }

  /** Between two stacks of one series, such as b=0 and b=1000, the position is kept. */
  openStack(stack: Stack): void {
    const { slice } = this.store.getState();
    const matchingFrame = slice && findFrameAtSamePosition(slice, stack);
    this.closeStack();
    const view = this.savedViews.get(stack);
    this.showStack(stack, matchingFrame ? { ...view, index: matchingFrame.index } : view);
    this.focusLoader();
  }

  /** `frameIndex` is clamped to the stack. */
  goToFrame(frameIndex: number): void {
    const { stack, requestedIndex: previousIndex } = this.store.getState();
    if (!stack) return;
    const requestedIndex = clamp(frameIndex, 0, stack.frames.length - 1);
    if (requestedIndex === previousIndex) return;
    this.store.setState({ requestedIndex });
    this.updateSlice();
    this.focusLoader();
  }

  moveByFrames(frameCount: number): void {
    this.goToFrame(this.store.getState().requestedIndex + frameCount);
  }

  private showKeyImage(stack: Stack, { frameIndex, window, measurement }: KeyImage): void {
    setMeasurement(this.store, getItem(stack.frames, frameIndex), measurement);
    this.showStack(stack, { index: frameIndex, window });
  }

  private showStack(stack: Stack, view = this.savedViews.get(stack)): void {
    const requestedIndex = view?.index ?? getMiddleFrame(stack).index;
    this.store.setState({ stack, requestedIndex, customWindow: view?.window });
    this.updateSlice();
    this.updateProgress();
  }

  private closeStack(fault?: ViewerState['fault']): void {
    const { stack, requestedIndex, customWindow } = this.store.getState();
    if (stack) this.savedViews.set(stack, { index: requestedIndex, window: customWindow });
    this.generation++;
    this.loader.stop();
    this.store.setState({
      fault,
      stack: undefined,
      slice: undefined,
      probePoint: undefined,
      progress: NO_PROGRESS,
      camera: FITTED_CAMERA,
    });
  }

  /** A page that is only prepared loads nothing beyond its first slice. */
  private focusLoader(): void {
    const { stack, requestedIndex, isVisible } = this.store.getState();
    if (stack && isVisible) this.loader.setFocus(stack, requestedIndex);
  }

  /** Decoding is synchronous and only of the requested frame, so no late frame can replace it. */
  private updateSlice(): void {
    const { stack, requestedIndex, slice, fault } = this.store.getState();
    if (!stack || !this.decodeFrame) return;
    const frame = getItem(stack.frames, requestedIndex);
    const segments = this.cache.getCodestreamPrefix(frame);
    if (segments.length === 0) return;
    const level = (segments.length - 1) as ResolutionLevel;
    if (slice?.frame === frame && slice.level >= level) return;

    try {
      const pixels = this.decodeFrame(segments, frame.format.sampleType, level);
      const otherFault = fault === 'decoding' ? undefined : fault;
      this.store.setState({ slice: { stack, frame, level, pixels }, fault: otherFault });
    } catch {
      this.store.setState({ slice: undefined, fault: 'decoding' });
    }
  }

  private updateProgress(): void {
    const { stack, requestedIndex, fault } = this.store.getState();
    if (!stack) return;
    const progress = computeProgress(stack, requestedIndex, this.cache);
    this.store.setState({ progress, fault: fault === 'network' ? undefined : fault });
  }

  private showError(error: unknown): void {
    if (error instanceof AccessDeniedError) this.closeStack('denied');
    else this.store.setState({ fault: 'network' });
  }
}
