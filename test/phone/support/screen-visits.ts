import { randomUUID } from 'node:crypto';
import type { AccountName } from '../../../dev/sample/directory';
import { openAttachmentSource, type PhoneApp } from './phone-app';
import type { SampleRecords } from './sample-records';

/** `expectedText` appears only once the screen has its data. */
type ScreenVisit = [
  name: string,
  expectedText: RegExp,
  buildParams?: (records: SampleRecords) => object,
  prepareApp?: (app: PhoneApp, records: SampleRecords) => Promise<void>,
];

const conversationParams = ({ conversationId }: SampleRecords) => ({ conversationId });
const roundItemParams = ({ roundItemId }: SampleRecords) => ({ itemId: roundItemId });
const strokeParams = ({ strokeRequestId }: SampleRecords) => ({ requestId: strokeRequestId });
const dermParams = ({ dermRequestId }: SampleRecords) => ({ requestId: dermRequestId });
const userParams = ({ userId }: SampleRecords) => ({ userId });
const groupParams = ({ groupId }: SampleRecords) => ({ groupId });
const establishmentParams = ({ establishmentId }: SampleRecords) => ({ establishmentId });

export const expectedTextsByAdminSection: Record<string, RegExp> = {
  users: /Dr Antoine Diallo/,
  groups: /Dermatology, Valmont/,
  establishments: /CHU de Valmont/,
  import: /CSV/,
  activity: /Stroke/,
  tickets: /No open tickets/,
  portal: /No portal yet/,
};

export const visitsByAccount: Partial<Record<AccountName, ScreenVisit[]>> = {
  emergency: [
    ['Requests', /G\. R\. 1948/],
    ['RequestDetail', /Sudden right arm weakness/, strokeParams],
    ['NewRequest', /NIHSS/, () => ({ draftId: randomUUID(), type: 'stroke' })],
    ['NewRequest', /Lesion site/, () => ({ draftId: randomUUID(), type: 'derm' })],
    ['CorrectPatient', /Last name/, ({ patientId }) => ({ patientId })],
    [
      'ArchiveImport',
      /Accession/i,
      strokeParams,
      (app, { strokeRequestId }) => openAttachmentSource(app, strokeRequestId, 'Archive import'),
    ],
    ['Viewer', /Lebœuf/i, ({ seriesId }) => ({ attachmentId: seriesId })],
    ['Outbox', /Outbox/],
    ['Messages', /Stroke network/],
    ['Conversation', /Saturday shift/, conversationParams],
    ['ConversationMembers', /Dr Sofia Renaud/, conversationParams],
    ['AddConversationMembers', /No colleague found/, conversationParams],
    ['NewMessage', /Dr Sofia Renaud/],
    ['NewGroupConversation', /Dr Sofia Renaud/],
    ['ChangePassword', /New password/],
    ['Authenticator', /authenticator app/i],
    ['Devices', /This device/],
    [
      'Camera',
      /Lebœuf/i,
      dermParams,
      (app, { dermRequestId }) => openAttachmentSource(app, dermRequestId, 'Camera'),
    ],
    ['Photo', /Lebœuf/i, ({ photoId }) => ({ attachmentId: photoId })],
    ['Round', /Left heel/],
    ['RoundItem', /Lebœuf/i, roundItemParams],
    ['RoundCamera', /Lebœuf/i, roundItemParams],
  ],
  dermatologist: [
    ['RequestDetail', /Left shin/, dermParams],
    ['Profile', /Dr Mei Laurent/],
  ],
  admin: [
    ['Admin', /Establishments/],
    ...Object.entries(expectedTextsByAdminSection).map(([section, expectedText]): ScreenVisit => [
      'AdminSection',
      expectedText,
      () => ({ section }),
    ]),
    ['AdminUser', /Dr Claire Vasseur/, userParams],
    ['AdminUserForm', /Profession/, userParams],
    ['AdminGroup', /Dr Claire Vasseur/, groupParams],
    ['AdminGroupForm', /Backup/, groupParams],
    ['AdminAddMembers', /Dr Antoine Diallo/, groupParams],
    ['AdminEstablishment', /Hôpital de Brémont/, establishmentParams],
    ['AdminEstablishmentForm', /Hospital/, establishmentParams],
    ['AdminArchiveForm', /DICOMweb/, establishmentParams],
  ],
  auditor: [
    ['Audit', /Patient/i],
    ['AuditLog', /Audit/],
  ],
};
