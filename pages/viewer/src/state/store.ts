import type { DisplayWindow, ResolutionLevel } from '@tele/contract/archive';
import type { Measurement, Point, Size, ViewerSettings } from '@tele/contract/viewer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { NO_PROGRESS, type Progress } from '../loading/progress';
import type { Frame, Stack } from '../loading/stack';
import type { DecodedFrame } from '../pixels/frame-decoder';
import { FITTED_CAMERA, type Camera } from './viewport';

export type ToolName = 'browse' | 'window' | 'length' | 'probe';

/** The pixels on the canvas. Every label is derived from this, never from the requested index. */
export interface Slice {
  stack: Stack;
  frame: Frame;
  level: ResolutionLevel;
  pixels: DecodedFrame;
}

export interface ViewerState extends ViewerSettings {
  /** False while the app keeps the page out of sight. */
  isVisible: boolean;
  stack?: Stack;
  /** The frame that the user asked for. `slice` follows as soon as any level of it is loaded. */
  requestedIndex: number;
  slice?: Slice;
  progress: Progress;
  fault?: 'network' | 'denied' | 'decoding';
  /** Replaces the series' own window. */
  customWindow?: DisplayWindow;
  camera: Camera;
  stageSize: Size;
  tool: ToolName;
  measurements: ReadonlyMap<Frame, Measurement>;
  /** The image point whose value is shown. */
  probePoint?: Point;
  areTagsVisible: boolean;
  isSeriesListOpen: boolean;
}

export type ViewerStore = StoreApi<ViewerState>;

export function createViewerStore(): ViewerStore {
  return createStore<ViewerState>(() => ({
    language: 'en',
    seriesList: [],
    canPin: false,
    isVisible: false,
    requestedIndex: 0,
    progress: NO_PROGRESS,
    camera: FITTED_CAMERA,
    stageSize: { width: 0, height: 0 },
    tool: 'browse',
    measurements: new Map(),
    areTagsVisible: true,
    isSeriesListOpen: false,
  }));
}

/** Calls `listener` now, and whenever one of `keys` changes. It can read no other key. */
export function watchState<Key extends keyof ViewerState>(
  store: ViewerStore,
  keys: Key[],
  listener: (state: Pick<ViewerState, NoInfer<Key>>) => void,
): void {
  listener(store.getState());
  store.subscribe((state, previousState) => {
    if (keys.some((key) => state[key] !== previousState[key])) listener(state);
  });
}

/** A frame has at most one measurement, and null removes it. */
export function setMeasurement(
  store: ViewerStore,
  frame: Frame,
  measurement: Measurement | null,
): void {
  const measurements = new Map(store.getState().measurements);
  if (measurement) measurements.set(frame, measurement);
  else measurements.delete(frame);
  store.setState({ measurements });
}
