import type { KeptPoints } from './KeptPoints';
import { calculateMedianOf5 } from './median';

const WINDOW_MS = 10_000;
const MAX_NEIGHBOR_COUNT = 6;

/**
 * The median of five altitudes, spread evenly on both sides of `index`. Unlike a mean, it removes
 * spikes and leaves a steady climb or descent unchanged. Returns `NaN` for an unknown altitude.
 */
export function smoothAltitude({ times, altitudesM, length }: KeptPoints, index: number): number {
  const t = times[index]!;
  let far = Math.min(MAX_NEIGHBOR_COUNT, index, length - 1 - index);
  while (t - times[index - far]! > WINDOW_MS || times[index + far]! - t > WINDOW_MS) far--;
  const near = Math.ceil(far / 2);
  const medianM = calculateMedianOf5(
    altitudesM[index - far]!,
    altitudesM[index - near]!,
    altitudesM[index]!,
    altitudesM[index + near]!,
    altitudesM[index + far]!,
  );
  return Number.isNaN(medianM) ? altitudesM[index]! : medianM;
}
