export interface Random {
  /** Uniform in [min, max). */
  nextBetween(min: number, max: number): number;
  /** Normal with mean 0. */
  nextNormal(standardDeviation: number): number;
  pickItem<T>(items: readonly T[]): T;
}

/** A seeded Mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextBetween(min: number, max: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  return {
    nextBetween,
    nextNormal: (standardDeviation) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - nextBetween(0, 1))) *
      Math.cos(nextBetween(0, 2 * Math.PI)),
    pickItem: (items) => items[Math.floor(nextBetween(0, items.length))]!,
  };
}
