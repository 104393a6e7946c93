import { profileRecordType, type Profile } from '@tele/contract/profile';
import type { ServerFeature } from '../platform/feature';
import type { Reader } from '../platform/feed/sources';
import { loadProfile } from './queries';

async function loadOwnProfile({ db, userId }: Reader): Promise<Profile[]> {
  return [await loadProfile(db, userId)];
}

export const profileFeature: ServerFeature = {
  recordSources: [
    { type: profileRecordType, loadRecords: loadOwnProfile, loadSnapshot: loadOwnProfile },
  ],
};
