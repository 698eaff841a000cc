import { sumBy } from '../collections';
import { calculateRentalPriceCents } from './rentalPrices';
import type { AgeGroup, Equipment, RentalOffer, RentalShop, RentalTier } from './shopSchemas';

const TIER_RANKS: Record<RentalTier, number> = { basic: 0, standard: 1, premium: 2 };

/** The nearest type of ski, for a shop that lacks the recommended one. */
const SUBSTITUTES = new Map<Equipment, Equipment>([
  ['pisteSkis', 'allMountainSkis'],
  ['allMountainSkis', 'pisteSkis'],
  ['freerideSkis', 'allMountainSkis'],
]);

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
  totalCents: number;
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

/** A shop's offers at the price of the rental days, by age group and by each of their items. */
type LineIndex = Record<AgeGroup, Map<Equipment, QuoteLine[]>>;

/** A chosen line and, through `previous`, those chosen before it. */
interface Selection {
  line: QuoteLine;
  previous: Selection | null;
  totalCents: number;
}

export function isBoard(equipment: Equipment): boolean {
  return equipment === 'snowboard' || SUBSTITUTES.has(equipment);
}

function indexLines(shop: RentalShop, dayCount: number): LineIndex {
  const index: LineIndex = { adult: new Map(), child: new Map() };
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

function findHighestTierRank(lines: readonly QuoteLine[]): number {
  return lines.reduce((rank, { offer }) => Math.max(rank, TIER_RANKS[offer.tier]), 0);
}

function isSupplied(equipment: Equipment, selection: Selection | null): boolean {
  if (!selection) return false;
  return (
    selection.line.offer.equipment.includes(equipment) || isSupplied(equipment, selection.previous)
  );
}

/** Tries every way to supply the items, since a set can be cheaper or dearer than its parts. */
function findCheapestSelection(
  items: readonly ItemOptions[],
  itemIndex: number,
  previous: Selection | null,
): Selection | null {
  const item = items[itemIndex];
  if (!item) return previous;
  if (isSupplied(item.equipment, previous)) {
    return findCheapestSelection(items, itemIndex + 1, previous);
  }

  let cheapest: Selection | null = null;
  for (const line of item.lines) {
    const totalCents = (previous?.totalCents ?? 0) + line.priceCents;
    const candidate = findCheapestSelection(items, itemIndex + 1, { line, previous, totalCents });
    if (candidate && (!cheapest || candidate.totalCents < cheapest.totalCents))
      cheapest = candidate;
  }
  return cheapest;
}

function listSelectedLines(selection: Selection | null): QuoteLine[] {
  const lines: QuoteLine[] = [];
  for (let entry = selection; entry; entry = entry.previous) lines.push(entry.line);
  return lines.reverse();
}

/** Stock without any price counts for both age groups. */
function isStocked(
  shop: RentalShop,
  index: LineIndex,
  ageGroup: AgeGroup,
  equipment: Equipment,
): boolean {
  if (index[ageGroup].has(equipment)) return true;
  const hasAnyPrice = index.adult.has(equipment) || index.child.has(equipment);
  return !hasAnyPrice && shop.equipment.includes(equipment);
}

function quotePackage(
  shop: RentalShop,
  index: LineIndex,
  { ageGroup, tier, equipment: packageEquipment }: RentalPackage,
): PackageQuote {
  const items: ItemOptions[] = [];
  const gaps: QuoteGap[] = [];
  for (const requested of packageEquipment) {
    const equipment = isStocked(shop, index, ageGroup, requested)
      ? requested
      : (SUBSTITUTES.get(requested) ?? requested);
    const lines = index[ageGroup].get(equipment);
    // Shops that publish no price for poles hand them out with the skis.
    if (!lines && equipment === 'poles' && packageEquipment.some(isBoard)) continue;
    if (!lines && !isStocked(shop, index, ageGroup, equipment)) {
      gaps.push({ type: 'missing', equipment: requested });
      continue;
    }

    if (equipment !== requested) gaps.push({ type: 'otherType', equipment: requested });
    if (!lines) {
      gaps.push({ type: 'unpriced', equipment });
    } else if (isBoard(equipment)) {
      const minRank = Math.min(TIER_RANKS[tier], findHighestTierRank(lines));
      if (minRank < TIER_RANKS[tier]) gaps.push({ type: 'lowerTier', equipment });
      items.push({
        equipment,
        lines: lines.filter(({ offer }) => TIER_RANKS[offer.tier] >= minRank),
      });
    } else {
      items.push({ equipment, lines });
    }
  }
  const selection = findCheapestSelection(items, 0, null);
  return { lines: listSelectedLines(selection), gaps, totalCents: selection?.totalCents ?? 0 };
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
    totalCents: hasLines ? sumBy(packageQuotes, ({ totalCents }) => totalCents) : null,
    isComplete: packageQuotes.every(({ gaps }) =>
      gaps.every(({ type }) => type !== 'missing' && type !== 'unpriced'),
    ),
  };
}
