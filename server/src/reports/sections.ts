import type { Professional } from '@tele/contract/directory';
import type { Reply } from '@tele/contract/requests';
import type { CaseReport } from './case-report';
import { listClinicalFields } from './clinical-fields';
import { omitEmptyFields, type Field, type OptionalField } from './fields';
import { joinParts, type ReportLocale } from './locale';
import { describeSeries, type Picture } from './pictures';

export interface Section {
  name:
    | 'request'
    | 'clinicalDetails'
    | 'opinion'
    | 'latestOpinion'
    | 'earlierOpinion'
    | 'exchange'
    | 'keyImages'
    | 'photos'
    | 'otherAttachments'
    | 'times';
  fields: Field[];
  pictures: Picture[];
}

/** The content of the PDF, and the narrative of the FHIR document. No section is empty. */
export function listSections(report: CaseReport): Section[] {
  return [
    buildSection('request', listRequestFields(report)),
    buildSection('clinicalDetails', listClinicalFields(report)),
    ...listOpinionSections(report),
    buildSection('exchange', listExchangeFields(report)),
    buildSection('keyImages', [], report.keyImages),
    buildSection('photos', [], report.photos),
    buildSection('otherAttachments', listAttachmentFields(report)),
    buildSection('times', listTimeFields(report)),
  ].filter(({ fields, pictures }) => fields.length + pictures.length > 0);
}

function buildSection(
  name: Section['name'],
  fields: OptionalField[],
  pictures: Picture[] = [],
): Section {
  return { name, fields: omitEmptyFields(fields), pictures };
}

function listRequestFields({ request, locale }: CaseReport): OptionalField[] {
  const { texts } = locale;
  const labels = locale.terms.request;
  const { requester, assignedExpert } = request;
  return [
    {
      label: labels.type,
      value: joinParts([labels.types[request.type], labels.urgencies[request.urgency]]),
    },
    {
      label: texts.requester,
      value: describeProfessional(requester, locale),
      note: request.source === 'portal' ? texts.viaPortal : undefined,
    },
    { label: labels.expertGroup, value: request.targetGroupName },
    { label: texts.expert, value: assignedExpert && describeProfessional(assignedExpert, locale) },
    { label: labels.consent, value: labels.consents[request.consent] },
  ];
}

function listOpinionSections({ opinions, locale }: CaseReport): Section[] {
  const { texts, terms } = locale;
  const firstSectionName = opinions.length === 1 ? 'opinion' : 'latestOpinion';
  return opinions.map((opinion, index) =>
    buildSection(index === 0 ? firstSectionName : 'earlierOpinion', [
      {
        label: terms.request.conclusion,
        value: opinion.conclusion && terms.request.conclusions[opinion.conclusion],
        isEmphasized: index === 0,
      },
      { label: texts.opinion, value: opinion.text },
      {
        label: texts.givenBy,
        value: describeProfessional(opinion.author, locale),
        note: describeReplyTime(opinion, locale),
      },
    ]),
  );
}

function listExchangeFields({ request, locale }: CaseReport): Field[] {
  return request.replies
    .filter(({ kind }) => kind !== 'opinion')
    .map((reply) => ({
      label: locale.texts.replyKinds[reply.kind],
      value: reply.text,
      note: joinParts([reply.author.displayName, describeReplyTime(reply, locale)]),
    }));
}

function listAttachmentFields({ series, files, locale }: CaseReport): Field[] {
  const { texts } = locale;
  return [
    ...series.map((record) => ({
      label: texts.series,
      value: joinParts([
        describeSeries(record, locale),
        texts.frameCount(record.frameCount),
        record.refusals.length > 0 && texts.incompleteSeries,
      ]),
    })),
    ...files.map(({ fileName, uploadState }) => ({
      label: texts.file,
      value: joinParts([fileName ?? 'PDF', uploadState !== 'uploaded' && texts.notReceived]),
    })),
  ];
}

function listTimeFields({ request, locale }: CaseReport): OptionalField[] {
  const { timeline, requester, closeReason } = request;
  const labels: Partial<Record<string, string>> = locale.texts.events;
  const firstExpertOpening = timeline.find(
    ({ action, userId }) => action === 'request.opened' && userId !== requester.id,
  );
  const eventFields = timeline
    .filter((event) => event.action !== 'request.opened' || event === firstExpertOpening)
    .flatMap(({ action, at, userName }) => {
      const label = labels[action];
      return label ? [{ label, value: joinParts([locale.formatInstant(at), userName]) }] : [];
    });
  return [...eventFields, { label: locale.texts.closeReason, value: closeReason }];
}

function describeProfessional(professional: Professional, { terms }: ReportLocale): string {
  const { displayName, profession, establishmentName } = professional;
  return joinParts([displayName, terms.professions[profession], establishmentName]);
}

function describeReplyTime({ createdAt, isLate }: Reply, locale: ReportLocale): string {
  return joinParts([locale.formatInstant(createdAt), isLate && locale.texts.late]);
}
