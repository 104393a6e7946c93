import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { splitParagraphs } from '../paragraphs';
import { CONTENT_WIDTH, PAGE_MARGIN, type TextStyle } from './styles';
import { splitTextRuns } from './text-runs';

const LINE_GAP = 2;
/** DejaVu's ascent in ems. Giving it to every font aligns the baselines of mixed runs. */
const ASCENT = 0.93;
/** As wide as the widest glyph of the fallback font. */
const EM_DASH = '—';
const ZERO_WIDTH_SPACE = '\u200b';

interface TextBox {
  x?: number;
  y?: number;
  width?: number;
}

/** Wraps `text`, continues it on new pages as needed, and leaves `document.y` below it. */
export async function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  { x = PAGE_MARGIN, y = document.y, width = CONTENT_WIDTH }: TextBox = {},
): Promise<void> {
  document.fontSize(style.size).fillColor(style.color);
  document.y = y;
  for (const paragraph of splitParagraphs(text)) {
    document.x = x;
    // The final space gives an empty paragraph, and a last line, the height of `style.font`.
    const runs = splitTextRuns(`${paragraph} `, style.font);
    for (const [index, run] of runs.entries()) {
      document.font(run.font).text(run.text, {
        width,
        lineGap: LINE_GAP,
        baseline: -ASCENT * style.size,
        continued: index < runs.length - 1,
        // With `features`, pdfkit shapes the run as a whole, which orders its words right to left.
        features: run.isRightToLeft ? [] : undefined,
      });
      // Layout is synchronous, and a long text must not delay an alert.
      await yieldToEventLoop();
    }
  }
}

export function measureTextHeight(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  width: number,
): number {
  const paragraphs = splitParagraphs(text).map((paragraph) =>
    splitTextRuns(paragraph, style.font)
      .map((run) => (run.font === style.font ? run.text : EM_DASH.repeat(run.text.length)))
      .join(ZERO_WIDTH_SPACE),
  );
  return document
    .font(style.font)
    .fontSize(style.size)
    .heightOfString(paragraphs.join('\n'), { width, lineGap: LINE_GAP });
}
