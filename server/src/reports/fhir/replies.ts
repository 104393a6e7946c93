import { addPictures } from './attachments';
import { buildIdentifier, LOINC, omitIfEmpty, type EntryReference } from './entries';
import { addProfessional, type BundleScope } from './participants';

export const CONSULT_NOTE = { system: LOINC, code: '11488-4' };

/** Every reply in order, opinions included. */
export function addCommunications(
  scope: BundleScope,
  serviceRequest: EntryReference,
): EntryReference[] {
  const { bundle, subject, request, locale } = scope;
  return request.replies.map(({ id, kind, text, author, createdAt, isLate }) =>
    bundle.addResource({
      resourceType: 'Communication',
      id,
      identifier: [buildIdentifier(id)],
      basedOn: [serviceRequest],
      status: 'completed',
      category: [{ text: locale.texts.replyKinds[kind] }],
      subject,
      sent: createdAt,
      sender: addProfessional(scope, author),
      payload: [{ contentString: text }],
      note: isLate ? [{ text: locale.texts.late }] : undefined,
    }),
  );
}

/** The latest opinion, with the key images and the PDF. */
export function addDiagnosticReport(
  scope: BundleScope,
  serviceRequest: EntryReference,
  pdf: Buffer,
): EntryReference {
  const { bundle, subject, request, opinions, locale } = scope;
  const [{ text, conclusion, author, createdAt }] = opinions;
  return bundle.addResource({
    resourceType: 'DiagnosticReport',
    identifier: [buildIdentifier(request.id)],
    basedOn: [serviceRequest],
    status: getReportStatus(scope),
    code: { coding: [CONSULT_NOTE], text: locale.texts.opinion },
    subject,
    issued: createdAt,
    resultsInterpreter: [addProfessional(scope, author)],
    media: omitIfEmpty(addPictures(scope, scope.keyImages).map((link) => ({ link }))),
    conclusion: text,
    conclusionCode: conclusion
      ? [{ text: locale.terms.request.conclusions[conclusion] }]
      : undefined,
    presentedForm: [
      { contentType: 'application/pdf', language: locale.language, data: pdf.toString('base64') },
    ],
  });
}

export function getReportStatus({ opinions }: BundleScope): 'final' | 'amended' {
  return opinions.length === 1 ? 'final' : 'amended';
}
