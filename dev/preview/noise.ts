import { createNoise2D } from 'simplex-noise';

/** A linear congruential generator, so that the scenery is the same on every launch. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 16_807) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Smooth noise between -1 and 1 with features about one unit apart. */
export const getNoise = createNoise2D(createRandom(2026));
