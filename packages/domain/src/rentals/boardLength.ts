import type { NumberRange } from './profileForm';
import type { SkierProfile, SkillLevel, Terrain } from './profileSchemas';

const SKI_LEVEL_OFFSET_CM: Record<SkillLevel, number> = {
  beginner: -15,
  intermediate: -10,
  advanced: -5,
};
const SKI_TERRAIN_OFFSET_CM: Record<Terrain, number> = { piste: -5, mixed: 0, offPiste: 10 };
const KG_PER_CM_OF_SKI = 5;
const MAX_SKI_LENGTH_CM = 190;
const MAX_SKI_LENGTH_OVER_HEIGHT_CM = 5;

/** Chin, nose and eyebrow height, as fractions of a child's height. */
const CHILD_HEIGHT_RATIO: Record<SkillLevel, number> = {
  beginner: 0.85,
  intermediate: 0.9,
  advanced: 0.94,
};

const SNOWBOARD_LENGTH_CHART = [
  { weightKg: 10, lengthCm: 80 },
  { weightKg: 20, lengthCm: 108 },
  { weightKg: 27, lengthCm: 124 },
  { weightKg: 36, lengthCm: 135 },
  { weightKg: 50, lengthCm: 144 },
  { weightKg: 70, lengthCm: 154 },
  { weightKg: 90, lengthCm: 162 },
  { weightKg: 120, lengthCm: 168 },
] as const;
const SNOWBOARD_BEGINNER_OFFSET_CM = -3;

/** Children's equipment comes in 10 cm steps, so their range must be that wide to hold a size. */
const TOLERANCE_CM = { ski: 3, snowboard: 2, child: 5 };

/** The rule that set the length, with its terms. */
export type LengthBasis =
  | { type: 'height'; levelOffsetCm: number; terrainOffsetCm: number; weightOffsetCm: number }
  | { type: 'childHeight' }
  | { type: 'weight' }
  | { type: 'limit' };

export interface BoardLength {
  idealCm: number;
  rangeCm: NumberRange;
  basis: LengthBasis;
}

function createBoardLength(
  uncappedCm: number,
  basis: LengthBasis,
  toleranceCm: number,
  limitCm = Infinity,
): BoardLength {
  const roundedCm = Math.round(uncappedCm);
  const maxCm = Math.min(roundedCm + toleranceCm, Math.floor(limitCm));
  return {
    idealCm: Math.min(roundedCm, maxCm),
    rangeCm: { min: maxCm - 2 * toleranceCm, max: maxCm },
    basis: roundedCm > maxCm ? { type: 'limit' } : basis,
  };
}

export function calculateSkiLength(profile: SkierProfile): BoardLength {
  const { heightCm, weightKg, level, terrain } = profile;
  const limitCm = Math.min(heightCm + MAX_SKI_LENGTH_OVER_HEIGHT_CM, MAX_SKI_LENGTH_CM);
  if (profile.ageGroup === 'child') {
    const lengthCm = heightCm * CHILD_HEIGHT_RATIO[level];
    return createBoardLength(lengthCm, { type: 'childHeight' }, TOLERANCE_CM.child, limitCm);
  }

  const levelOffsetCm = SKI_LEVEL_OFFSET_CM[level];
  // A beginner gets beginner skis on any terrain, and never the extra length for deep snow.
  const terrainOffsetCm =
    level === 'beginner' && terrain === 'offPiste' ? 0 : SKI_TERRAIN_OFFSET_CM[terrain];
  const weightOffsetCm = (weightKg - (heightCm - 100)) / KG_PER_CM_OF_SKI;
  return createBoardLength(
    heightCm + levelOffsetCm + terrainOffsetCm + weightOffsetCm,
    { type: 'height', levelOffsetCm, terrainOffsetCm, weightOffsetCm: Math.round(weightOffsetCm) },
    TOLERANCE_CM.ski,
    limitCm,
  );
}

function interpolateSnowboardLengthCm(weightKg: number): number {
  let lower: { weightKg: number; lengthCm: number } = SNOWBOARD_LENGTH_CHART[0];
  for (const upper of SNOWBOARD_LENGTH_CHART.slice(1)) {
    if (weightKg <= upper.weightKg) {
      const fraction = (weightKg - lower.weightKg) / (upper.weightKg - lower.weightKg);
      return lower.lengthCm + fraction * (upper.lengthCm - lower.lengthCm);
    }
    lower = upper;
  }
  return lower.lengthCm;
}

export function calculateSnowboardLength(profile: SkierProfile): BoardLength {
  const { heightCm, weightKg, level } = profile;
  const levelOffsetCm = level === 'beginner' ? SNOWBOARD_BEGINNER_OFFSET_CM : 0;
  const byWeightCm = interpolateSnowboardLengthCm(weightKg) + levelOffsetCm;
  if (profile.ageGroup === 'adult') {
    return createBoardLength(byWeightCm, { type: 'weight' }, TOLERANCE_CM.snowboard, heightCm);
  }

  // The weight chart alone gives a small or heavy child a board that is taller than their chin.
  const chinHeightCm = heightCm * CHILD_HEIGHT_RATIO.beginner;
  return byWeightCm > chinHeightCm
    ? createBoardLength(chinHeightCm, { type: 'childHeight' }, TOLERANCE_CM.child)
    : createBoardLength(byWeightCm, { type: 'weight' }, TOLERANCE_CM.child);
}
