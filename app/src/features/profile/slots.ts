import type { Profile } from '@tele/contract/profile';

declare module '../../runtime/feature' {
  interface SlotProps {
    /** A `Section` of the Profile screen. */
    profileSection: { profile: Profile };
    /** A warning or an offer in the sign-out dialog. */
    signOutNotice: { profile: Profile };
  }
}
