import { formatPatientName } from '@tele/contract/patients';
import type { CaseReport } from '../case-report';
import { joinParts } from '../locale';
import { COLORS, CONTENT_WIDTH, PAGE_MARGIN, TEXT_STYLES } from './styles';
import { drawText, measureTextHeight } from './text';

const BAND_TOP = 32;
const BAND_PADDING = 8;
const BAND_TEXT_BOX = { x: PAGE_MARGIN + BAND_PADDING, width: CONTENT_WIDTH - 2 * BAND_PADDING };
const BODY_GAP = 22;
const CONTINUATION_OFFSET = 16;
const FOOTER_HEIGHT = 52;

/** The margins leave room for the identity band, whose height depends on the patient's name. */
export function computePageMargins(
  document: PDFKit.PDFDocument,
  report: CaseReport,
): PDFKit.PDFPage['margins'] {
  return {
    top: BAND_TOP + measureBandHeight(document, report) + BODY_GAP,
    bottom: FOOTER_HEIGHT + BODY_GAP,
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
  };
}

/**
 * Identifies every page, because printed pages get mixed. `continuedTitles` has, for each page, the
 * title of the section that continues from the page before.
 */
export async function drawPageFrames(
  document: PDFKit.PDFDocument,
  report: CaseReport,
  continuedTitles: (string | undefined)[],
): Promise<void> {
  const { texts } = report.locale;
  for (const [pageIndex, title] of continuedTitles.entries()) {
    document.switchToPage(pageIndex);
    // Text below the bottom margin would start a new page.
    document.page.margins.bottom = 0;
    await drawIdentityBand(document, report);
    if (title) {
      const y = document.page.margins.top - CONTINUATION_OFFSET;
      await drawText(document, texts.continued(title), TEXT_STYLES.label, { y });
    }
    await drawFooter(document, report, texts.page(pageIndex + 1, continuedTitles.length));
  }
}

async function drawIdentityBand(document: PDFKit.PDFDocument, report: CaseReport): Promise<void> {
  const { name, traits } = describePatient(report);
  document
    .rect(PAGE_MARGIN, BAND_TOP, CONTENT_WIDTH, measureBandHeight(document, report))
    .fill(COLORS.accentSurface);
  await drawText(document, name, TEXT_STYLES.strong, {
    ...BAND_TEXT_BOX,
    y: BAND_TOP + BAND_PADDING,
  });
  await drawText(document, traits, TEXT_STYLES.body, BAND_TEXT_BOX);
}

async function drawFooter(
  document: PDFKit.PDFDocument,
  report: CaseReport,
  pageLabel: string,
): Promise<void> {
  const { texts, timeZone, formatInstant } = report.locale;
  const lines = [
    joinParts([pageLabel, texts.title, report.request.id]),
    texts.generated(formatInstant(report.generatedAt), timeZone),
  ];
  const y = document.page.height - FOOTER_HEIGHT;
  await drawText(document, lines.join('\n'), TEXT_STYLES.note, { y });
}

function measureBandHeight(document: PDFKit.PDFDocument, report: CaseReport): number {
  const { name, traits } = describePatient(report);
  return (
    measureTextHeight(document, name, TEXT_STYLES.strong, BAND_TEXT_BOX.width) +
    measureTextHeight(document, traits, TEXT_STYLES.body, BAND_TEXT_BOX.width) +
    2 * BAND_PADDING
  );
}

function describePatient({ request, locale }: CaseReport): { name: string; traits: string } {
  const { patient } = request;
  const labels = locale.terms.patient;
  return {
    name: formatPatientName(patient),
    traits: joinParts([
      locale.texts.born(locale.formatDate(patient.birthDate)),
      locale.texts.sex(labels.sexes[patient.sex]),
      patient.localId && `${labels.localId} ${patient.localId}`,
      patient.isProvisional && labels.provisional,
    ]),
  };
}
