import { useIsFocused } from '@react-navigation/native';
import type { GeoPoint } from '@traccia/domain/geo';
import {
  getWeekTime,
  rankRentalShops,
  REFERENCE_PACKAGE,
  type RankedShop,
  type RentalPackage,
  type RentalTrip,
  type ResortRentals,
  type WeekTime,
} from '@traccia/domain/rentals';
import type { LocalDate } from '@traccia/domain/time';
import { useTranslation } from 'react-i18next';
import type { RentalResort } from '../../navigation/routes';
import { getRentalsResource } from '../../services/resorts/resources';
import { useCurrentPosition } from '../useCurrentPosition';
import { usePublicResource } from '../usePublicResource';
import type { ResourceState } from '../useResourceState';
import type { RentalPlan } from './useRentalPlan';

interface Renter {
  displayName: string;
  rentalPackage: RentalPackage;
}

/** What a shop's row and sheet need to explain its entry. */
export interface RankingContext {
  /** In the order of each quote's `packageQuotes`. */
  renters: Renter[];
  /** False when the shops are compared on the reference package. */
  isPersonalized: boolean;
  trip: RentalTrip;
  today: LocalDate;
  now: WeekTime;
  timeZone: string;
  lowestTotalCents: number | null;
}

export interface ShopRanking {
  rentals: ResourceState<ResortRentals>;
  ranking: RankedShop[];
  context: RankingContext;
  userPosition: GeoPoint | null;
}

export function useShopRanking(resort: RentalResort, plan: RentalPlan): ShopRanking {
  const { t } = useTranslation();
  const rentals = usePublicResource(getRentalsResource(resort.id));
  const { position: userPosition } = useCurrentPosition(useIsFocused());

  const partyRenters = plan.party
    .map(({ displayName, advice }) => ({ displayName, rentalPackage: advice.rentalPackage }))
    .filter(({ rentalPackage }) => rentalPackage.equipment.length > 0);
  const isPersonalized = partyRenters.length > 0;
  const renters = isPersonalized
    ? partyRenters
    : [{ displayName: t('rentals.ageGroup.adult'), rentalPackage: REFERENCE_PACKAGE }];

  const ranking = rankRentalShops(rentals.copy?.value.shops ?? [], {
    packages: renters.map(({ rentalPackage }) => rentalPackage),
    trip: plan.trip,
    resortCenter: resort,
    liftStations: rentals.copy?.value.liftStations ?? [],
    userPosition,
  });
  const cheapest = ranking.find(({ badges }) => badges.includes('lowestPrice'));

  return {
    rentals,
    ranking,
    userPosition,
    context: {
      renters,
      isPersonalized,
      trip: plan.trip,
      today: plan.today,
      now: getWeekTime(plan.nowT, resort.timeZone),
      timeZone: resort.timeZone,
      lowestTotalCents: cheapest?.quote.totalCents ?? null,
    },
  };
}
