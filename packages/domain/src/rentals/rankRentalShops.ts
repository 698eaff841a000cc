import { calculateDistanceM, projectPoint, type GeoPoint } from '../geo';
import { getWeekday, isClosedAllDay } from './openingHours';
import type { Budget, RentalTrip } from './profileSchemas';
import {
  isBoard,
  quoteRental,
  type QuoteGap,
  type RentalPackage,
  type RentalQuote,
} from './quoteRental';
import { getLastRentalDate } from './rentalDays';
import type { LiftStation, RentalShop } from './shopSchemas';

/** A user within this distance of a lift or of the resort's centre is at the resort. */
const AT_RESORT_RADIUS_M = 5000;

/** What a kilometre between the shop and the lift is worth, per person and rental day. */
const DISTANCE_COST_CENTS_PER_KM: Record<Budget, number> = {
  economy: 300,
  balanced: 800,
  premium: 1500,
};

/** What shops are compared on when the user has no profile, or nothing to rent. */
export const REFERENCE_PACKAGE: RentalPackage = {
  ageGroup: 'adult',
  tier: 'basic',
  equipment: ['pisteSkis', 'skiBoots', 'poles', 'helmet'],
};

export type ShopBadge = 'bestMatch' | 'lowestPrice' | 'closest';

export type ShopDistance =
  | { origin: 'user' | 'resortCenter'; distanceM: number }
  | { origin: 'lift'; distanceM: number; station: LiftStation };

export interface RankedShop {
  shop: RentalShop;
  quote: RentalQuote;
  /** From the nearest lift, or from the resort's centre where no lift is mapped. */
  liftDistance: ShopDistance;
  /** From the user when they are at the resort, and otherwise `liftDistance`. */
  distance: ShopDistance;
  /** The day of collection or of return on which the shop does not open at all. */
  closedDay: 'first' | 'last' | null;
  badges: ShopBadge[];
}

export interface RankingCriteria {
  packages: readonly RentalPackage[];
  trip: RentalTrip;
  resortCenter: GeoPoint;
  liftStations: readonly LiftStation[];
  userPosition: GeoPoint | null;
}

/** A station with its offset from the resort's centre, computed once for all shops. */
interface ProjectedStation {
  station: LiftStation;
  offset: { eastM: number; northM: number };
}

function findLiftDistance(
  point: GeoPoint,
  stations: readonly ProjectedStation[],
  resortCenter: GeoPoint,
): ShopDistance {
  const { eastM, northM } = projectPoint(point, resortCenter);
  let nearestStation: LiftStation | null = null;
  let lowestSquaredDistance = Infinity;
  for (const { station, offset } of stations) {
    const squaredDistance = (offset.eastM - eastM) ** 2 + (offset.northM - northM) ** 2;
    if (squaredDistance < lowestSquaredDistance) {
      nearestStation = station;
      lowestSquaredDistance = squaredDistance;
    }
  }
  return nearestStation
    ? { origin: 'lift', distanceM: Math.sqrt(lowestSquaredDistance), station: nearestStation }
    : { origin: 'resortCenter', distanceM: calculateDistanceM(point, resortCenter) };
}

function findClosedDay(
  { openingHours }: RentalShop,
  firstWeekday: number,
  lastWeekday: number,
): RankedShop['closedDay'] {
  if (isClosedAllDay(openingHours, firstWeekday)) return 'first';
  return isClosedAllDay(openingHours, lastWeekday) ? 'last' : null;
}

function countGaps(quote: RentalQuote): Record<QuoteGap['type'] | 'missingBoard', number> {
  const counts = { missingBoard: 0, missing: 0, otherType: 0, lowerTier: 0, unpriced: 0 };
  for (const { gaps } of quote.packageQuotes) {
    for (const { type, equipment } of gaps) {
      counts[type]++;
      if (type === 'missing' && isBoard(equipment)) counts.missingBoard++;
    }
  }
  return counts;
}

/** Lower is better, and an earlier element outweighs all later ones. */
function buildSortKey(entry: RankedShop, { packages, trip }: RankingCriteria): number[] {
  const { quote, shop, liftDistance } = entry;
  const personDayCount = packages.length * trip.dayCount;
  const distanceCostCents =
    (liftDistance.distanceM / 1000) * DISTANCE_COST_CENTS_PER_KM[trip.budget] * personDayCount;
  const gapCounts = countGaps(quote);
  return [
    gapCounts.missingBoard,
    gapCounts.missing,
    Number(entry.closedDay !== null),
    gapCounts.otherType,
    gapCounts.lowerTier,
    gapCounts.unpriced,
    quote.totalCents === null ? shop.priceBand : 0,
    (quote.totalCents ?? 0) + distanceCostCents,
  ];
}

function compareSortKeys(a: readonly number[], b: readonly number[]): number {
  const index = a.findIndex((value, keyIndex) => value !== b[keyIndex]);
  return (a[index] ?? 0) - (b[index] ?? 0);
}

/** The first entry with the lowest value. */
function findLowest(
  entries: readonly RankedShop[],
  getValue: (entry: RankedShop) => number,
): RankedShop | undefined {
  return entries.reduce<RankedShop | undefined>(
    (lowest, entry) => (lowest && getValue(lowest) <= getValue(entry) ? lowest : entry),
    undefined,
  );
}

function assignBadges(ranking: readonly RankedShop[]): void {
  const [first] = ranking;
  if (!first || ranking.length === 1) return;

  const hasEveryItem = countGaps(first.quote).missing === 0;
  if (hasEveryItem && first.closedDay === null) first.badges.push('bestMatch');

  const fullyPriced = ranking.filter(({ quote }) => quote.isComplete && quote.totalCents !== null);
  if (fullyPriced.length > 1) {
    findLowest(fullyPriced, ({ quote }) => quote.totalCents ?? 0)?.badges.push('lowestPrice');
  }
  findLowest(ranking, ({ distance }) => distance.distanceM)?.badges.push('closest');
}

/** Orders shops by equipment match, then by the total price and the distance to a lift. */
export function rankRentalShops(
  shops: readonly RentalShop[],
  criteria: RankingCriteria,
): RankedShop[] {
  const { packages, trip, resortCenter, userPosition } = criteria;
  const stations = criteria.liftStations.map((station) => ({
    station,
    offset: projectPoint(station, resortCenter),
  }));
  const isUserAtResort =
    userPosition !== null &&
    findLiftDistance(userPosition, stations, resortCenter).distanceM <= AT_RESORT_RADIUS_M;
  const firstWeekday = getWeekday(trip.firstDate);
  const lastWeekday = getWeekday(getLastRentalDate(trip));

  const ranking = shops
    .map((shop) => {
      const liftDistance = findLiftDistance(shop, stations, resortCenter);
      const entry: RankedShop = {
        shop,
        quote: quoteRental(shop, packages, trip.dayCount),
        liftDistance,
        distance: isUserAtResort
          ? { origin: 'user', distanceM: calculateDistanceM(userPosition, shop) }
          : liftDistance,
        closedDay: findClosedDay(shop, firstWeekday, lastWeekday),
        badges: [],
      };
      return { entry, sortKey: buildSortKey(entry, criteria) };
    })
    .sort(
      (a, b) =>
        compareSortKeys(a.sortKey, b.sortKey) || (a.entry.shop.id < b.entry.shop.id ? -1 : 1),
    )
    .map(({ entry }) => entry);

  assignBadges(ranking);
  return ranking;
}
