import { groupBy } from '../collections';
import { calculateDistanceM } from '../geo';
import type { MappedSlope } from './features';

/** A named slope's ways are often interrupted where it crosses another slope. */
const MAX_NAMED_GAP_M = 60;
const MAX_UNNAMED_GAP_M = 3;

interface WayLink {
  upper: MappedSlope;
  lower: MappedSlope;
}

function isUnnamed({ name, ref }: MappedSlope): boolean {
  return name === null && ref === null;
}

function areInConflict(a: string | null, b: string | null): boolean {
  return a !== null && b !== null && a !== b;
}

function canBeSameSlope(a: MappedSlope, b: MappedSlope): boolean {
  if (a.difficulty !== b.difficulty) return false;
  if (isUnnamed(a) && isUnnamed(b)) return true;
  if (areInConflict(a.name, b.name) || areInConflict(a.ref, b.ref)) return false;
  return (a.name !== null && a.name === b.name) || (a.ref !== null && a.ref === b.ref);
}

function measureGapM(upper: MappedSlope, lower: MappedSlope): number {
  return calculateDistanceM(upper.geometry.at(-1)!, lower.geometry[0]!);
}

/** The pairs of ways where one can continue the other, longest first. */
function findLinks(ways: readonly MappedSlope[]): WayLink[] {
  const links = ways.flatMap((upper) => {
    const maxGapM = isUnnamed(upper) ? MAX_UNNAMED_GAP_M : MAX_NAMED_GAP_M;
    return ways
      .filter((lower) => lower !== upper && canBeSameSlope(upper, lower))
      .filter((lower) => measureGapM(upper, lower) <= maxGapM)
      .map((lower) => ({ upper, lower }));
  });
  const getLengthM = ({ upper, lower }: WayLink): number => upper.lengthM + lower.lengthM;
  return links.sort((a, b) => getLengthM(b) - getLengthM(a));
}

/** At a fork the longer branch continues the chain, and the other one starts its own. */
function buildChains(ways: readonly MappedSlope[]): MappedSlope[][] {
  const chainByWay = new Map(ways.map((way) => [way, [way]]));
  for (const { upper, lower } of findLinks(ways)) {
    const upperChain = chainByWay.get(upper)!;
    const lowerChain = chainByWay.get(lower)!;
    if (upperChain === lowerChain || upperChain.at(-1) !== upper || lowerChain[0] !== lower) {
      continue;
    }
    upperChain.push(...lowerChain);
    lowerChain.forEach((way) => chainByWay.set(way, upperChain));
  }
  return [...new Set(chainByWay.values())];
}

function mergeChain(chain: MappedSlope[]): MappedSlope {
  const [first, ...followingWays] = chain as [MappedSlope, ...MappedSlope[]];
  return followingWays.reduce((slope, way) => {
    const gapM = Math.round(measureGapM(slope, way));
    return {
      ...slope,
      name: slope.name ?? way.name,
      ref: slope.ref ?? way.ref,
      sourceKeys: [...slope.sourceKeys, ...way.sourceKeys],
      lengthM: slope.lengthM + gapM + way.lengthM,
      bottomAltM: way.bottomAltM,
      geometry: [...slope.geometry, ...way.geometry.slice(gapM === 0 ? 1 : 0)],
    };
  }, first);
}

/** Uses the number where a slope has no name, or where it tells apart slopes of one name. */
function getDisplayName(slope: MappedSlope, neighbors: readonly MappedSlope[]): string | null {
  if (slope.name === null) return slope.ref;
  const isAmbiguous = neighbors.some(
    ({ name, ref }) => name === slope.name && areInConflict(ref, slope.ref),
  );
  return isAmbiguous ? `${slope.name} (${slope.ref})` : slope.name;
}

/**
 * Joins the ways that continue each other and agree in name, number and difficulty into slopes.
 * Only ways of the same ski areas are joined, so the result does not depend on which other areas
 * are imported. A slope takes the id of its top way.
 */
export function joinWays(ways: readonly MappedSlope[]): MappedSlope[] {
  const sortedWays = [...ways].sort((a, b) => (a.id < b.id ? -1 : 1));
  const waysBySkiAreas = groupBy(sortedWays, ({ skiAreaIds }) => skiAreaIds.join());
  return [...waysBySkiAreas.values()].flatMap((group) => {
    const slopes = buildChains(group).map(mergeChain);
    return slopes.map((slope) => ({ ...slope, name: getDisplayName(slope, slopes) }));
  });
}
