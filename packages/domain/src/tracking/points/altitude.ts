import type { TrackPoint } from '../types';

const ALTITUDE_WINDOW_MS = 10_000;
const MAX_NEIGHBOR_COUNT = 5;

const sortedAltitudes = new Float64Array(2 * MAX_NEIGHBOR_COUNT + 1);

/**
 * The median altitude of a window with equally many points on both sides of `index`. Unlike a
 * mean, it removes spikes and leaves a steady climb or descent unchanged.
 */
export function smoothAltitude(points: readonly TrackPoint[], index: number): number | null {
  const { t } = points[index]!;
  let neighborCount = 0;
  while (neighborCount < MAX_NEIGHBOR_COUNT && neighborCount < index) {
    const before = points[index - neighborCount - 1]!;
    const after = points[index + neighborCount + 1];
    if (!after || t - before.t > ALTITUDE_WINDOW_MS || after.t - t > ALTITUDE_WINDOW_MS) break;
    neighborCount++;
  }

  // An insertion sort into a shared buffer, since this runs for every point.
  let count = 0;
  for (
    let windowIndex = index - neighborCount;
    windowIndex <= index + neighborCount;
    windowIndex++
  ) {
    const { altM } = points[windowIndex]!;
    if (altM === null) continue;
    let position = count++;
    for (; position > 0 && sortedAltitudes[position - 1]! > altM; position--) {
      sortedAltitudes[position] = sortedAltitudes[position - 1]!;
    }
    sortedAltitudes[position] = altM;
  }
  return count === 0 ? null : sortedAltitudes[count >> 1]!;
}
