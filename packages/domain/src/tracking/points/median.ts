/** Medians without sorting, since they run for every point. */

export function calculateMedianOf3(a: number, b: number, c: number): number {
  return Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));
}

export function calculateMedianOf5(a: number, b: number, c: number, d: number, e: number): number {
  // The lowest and the highest of the first four cannot be the median.
  const lower = Math.max(Math.min(a, b), Math.min(c, d));
  const upper = Math.min(Math.max(a, b), Math.max(c, d));
  return calculateMedianOf3(lower, upper, e);
}
