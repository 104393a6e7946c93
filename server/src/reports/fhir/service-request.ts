import type { ServiceRequest } from '@medplum/fhirtypes';
import type { Diagnosis, StoredStatus } from '@tele/contract/requests';
import { WHO_CITATION } from '@tele/contract/vocabulary';
import { addAttachmentReferences, addPictures } from './attachments';
import {
  buildIdentifier,
  HL7_CODE_SYSTEMS,
  LOINC,
  omitIfEmpty,
  type EntryReference,
} from './entries';
import { addObservations } from './observations';
import { addProfessional, type BundleScope } from './participants';

const ICD_11 = 'http://id.who.int/icd/release/11/mms';
const PATIENT_CONSENT_CODE = '59284-0';
const FINAL_STATUSES: Partial<Record<StoredStatus, ServiceRequest['status']>> = {
  closed: 'completed',
  cancelled: 'revoked',
};

export function addServiceRequest(scope: BundleScope): EntryReference {
  const { bundle, subject, request, locale } = scope;
  const { id, question, history, diagnosis } = request;
  return bundle.addResource({
    resourceType: 'ServiceRequest',
    id,
    identifier: [buildIdentifier(id)],
    status: FINAL_STATUSES[request.status] ?? 'active',
    intent: 'order',
    priority: request.type === 'stroke' ? 'stat' : request.urgency,
    code: { text: locale.terms.request.types[request.type] },
    subject,
    authoredOn: request.createdAt,
    requester: addProfessional(scope, request.requester),
    performer: [
      bundle.addResource({
        resourceType: 'CareTeam',
        id: request.targetGroupId,
        name: request.targetGroupName,
      }),
    ],
    reasonCode: question ? [{ text: question }] : undefined,
    reasonReference: diagnosis ? [addCondition(scope, diagnosis)] : undefined,
    supportingInfo: omitIfEmpty([
      ...(request.consent === 'emergency' ? [] : [addConsent(scope)]),
      ...addObservations(scope),
      ...addPictures(scope, scope.photos),
      ...addAttachmentReferences(scope),
    ]),
    note: history ? [{ text: history }] : undefined,
  });
}

/** The diagnosis is the requester's hypothesis, which the opinion may not confirm. */
function addCondition(scope: BundleScope, { code, title, uri }: Diagnosis): EntryReference {
  return scope.bundle.addResource({
    resourceType: 'Condition',
    verificationStatus: {
      coding: [{ system: `${HL7_CODE_SYSTEMS}/condition-ver-status`, code: 'provisional' }],
    },
    category: [
      {
        coding: [{ system: `${HL7_CODE_SYSTEMS}/condition-category`, code: 'encounter-diagnosis' }],
      },
    ],
    code: { coding: [{ system: ICD_11, code, display: title }] },
    subject: scope.subject,
    asserter: addProfessional(scope, scope.request.requester),
    note: [{ text: `${uri}\n${WHO_CITATION}` }],
  });
}

function addConsent({ bundle, subject, request, locale }: BundleScope): EntryReference {
  return bundle.addResource({
    resourceType: 'Consent',
    status: 'active',
    scope: { coding: [{ system: `${HL7_CODE_SYSTEMS}/consentscope`, code: 'treatment' }] },
    category: [{ coding: [{ system: LOINC, code: PATIENT_CONSENT_CODE }] }],
    patient: subject,
    dateTime: request.createdAt,
    performer: request.consent === 'patient' ? [subject] : undefined,
    policyRule: { text: locale.terms.request.consents[request.consent] },
  });
}
