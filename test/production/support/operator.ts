import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@tele/contract/accounts';
import { adminRoutes } from '@tele/contract/admin';
import { createApiClient } from '../../../app/src/sync/api-client';
import { SAMPLE_PASSWORD } from '../../../dev/sample/directory';
import type { StoredSeries } from '../../../dev/stand-ins/archive/series';
import type { Orthanc } from '../../interop/support/orthanc';
import { waitForLinkToken } from '../../support/accounts';
import { sendStaffList } from '../../support/admin';
import { signIn, type UserClient } from '../../support/user-client';
import { runShellScript, type Deployment } from './deployment';

const STAFF_LIST = `Identifier;Name;Email;Profession;Establishment;Groups
gp;Dr Paul Garnier;gp@region.example;Médecin;CHU de Valmont;
dermatologist;Dr Mei Laurent;dermatologist@region.example;Médecin;CHU de Valmont;Dermatology`;

/** Returns the password link that the command prints. */
export async function createFirstAdministrator({ settings }: Deployment) {
  const { stdout } = await runShellScript(
    `npm run admin:create -- --identifier admin --email admin@region.example \
      --name "Nadia Perrin" --establishment "CHU de Valmont"`,
    settings,
  );
  return /^https:\S+/m.exec(stdout)[0];
}

/** Links `orthanc`, creates the dermatology group and imports the staff. Returns the group's id. */
export async function fillDirectory(admin: UserClient, orthanc: Orthanc) {
  const { establishments } = await admin.callRoute(adminRoutes.listEstablishments, {});
  const establishmentId = establishments[0].id;
  await admin.callRoute(adminRoutes.linkArchive, { establishmentId, ...orthanc.link });
  const groupId = randomUUID();
  await admin.callRoute(adminRoutes.saveGroup, { groupId, name: 'Dermatology', specialty: 'derm' });
  await sendStaffList(admin, 'importStaff', Buffer.from(STAFF_LIST, 'latin1'));
  return { groupIds: { derm: groupId } };
}

/** Sets the password through the mailed link, and signs in. */
export async function acceptInvitation(deployment: Deployment, identifier: string) {
  await createApiClient(deployment.url).callRoute(accountRoutes.setPassword, {
    token: await waitForLinkToken(deployment, identifier),
    newPassword: SAMPLE_PASSWORD,
  });
  return signIn(deployment, identifier);
}

export async function storeSeries(orthanc: Orthanc, series: StoredSeries) {
  for (const instance of series.instances) await orthanc.storeInstance(await instance.loadFile());
}
