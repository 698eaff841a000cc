import CheapRuler from 'cheap-ruler';
import type { GeoPoint } from '../geo';
import { getWeekday, isClosedAllDay } from './openingHours';
import type { Budget, RentalTrip } from './profileSchemas';
import {
  isBoard,
  quoteRental,
  type QuoteGap,
  type RentalPackage,
  type RentalQuote,
} from './quoteRental';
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
  isClosedOnFirstDay: boolean;
  badges: ShopBadge[];
}

export interface RankingCriteria {
  packages: readonly RentalPackage[];
  trip: RentalTrip;
  resortCenter: GeoPoint;
  liftStations: readonly LiftStation[];
  userPosition: GeoPoint | null;
}

type MeasureDistance = (from: GeoPoint, to: GeoPoint) => number;

function findLiftDistance(
  point: GeoPoint,
  { liftStations, resortCenter }: RankingCriteria,
  measureDistanceM: MeasureDistance,
): ShopDistance {
  let nearestStation: LiftStation | null = null;
  let nearestDistanceM = Infinity;
  for (const station of liftStations) {
    const distanceM = measureDistanceM(point, station);
    if (distanceM < nearestDistanceM) {
      nearestStation = station;
      nearestDistanceM = distanceM;
    }
  }
  return nearestStation
    ? { origin: 'lift', distanceM: nearestDistanceM, station: nearestStation }
    : { origin: 'resortCenter', distanceM: measureDistanceM(point, resortCenter) };
}

function countGaps(quote: RentalQuote, isCounted: (gap: QuoteGap) => boolean): number {
  let gapCount = 0;
  for (const { gaps } of quote.packageQuotes) {
    for (const gap of gaps) if (isCounted(gap)) gapCount++;
  }
  return gapCount;
}

/** Lower is better, and an earlier element outweighs all later ones. */
function buildSortKey(entry: RankedShop, { packages, trip }: RankingCriteria): number[] {
  const { quote, shop, liftDistance } = entry;
  const personDayCount = packages.length * trip.dayCount;
  const distanceCostCents =
    (liftDistance.distanceM / 1000) * DISTANCE_COST_CENTS_PER_KM[trip.budget] * personDayCount;
  return [
    countGaps(quote, (gap) => gap.type === 'missing' && isBoard(gap.equipment)),
    countGaps(quote, (gap) => gap.type === 'missing'),
    Number(entry.isClosedOnFirstDay),
    countGaps(quote, (gap) => gap.type === 'otherType'),
    countGaps(quote, (gap) => gap.type === 'lowerTier'),
    countGaps(quote, (gap) => gap.type === 'unpriced'),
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

  const hasEveryItem = countGaps(first.quote, (gap) => gap.type === 'missing') === 0;
  if (hasEveryItem && !first.isClosedOnFirstDay) first.badges.push('bestMatch');

  const fullyPriced = ranking.filter(({ quote }) => quote.isComplete && quote.totalCents !== null);
  findLowest(fullyPriced, ({ quote }) => quote.totalCents ?? 0)?.badges.push('lowestPrice');
  findLowest(ranking, ({ distance }) => distance.distanceM)?.badges.push('closest');
}

/** Orders shops by equipment match, then by the total price and the distance to a lift. */
export function rankRentalShops(
  shops: readonly RentalShop[],
  criteria: RankingCriteria,
): RankedShop[] {
  const { packages, trip, resortCenter, userPosition } = criteria;
  const ruler = new CheapRuler(resortCenter.lat, 'meters');
  const measureDistanceM: MeasureDistance = (from, to) =>
    ruler.distance([from.lon, from.lat], [to.lon, to.lat]);
  const isUserAtResort =
    userPosition !== null &&
    findLiftDistance(userPosition, criteria, measureDistanceM).distanceM <= AT_RESORT_RADIUS_M;
  const firstWeekday = getWeekday(trip.firstDate);

  const ranking = shops
    .map((shop) => {
      const liftDistance = findLiftDistance(shop, criteria, measureDistanceM);
      const entry: RankedShop = {
        shop,
        quote: quoteRental(shop, packages, trip.dayCount),
        liftDistance,
        distance: isUserAtResort
          ? { origin: 'user', distanceM: measureDistanceM(userPosition, shop) }
          : liftDistance,
        isClosedOnFirstDay: isClosedAllDay(shop.openingHours, firstWeekday),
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
