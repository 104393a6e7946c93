import { buffer } from 'node:stream/consumers';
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
  await drawText(document, texts.title, TEXT_STYLES.title);
  for (const section of listSections(report)) {
    const title = texts[section.name];
    continuedTitle = undefined;
    for (const content of createSectionBlocks(document, section)) {
      const block = continuedTitle ? content : prependHeading(document, title, content);
      if (document.y + block.minHeight > document.page.maxY()) document.addPage(pageOptions);
      continuedTitle = title;
      await block.draw();
    }
  }
  await drawPageFrames(document, report, continuedTitles);
  document.end();
  return buffer(document);
}

/** One at a time, because creating a block measures its text on the event loop. */
function* createSectionBlocks(
  document: PDFKit.PDFDocument,
  { fields, pictures }: Section,
): Generator<Block> {
  for (const field of fields) yield createFieldBlock(document, field);
  for (const row of chunk(pictures, PICTURES_PER_ROW)) yield createPictureRowBlock(document, row);
}
