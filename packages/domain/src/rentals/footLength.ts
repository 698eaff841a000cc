import { CM_PER_INCH } from './measurements';
import type { FootSize, ShoeSizeSystem } from './profileSchemas';

const EU_SIZE_STEP_CM = 2 / 3;
const UK_SIZE_STEP_CM = CM_PER_INCH / 3;
/** The length of a size 0 shoe, in size steps, on the two UK scales. */
const UK_ADULT_ORIGIN = 25;
const UK_CHILD_ORIGIN = 12;
const MAX_CHILD_SCALE_SIZE = 13.5;
/** A shoe is this much longer than the foot. */
const TOE_ALLOWANCE_CM = 1.2;
const TYPICAL_FOOT_TO_HEIGHT_RATIO = 0.15;

const OFFSET_FROM_UK_SIZE: Record<Exclude<ShoeSizeSystem, 'eu'>, number> = {
  uk: 0,
  us: 1,
  usWomen: 2,
};

/**
 * UK and US sizes restart after children's 13½, so one number names two lengths 11 cm apart.
 * `heightCm` selects the plausible one.
 */
export function getFootLengthCm(footSize: FootSize, heightCm: number): number {
  if (footSize.type === 'length') return footSize.lengthCm;
  if (footSize.system === 'eu') return footSize.size * EU_SIZE_STEP_CM - TOE_ALLOWANCE_CM;

  const ukSize = footSize.size - OFFSET_FROM_UK_SIZE[footSize.system];
  const adultScaleCm = (ukSize + UK_ADULT_ORIGIN) * UK_SIZE_STEP_CM - TOE_ALLOWANCE_CM;
  const childScaleCm = (ukSize + UK_CHILD_ORIGIN) * UK_SIZE_STEP_CM - TOE_ALLOWANCE_CM;
  const isChildScale =
    footSize.size <= MAX_CHILD_SCALE_SIZE &&
    heightCm * TYPICAL_FOOT_TO_HEIGHT_RATIO < (adultScaleCm + childScaleCm) / 2;
  return isChildScale ? childScaleCm : adultScaleCm;
}
