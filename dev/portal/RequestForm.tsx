import type { ExpertGroup } from '@tele/contract/directory';
import {
  portalRequestContentSchema,
  portalRoutes,
  type PortalRequest,
} from '@tele/contract/portal';
import type { ReactElement } from 'react';
import type { PortalClient } from './portal-client';
import { SubmissionForm, type Submission } from './SubmissionForm';

interface Props {
  client: PortalClient;
  groups: ExpertGroup[];
}

export function RequestForm({ client, groups }: Props): ReactElement {
  function fileRequest({ id, fields, attachments }: Submission): Promise<PortalRequest> {
    const { requesterIdentifier = '', targetGroupId, question, consent, ...patient } = fields;
    const content = { type: 'generic', urgency: 'routine', targetGroupId, question, consent };
    return client.callRoute(portalRoutes.filePortalRequest, {
      requestId: id,
      requesterIdentifier,
      request: portalRequestContentSchema.parse({ ...content, patient }),
      attachments,
    });
  }

  const defaultGroup = groups.find(({ specialty }) => specialty === 'generic');
  return (
    <SubmissionForm client={client} submitLabel="File the request" onSubmit={fileRequest}>
      <label>
        Identifier of the professional
        <input name="requesterIdentifier" defaultValue="gp" required />
      </label>
      <label>
        Expert group
        <select name="targetGroupId" defaultValue={defaultGroup?.id}>
          {groups.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <label>
        Last name <input name="lastName" required />
      </label>
      <label>
        First name <input name="firstName" required />
      </label>
      <label>
        Birth date <input name="birthDate" type="date" required />
      </label>
      <label>
        Sex
        <select name="sex">
          <option value="U">Unknown</option>
          <option value="F">Female</option>
          <option value="M">Male</option>
        </select>
      </label>
      <label>
        Clinical question <textarea name="question" required />
      </label>
      <label>
        Consent
        <select name="consent">
          <option value="patient">The patient agreed</option>
          <option value="representative">A representative agreed</option>
        </select>
      </label>
    </SubmissionForm>
  );
}
