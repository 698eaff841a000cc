import { calculateRentalPriceCents } from './rentalPrices';
import type { AgeGroup, Equipment, RentalOffer, RentalShop, RentalTier } from './shopSchemas';

const TIER_INDEX: Record<RentalTier, number> = { basic: 0, standard: 1, premium: 2 };

/** The nearest type of ski, for a shop that lacks the recommended one. */
const SUBSTITUTES: Partial<Record<Equipment, Equipment>> = {
  pisteSkis: 'allMountainSkis',
  allMountainSkis: 'pisteSkis',
  freerideSkis: 'allMountainSkis',
};

/** What one person rents. The skis or snowboard come first, and `tier` applies to them only. */
export interface RentalPackage {
  ageGroup: AgeGroup;
  tier: RentalTier;
  equipment: readonly Equipment[];
}

export interface QuoteLine {
  offer: RentalOffer;
  /** For all the rental days. */
  priceCents: number;
}

/** A way in which a shop falls short of a package. */
export interface QuoteGap {
  type: 'missing' | 'unpriced' | 'otherType' | 'lowerTier';
  equipment: Equipment;
}

export interface PackageQuote {
  lines: QuoteLine[];
  gaps: QuoteGap[];
}

export interface RentalQuote {
  /** In the order of the packages. */
  packageQuotes: PackageQuote[];
  /** The sum of the lines, or `null` when there is none. */
  totalCents: number | null;
  /** Whether `totalCents` covers every item of every package. */
  isComplete: boolean;
}

/** The lines that can supply one item. */
interface ItemOptions {
  equipment: Equipment;
  lines: readonly QuoteLine[];
}

type LinesByEquipment = Map<Equipment, QuoteLine[]>;

export function isBoard(equipment: Equipment): boolean {
  return equipment === 'snowboard' || SUBSTITUTES[equipment] !== undefined;
}

function indexLines(shop: RentalShop, dayCount: number): Record<AgeGroup, LinesByEquipment> {
  const index: Record<AgeGroup, LinesByEquipment> = { adult: new Map(), child: new Map() };
  for (const offer of shop.offers) {
    const line = { offer, priceCents: calculateRentalPriceCents(offer.prices, dayCount) };
    for (const equipment of offer.equipment) {
      const lines = index[offer.ageGroup].get(equipment);
      if (lines) lines.push(line);
      else index[offer.ageGroup].set(equipment, [line]);
    }
  }
  return index;
}

/** The lines at or above `tier`, or else those of the highest tier below it. */
function filterByTier(lines: readonly QuoteLine[], tier: RentalTier): QuoteLine[] {
  let highestIndex = 0;
  for (const { offer } of lines) highestIndex = Math.max(highestIndex, TIER_INDEX[offer.tier]);
  const minIndex = Math.min(TIER_INDEX[tier], highestIndex);
  return lines.filter(({ offer }) => TIER_INDEX[offer.tier] >= minIndex);
}

function sumPrices(lines: readonly QuoteLine[]): number {
  return lines.reduce((sum, line) => sum + line.priceCents, 0);
}

/** Tries every way to supply the items, since a set can be cheaper or dearer than its parts. */
function findCheapestLines(items: readonly ItemOptions[], chosenLines: QuoteLine[]): QuoteLine[] {
  const nextItem = items.find(
    ({ equipment }) => !chosenLines.some(({ offer }) => offer.equipment.includes(equipment)),
  );
  if (!nextItem) return chosenLines;
  return nextItem.lines
    .map((line) => findCheapestLines(items, [...chosenLines, line]))
    .reduce((cheapest, lines) => (sumPrices(lines) < sumPrices(cheapest) ? lines : cheapest));
}

function quotePackage(
  shop: RentalShop,
  index: Record<AgeGroup, LinesByEquipment>,
  { ageGroup, tier, equipment: packageEquipment }: RentalPackage,
): PackageQuote {
  const isUnpriced = (equipment: Equipment): boolean =>
    shop.equipment.includes(equipment) &&
    !index.adult.has(equipment) &&
    !index.child.has(equipment);
  const isAvailable = (equipment: Equipment): boolean =>
    index[ageGroup].has(equipment) || isUnpriced(equipment);

  const items: ItemOptions[] = [];
  const gaps: QuoteGap[] = [];
  for (const requested of packageEquipment) {
    const equipment = isAvailable(requested) ? requested : (SUBSTITUTES[requested] ?? requested);
    const lines = index[ageGroup].get(equipment);
    // Shops that publish no price for poles hand them out with the skis.
    if (!lines && equipment === 'poles' && packageEquipment.some(isBoard)) continue;
    if (!isAvailable(equipment)) {
      gaps.push({ type: 'missing', equipment: requested });
      continue;
    }

    if (equipment !== requested) gaps.push({ type: 'otherType', equipment: requested });
    if (!lines) {
      gaps.push({ type: 'unpriced', equipment });
    } else if (isBoard(equipment)) {
      const tierLines = filterByTier(lines, tier);
      if (tierLines.some(({ offer }) => TIER_INDEX[offer.tier] < TIER_INDEX[tier])) {
        gaps.push({ type: 'lowerTier', equipment });
      }
      items.push({ equipment, lines: tierLines });
    } else {
      items.push({ equipment, lines });
    }
  }
  return { lines: findCheapestLines(items, []), gaps };
}

/** Prices a party's packages at one shop, from its published offers only. */
export function quoteRental(
  shop: RentalShop,
  packages: readonly RentalPackage[],
  dayCount: number,
): RentalQuote {
  const index = indexLines(shop, dayCount);
  const packageQuotes = packages.map((rentalPackage) => quotePackage(shop, index, rentalPackage));
  const hasLines = packageQuotes.some(({ lines }) => lines.length > 0);
  return {
    packageQuotes,
    totalCents: hasLines
      ? packageQuotes.reduce((sum, { lines }) => sum + sumPrices(lines), 0)
      : null,
    isComplete: packageQuotes.every(({ gaps }) =>
      gaps.every(({ type }) => type !== 'missing' && type !== 'unpriced'),
    ),
  };
}
