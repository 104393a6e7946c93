import { profileRecordType, type Profile } from '@tele/contract/profile';
import { useRow, useSession } from '../../sync/hooks';
import { getFeedTable } from '../../sync/tables';

const profileTable = getFeedTable(profileRecordType);

export function useProfile(): Profile {
  const { userId, profileAtSignIn } = useSession();
  return useRow(profileTable, userId) ?? profileAtSignIn;
}
