import { useState } from 'react';
import type { PartyMember } from './useRentalPlan';

export interface MemberSelection {
  party: PartyMember[];
  /** Falls back to the first member, and is `undefined` for an empty party. */
  member: PartyMember | undefined;
  selectProfile(profileId: string): void;
}

/** The party member whose advice is on screen. */
export function useMemberSelection(
  party: PartyMember[],
  initialProfileId?: string,
): MemberSelection {
  const [profileId, selectProfile] = useState(initialProfileId);
  const member = party.find(({ profile }) => profile.id === profileId) ?? party[0];
  return { party, member, selectProfile };
}
