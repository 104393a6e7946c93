import type { Profile } from '@tele/contract/profile';

declare module '../../runtime/feature' {
  interface SlotProps {
    /** A `Section` above the others, for what users change most often. */
    profileTopSection: { profile: Profile };
    /** A `Section` of the Profile screen. */
    profileSection: { profile: Profile };
    /** A warning or an offer in the sign-out dialog. */
    signOutNotice: { profile: Profile };
  }
}
