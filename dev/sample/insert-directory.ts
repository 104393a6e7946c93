import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tele/contract/common';
import { once } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import { hashPassword } from '../../server/src/auth/passwords';
import { setUserGroups } from '../../server/src/directory/membership';
import { insertUser } from '../../server/src/directory/users';
import type { UnitOfWork } from '../../server/src/platform/context';
import {
  getSampleEmail,
  SAMPLE_PASSWORD,
  sampleAccounts,
  sampleBackupGroups,
  sampleEstablishments,
  sampleGroups,
  type AccountName,
  type EstablishmentName,
  type GroupName,
  type SampleAccount,
} from './directory';

export interface SampleIds {
  establishmentIds: Record<EstablishmentName, string>;
  groupIds: Record<GroupName, string>;
  userIds: Record<AccountName, string>;
}

const SAMPLE_DUTY_MS = 365 * DAY_MS;

const hashSamplePassword = once(() => hashPassword(SAMPLE_PASSWORD));

export async function insertSampleDirectory(work: UnitOfWork): Promise<SampleIds> {
  const establishments = mapValues(sampleEstablishments, (row) => ({ ...row, id: randomUUID() }));
  const groups = mapValues(sampleGroups, (row) => ({ ...row, id: randomUUID() }));
  const ids: SampleIds = {
    establishmentIds: mapValues(establishments, ({ id }) => id),
    groupIds: mapValues(groups, ({ id }) => id),
    userIds: mapValues(sampleAccounts, () => randomUUID()),
  };
  await work.db.insertInto('establishments').values(Object.values(establishments)).execute();
  await work.db.insertInto('expertGroups').values(Object.values(groups)).execute();
  for (const [group, backup] of sampleBackupGroups) {
    await work.db
      .updateTable('expertGroups')
      .set({ backupGroupId: ids.groupIds[backup] })
      .where('id', '=', ids.groupIds[group])
      .execute();
  }
  await insertAccounts(work, ids);
  return ids;
}

async function insertAccounts(work: UnitOfWork, ids: SampleIds): Promise<void> {
  const passwordHash = await hashSamplePassword();
  const accounts = Object.entries(sampleAccounts) as [AccountName, SampleAccount][];
  for (const [index, [identifier, account]] of accounts.entries()) {
    const userId = await insertUser(work.db, {
      id: ids.userIds[identifier],
      identifier,
      displayName: account.displayName,
      profession: account.profession ?? 'doctor',
      establishmentId: ids.establishmentIds[account.establishment],
      roles: [account.role ?? 'clinician'],
      email: getSampleEmail(identifier),
      phone: `+3363998${1000 + index}`,
      passwordHash,
      onDutyUntil: account.isOnDuty ? new Date(work.now.getTime() + SAMPLE_DUTY_MS) : null,
    });
    if (account.groups) {
      await setUserGroups(
        work,
        userId,
        account.groups.map((name) => ids.groupIds[name]),
      );
    }
  }
}
