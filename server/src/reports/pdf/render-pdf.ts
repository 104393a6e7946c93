import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { chunk } from 'es-toolkit/array';
import PDFDocument from 'pdfkit';
import type { CaseReport } from '../case-report';
import { listSections, type Section } from '../sections';
import {
  createFieldBlock,
  createPictureRowBlock,
  PICTURES_PER_ROW,
  prependHeading,
  type Block,
} from './blocks';
import { registerFonts } from './fonts';
import { computePageMargins, drawPageFrames } from './page-frame';
import { TEXT_STYLES } from './styles';
import { drawText } from './text';

export async function renderPdf(report: CaseReport): Promise<Buffer> {
  const { language, texts } = report.locale;
  const document = new PDFDocument({
    autoFirstPage: false,
    bufferPages: true,
    lang: language,
    // A browser keeps the title in its history, so it names no patient.
    info: { Title: texts.title, CreationDate: new Date(report.generatedAt) },
  });
  registerFonts(document);
  const pageOptions = { size: 'A4', margins: computePageMargins(document, report) };

  const continuedTitles: (string | undefined)[] = [];
  let continuedTitle: string | undefined;
  // pdfkit also adds pages by itself, in the middle of a long text.
  document.on('pageAdded', () => continuedTitles.push(continuedTitle));

  document.addPage(pageOptions);
  drawText(document, texts.title, TEXT_STYLES.title);
  for (const section of listSections(report)) {
    const title = texts[section.name];
    continuedTitle = undefined;
    for (const block of createSectionBlocks(document, title, section)) {
      if (document.y + block.minHeight > document.page.maxY()) document.addPage(pageOptions);
      continuedTitle = title;
      block.draw();
      // Layout is synchronous, and a long report must not delay an alert.
      await yieldToEventLoop();
    }
  }
  drawPageFrames(document, report, continuedTitles);
  document.end();
  return buffer(document);
}

function createSectionBlocks(
  document: PDFKit.PDFDocument,
  title: string,
  { fields, pictures }: Section,
): Block[] {
  return [
    ...fields.map((field) => createFieldBlock(document, field)),
    ...chunk(pictures, PICTURES_PER_ROW).map((row) => createPictureRowBlock(document, row)),
  ].map((block, index) => (index === 0 ? prependHeading(document, title, block) : block));
}
