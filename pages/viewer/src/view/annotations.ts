import type { Language } from '@tele/contract/common';
import { formatDecimal, formatLength, type Point, type Size } from '@tele/contract/viewer';
import { isPreview, readPixelValues } from '../state/slice';
import { watchState, type Slice, type ViewerStore } from '../state/store';
import { clamp, convertToStagePoint } from '../state/viewport';
import { STRINGS } from '../strings';
import { getElement, joinParts, setAttributes, setText } from './dom';

/** Keeps a label clear of the finger that is on its point. */
const LABEL_OFFSET_PX = 40;
const LABEL_MARGIN_PX = { x: 56, y: 20 };

/** Draws the length measurement and the value under the pointer. */
export function mountAnnotations(store: ViewerStore): void {
  watchState(store, ['slice', 'measurements', 'camera', 'stageSize', 'language'], (state) => {
    const { slice, measurements, camera, stageSize, language } = state;
    const measurement = slice && !isPreview(slice) && measurements.get(slice.frame);
    getElement('#measurement').toggleAttribute('hidden', !measurement);
    if (!measurement) return;

    const viewport = { format: slice.frame.format, camera, stageSize };
    const start = convertToStagePoint(measurement.start, viewport);
    const end = convertToStagePoint(measurement.end, viewport);
    setAttributes(getElement('#measurement line'), {
      x1: start.x,
      y1: start.y,
      x2: end.x,
      y2: end.y,
    });
    const upperEnd = start.y < end.y ? start : end;
    drawLabel('#measurement text', formatLength(measurement, language), upperEnd, stageSize);
  });

  watchState(store, ['slice', 'probePoint', 'camera', 'stageSize', 'language'], (state) => {
    const { slice, probePoint, camera, stageSize, language } = state;
    const isShown = slice && !isPreview(slice) && probePoint;
    getElement('#probe').toggleAttribute('hidden', !isShown);
    if (!isShown) return;

    const point = convertToStagePoint(probePoint, {
      format: slice.frame.format,
      camera,
      stageSize,
    });
    setAttributes(getElement('#probe circle'), { cx: point.x, cy: point.y });
    drawLabel('#probe text', formatPixelValue(slice, probePoint, language), point, stageSize);
  });
}

function formatPixelValue(slice: Slice, point: Point, language: Language): string {
  const values = readPixelValues(slice, point).map((value) => formatDecimal(value, language));
  const unit = slice.frame.format.isHounsfield && STRINGS[language].hounsfieldUnit;
  return joinParts([values.join(' / '), unit], ' ');
}

function drawLabel(selector: string, text: string, anchor: Point, stageSize: Size): void {
  const label = getElement(selector);
  const hasRoomAbove = anchor.y - LABEL_OFFSET_PX >= LABEL_MARGIN_PX.y;
  setText(label, text);
  setAttributes(label, {
    x: clamp(anchor.x, LABEL_MARGIN_PX.x, stageSize.width - LABEL_MARGIN_PX.x),
    y: anchor.y + (hasRoomAbove ? -LABEL_OFFSET_PX : LABEL_OFFSET_PX),
  });
}
