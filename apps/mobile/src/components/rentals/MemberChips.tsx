import type { ReactElement } from 'react';
import type { MemberSelection } from '../../hooks/rentals/useMemberSelection';
import { Chip, ChipRow } from '../ui';

/** Switches between the members of a party of two or more. */
export function MemberChips({
  party,
  member,
  selectProfile,
}: MemberSelection): ReactElement | null {
  if (party.length < 2) return null;
  return (
    <ChipRow>
      {party.map(({ profile, displayName }) => (
        <Chip
          key={profile.id}
          role="radio"
          label={displayName}
          icon={profile.discipline === 'ski' ? 'material:ski' : 'material:snowboard'}
          isSelected={profile.id === member?.profile.id}
          onPress={() => selectProfile(profile.id)}
        />
      ))}
    </ChipRow>
  );
}
