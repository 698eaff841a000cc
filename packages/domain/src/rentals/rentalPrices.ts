import type { RentalPrice } from './shopSchemas';

/** Element `n` is the lowest price in cents of any periods that cover at least `n` days. */
function buildPriceTable(prices: readonly RentalPrice[], dayCount: number): number[] {
  const table = [0];
  for (let coveredDayCount = 1; coveredDayCount <= dayCount; coveredDayCount++) {
    let lowestCents = Infinity;
    for (const price of prices) {
      lowestCents = Math.min(lowestCents, calculateTotalWith(price, table, coveredDayCount));
    }
    table.push(lowestCents);
  }
  return table;
}

/** The lowest price of `dayCount` days, given that one of the periods is `price`. */
function calculateTotalWith(
  price: RentalPrice,
  table: readonly number[],
  dayCount: number,
): number {
  return price.priceCents + (table[Math.max(0, dayCount - price.dayCount)] ?? Infinity);
}

/** The cheapest combination of periods, which may cover more than `dayCount` days. */
export function calculateRentalPriceCents(
  prices: readonly RentalPrice[],
  dayCount: number,
): number {
  return buildPriceTable(prices, dayCount)[dayCount] ?? Infinity;
}

/** The periods that `calculateRentalPriceCents` adds up, longest first. */
export function listRentalPeriods(prices: readonly RentalPrice[], dayCount: number): RentalPrice[] {
  const table = buildPriceTable(prices, dayCount);
  const pricesByLength = [...prices].sort((a, b) => b.dayCount - a.dayCount);
  const periods: RentalPrice[] = [];
  let remainingDayCount = dayCount;
  while (remainingDayCount > 0) {
    const cheapestPrices = pricesByLength.filter(
      (price) => calculateTotalWith(price, table, remainingDayCount) === table[remainingDayCount],
    );
    // Of equally cheap periods, prefer the longest that leaves no day unused.
    const period =
      cheapestPrices.find((price) => price.dayCount <= remainingDayCount) ?? cheapestPrices.at(-1);
    if (!period) throw new RangeError('prices must have at least one entry');
    periods.push(period);
    remainingDayCount -= period.dayCount;
  }
  return periods;
}
