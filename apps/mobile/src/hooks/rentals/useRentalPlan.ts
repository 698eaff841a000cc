import {
  calculateRentalSnowfall,
  recommendEquipment,
  resolveFirstDate,
  type EquipmentAdvice,
  type RentalSnowfall,
  type RentalTrip,
  type SkierProfile,
} from '@traccia/domain/rentals';
import { getLocalDate, type LocalDate } from '@traccia/domain/time';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { RentalResort } from '../../navigation/routes';
import { getSnowResource } from '../../services/resorts/resources';
import { useCurrentTime } from '../useCurrentTime';
import { usePublicResource } from '../usePublicResource';
import { useServices } from '../useServices';

export interface PartyMember {
  profile: SkierProfile;
  /** The profile's name, or a default label when it has none. */
  displayName: string;
  isRenting: boolean;
  advice: EquipmentAdvice;
}

export interface RentalPlan {
  /** Every saved profile. */
  members: PartyMember[];
  /** The members who are renting. */
  party: PartyMember[];
  trip: RentalTrip;
  snowfall: RentalSnowfall;
  nowT: number;
  today: LocalDate;
  refreshSnow(): Promise<unknown>;
}

/** The saved profiles and trip, with the advice for each profile at `resort`. */
export function useRentalPlan({ id, timeZone }: RentalResort): RentalPlan {
  const { t } = useTranslation();
  const { profiles, excludedProfileIds, firstDate, dayCount, budget } = useStore(
    useServices().rentalStore,
  );
  const snow = usePublicResource(getSnowResource(id));
  const nowT = useCurrentTime();

  const today = getLocalDate(nowT, timeZone);
  const now = { t: nowT, timeZone };
  const trip = { firstDate: resolveFirstDate(firstDate, now), dayCount, budget };
  const snowfall = calculateRentalSnowfall(snow.copy?.value ?? null, trip, now);

  function getDefaultName({ ageGroup }: SkierProfile, index: number): string {
    if (index === 0 && ageGroup === 'adult') return t('rentals.party.you');
    const number = profiles
      .slice(0, index + 1)
      .filter((other) => other.ageGroup === ageGroup).length;
    return t('rentals.party.unnamed', { ageGroup: t(`rentals.ageGroup.${ageGroup}`), number });
  }

  const members = profiles.map((profile, index) => ({
    profile,
    displayName: profile.name || getDefaultName(profile, index),
    isRenting: !excludedProfileIds.includes(profile.id),
    advice: recommendEquipment(profile, { budget, snowfallCm: snowfall.totalCm }),
  }));
  const party = members.filter((member) => member.isRenting);
  return { members, party, trip, snowfall, nowT, today, refreshSnow: snow.refresh };
}
