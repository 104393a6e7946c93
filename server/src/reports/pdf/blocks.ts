import type { Field } from '../fields';
import type { Picture } from '../pictures';
import { COLORS, CONTENT_WIDTH, PAGE_MARGIN, TEXT_STYLES } from './styles';
import { drawText, measureTextHeight } from './text';

export const PICTURES_PER_ROW = 2;

const SECTION_GAP = 10;
const ROW_GAP = 5;
const COLUMN_GAP = 14;
const LABEL_WIDTH = 130;
const VALUE_BOX = {
  x: PAGE_MARGIN + LABEL_WIDTH + COLUMN_GAP,
  width: CONTENT_WIDTH - LABEL_WIDTH - COLUMN_GAP,
};
const PICTURE_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / PICTURES_PER_ROW;
const PICTURE_HEIGHT = 200;
const EMPTY_FRAME_HEIGHT = 40;
/** A taller field may continue on the next page. */
const MAX_UNBROKEN_FIELD_HEIGHT = 100;
/** This many characters exceed MAX_UNBROKEN_FIELD_HEIGHT, so the rest need not be measured. */
const MAX_MEASURED_LENGTH = 1200;

/** A part of the page body, drawn at `document.y`. */
export interface Block {
  /** The space that must remain for the block to start on the current page. */
  minHeight: number;
  draw(): Promise<void>;
}

/** Puts a ruled heading above `block`, so that the heading never ends a page. */
export function prependHeading(document: PDFKit.PDFDocument, title: string, block: Block): Block {
  const titleHeight = measureTextHeight(document, title, TEXT_STYLES.heading, CONTENT_WIDTH);
  return {
    minHeight: SECTION_GAP + titleHeight + ROW_GAP + block.minHeight,
    async draw() {
      await drawText(document, title, TEXT_STYLES.heading, { y: document.y + SECTION_GAP });
      document
        .moveTo(PAGE_MARGIN, document.y)
        .lineTo(PAGE_MARGIN + CONTENT_WIDTH, document.y)
        .stroke(COLORS.divider);
      document.y += ROW_GAP;
      await block.draw();
    },
  };
}

export function createFieldBlock(document: PDFKit.PDFDocument, field: Field): Block {
  const { label, value, note } = field;
  const valueStyle = field.isEmphasized ? TEXT_STYLES.strong : TEXT_STYLES.body;
  const labelHeight = measureTextHeight(document, label, TEXT_STYLES.label, LABEL_WIDTH);
  const valueHeight =
    measureTextHeight(document, value.slice(0, MAX_MEASURED_LENGTH), valueStyle, VALUE_BOX.width) +
    (note ? measureTextHeight(document, note, TEXT_STYLES.note, VALUE_BOX.width) : 0);
  return {
    minHeight: Math.min(Math.max(labelHeight, valueHeight), MAX_UNBROKEN_FIELD_HEIGHT),
    async draw() {
      const { y } = document;
      await drawText(document, label, TEXT_STYLES.label, { width: LABEL_WIDTH });
      await drawText(document, value, valueStyle, { ...VALUE_BOX, y });
      if (note) await drawText(document, note, TEXT_STYLES.note, VALUE_BOX);
      document.y += Math.max(labelHeight - valueHeight, 0) + ROW_GAP;
    },
  };
}

export function createPictureRowBlock(document: PDFKit.PDFDocument, pictures: Picture[]): Block {
  const frameHeight = pictures.some(({ jpeg }) => jpeg) ? PICTURE_HEIGHT : EMPTY_FRAME_HEIGHT;
  const captionOffset = frameHeight + ROW_GAP;
  const captionHeights = pictures.map(({ caption }) =>
    measureTextHeight(document, caption, TEXT_STYLES.note, PICTURE_WIDTH),
  );
  const height = captionOffset + Math.max(...captionHeights) + COLUMN_GAP;
  return {
    minHeight: height,
    async draw() {
      const { y } = document;
      for (const [index, { jpeg, caption }] of pictures.entries()) {
        const x = PAGE_MARGIN + index * (PICTURE_WIDTH + COLUMN_GAP);
        if (jpeg) {
          document.image(jpeg, x, y, { fit: [PICTURE_WIDTH, PICTURE_HEIGHT], valign: 'bottom' });
        } else {
          document.rect(x, y, PICTURE_WIDTH, frameHeight).stroke(COLORS.divider);
        }
        const captionBox = { x, y: y + captionOffset, width: PICTURE_WIDTH };
        await drawText(document, caption, TEXT_STYLES.note, captionBox);
      }
      document.y = y + height;
    },
  };
}
