import { randomUUID } from 'node:crypto';
import type { Bundle } from '@medplum/fhirtypes';
import { uniqBy } from 'es-toolkit/array';
import type { CaseReport } from '../case-report';
import { listSections, type Section } from '../sections';
import { buildIdentifier, BundleEntries, type EntryReference } from './entries';
import { buildNarrative } from './narrative';
import { addPatient, addProfessional } from './participants';
import { addCommunications, addDiagnosticReport, CONSULT_NOTE, getReportStatus } from './replies';
import { addServiceRequest } from './service-request';

/** Builds a FHIR R4 document. */
export function buildFhirBundle(report: CaseReport, pdf: Buffer): Bundle {
  const { request, opinions, locale, generatedAt } = report;
  const bundle = new BundleEntries();
  const scope = { ...report, bundle, subject: addPatient(bundle, report) };
  const serviceRequest = addServiceRequest(scope);
  const diagnosticReport = addDiagnosticReport(scope, serviceRequest, pdf);
  const sectionEntries: Partial<Record<Section['name'], EntryReference[]>> = {
    request: [serviceRequest],
    opinion: [diagnosticReport],
    latestOpinion: [diagnosticReport],
    // Unlike `exchange`, this section exists in every report.
    times: addCommunications(scope, serviceRequest),
  };

  // A document starts with its Composition.
  const header = new BundleEntries();
  header.addResource({
    resourceType: 'Composition',
    language: locale.language,
    identifier: buildIdentifier(request.id),
    status: getReportStatus(scope),
    type: { coding: [CONSULT_NOTE] },
    subject: scope.subject,
    date: request.updatedAt,
    author: uniqBy(opinions, ({ author }) => author.id).map(({ author }) =>
      addProfessional(scope, author),
    ),
    title: locale.texts.title,
    section: listSections(report).map((section) => ({
      title: locale.texts[section.name],
      text: buildNarrative(section),
      entry: sectionEntries[section.name],
    })),
  });
  return {
    resourceType: 'Bundle',
    identifier: buildIdentifier(randomUUID()),
    type: 'document',
    timestamp: generatedAt,
    entry: [...header.entries, ...bundle.entries],
  };
}
