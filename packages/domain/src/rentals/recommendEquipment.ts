import { calculateSkiLength, calculateSnowboardLength, type BoardLength } from './boardLength';
import { getFootLengthCm } from './footLength';
import { roundToStep } from './measurements';
import type { NumberRange } from './profileForm';
import type { Budget, PackageItem, SkierProfile, SkillLevel, Terrain } from './profileSchemas';
import type { RentalPackage } from './quoteRental';
import type { Equipment, RentalTier } from './shopSchemas';

const DEEP_SNOW_THRESHOLD_CM = 20;
const POLE_TO_HEIGHT_RATIO = 0.7;
const WIDE_SNOWBOARD_MIN_MONDOPOINT = 29;
const LIGHT_ADULT_BELOW_KG = 60;
const HEAVY_ADULT_ABOVE_KG = 85;

export type BoardType = 'junior' | 'beginner' | 'piste' | 'allMountain' | 'freeride';

interface BoardShape {
  type: BoardType;
  /** `null` for junior skis and for snowboards, which shops do not list by waist. */
  waistMm: NumberRange | null;
}

const SKI_SHAPES: Record<Terrain, { normal: BoardShape; deepSnow: BoardShape }> = {
  piste: {
    normal: { type: 'piste', waistMm: { min: 70, max: 80 } },
    deepSnow: { type: 'allMountain', waistMm: { min: 82, max: 90 } },
  },
  mixed: {
    normal: { type: 'allMountain', waistMm: { min: 80, max: 88 } },
    deepSnow: { type: 'allMountain', waistMm: { min: 88, max: 95 } },
  },
  offPiste: {
    normal: { type: 'freeride', waistMm: { min: 95, max: 105 } },
    deepSnow: { type: 'freeride', waistMm: { min: 105, max: 115 } },
  },
};
const BEGINNER_SKI_WAIST_MM: NumberRange = { min: 68, max: 76 };

const SKI_EQUIPMENT: Record<BoardType, Equipment> = {
  junior: 'pisteSkis',
  beginner: 'pisteSkis',
  piste: 'pisteSkis',
  allMountain: 'allMountainSkis',
  freeride: 'freerideSkis',
};

/** A beginner gains nothing from a top model, and a basic one is too soft for an expert. */
const TIERS: Record<SkillLevel, Record<Budget, RentalTier>> = {
  beginner: { economy: 'basic', balanced: 'basic', premium: 'standard' },
  intermediate: { economy: 'basic', balanced: 'standard', premium: 'premium' },
  advanced: { economy: 'standard', balanced: 'standard', premium: 'premium' },
};

const LEVEL_INDEX: Record<SkillLevel, number> = { beginner: 0, intermediate: 1, advanced: 2 };

export interface BootAdvice {
  /** `null` when the profile has no foot size. */
  mondopoint: number | null;
  isEstimate: boolean;
  /** The flex index for ski boots, and the 1 to 10 scale for snowboard boots. */
  flex: NumberRange;
}

/** Has no binding release value by design: only a technician with the boot in hand can set it. */
export interface EquipmentAdvice {
  board: BoardShape & {
    length: BoardLength;
    isWide: boolean;
    isWidenedForSnow: boolean;
  };
  boots: BootAdvice;
  /** `null` for a snowboarder. */
  poleLengthCm: number | null;
  /** Off piste, the advice includes a transceiver, a shovel and a probe. */
  needsAvalancheKit: boolean;
  /** What the profile needs and does not own. */
  rentalItems: PackageItem[];
  rentalPackage: RentalPackage;
}

export interface AdviceConditions {
  budget: Budget;
  /** Fresh and forecast snow within the rental days, or 0 without a current report. */
  snowfallCm: number;
}

function selectBoardShape(profile: SkierProfile, hasDeepSnow: boolean): BoardShape {
  const isSki = profile.discipline === 'ski';
  if (profile.ageGroup === 'child') return { type: 'junior', waistMm: null };
  if (profile.level === 'beginner') {
    return { type: 'beginner', waistMm: isSki ? BEGINNER_SKI_WAIST_MM : null };
  }
  if (isSki) return SKI_SHAPES[profile.terrain][hasDeepSnow ? 'deepSnow' : 'normal'];
  const isFreeride = hasDeepSnow || profile.terrain === 'offPiste';
  return { type: isFreeride ? 'freeride' : 'allMountain', waistMm: null };
}

/** -1 for a light adult, 1 for a heavy one and otherwise 0. */
function getWeightClass(weightKg: number): number {
  if (weightKg < LIGHT_ADULT_BELOW_KG) return -1;
  return weightKg > HEAVY_ADULT_ABOVE_KG ? 1 : 0;
}

function calculateBootFlex({ discipline, ageGroup, level, weightKg }: SkierProfile): NumberRange {
  if (discipline === 'snowboard') {
    const min = 2 + 2 * LEVEL_INDEX[level] + getWeightClass(weightKg);
    return { min, max: min + 2 };
  }
  const min =
    ageGroup === 'child'
      ? roundToStep(Math.min(weightKg, LIGHT_ADULT_BELOW_KG - 10), 10) + 10 * LEVEL_INDEX[level]
      : 60 + 20 * LEVEL_INDEX[level] + 10 * getWeightClass(weightKg);
  return { min, max: min + 20 };
}

function recommendBoots(profile: SkierProfile): BootAdvice {
  const { footSize, heightCm } = profile;
  return {
    mondopoint: footSize && roundToStep(getFootLengthCm(footSize, heightCm), 0.5),
    isEstimate: footSize?.type === 'shoe',
    flex: calculateBootFlex(profile),
  };
}

/** Everything that the profile needs on the snow, owned or not, with the board first. */
export function listPackageItems(
  profile: Pick<SkierProfile, 'discipline' | 'terrain'>,
): PackageItem[] {
  const items: PackageItem[] = ['board', 'boots'];
  if (profile.discipline === 'ski') items.push('poles');
  items.push('helmet');
  if (profile.terrain === 'offPiste') items.push('avalancheKit');
  return items;
}

function getEquipment(item: PackageItem, isSki: boolean, boardType: BoardType): Equipment {
  if (item === 'board') return isSki ? SKI_EQUIPMENT[boardType] : 'snowboard';
  if (item === 'boots') return isSki ? 'skiBoots' : 'snowboardBoots';
  return item;
}

export function recommendEquipment(
  profile: SkierProfile,
  { budget, snowfallCm }: AdviceConditions,
): EquipmentAdvice {
  const isSki = profile.discipline === 'ski';
  const hasDeepSnow = profile.level === 'advanced' && snowfallCm >= DEEP_SNOW_THRESHOLD_CM;
  const shape = selectBoardShape(profile, hasDeepSnow);
  const normalShape = selectBoardShape(profile, false);
  const boots = recommendBoots(profile);
  const items = listPackageItems(profile);
  const rentalItems = items.filter((item) => !profile.ownedItems.includes(item));

  return {
    board: {
      ...shape,
      length: isSki ? calculateSkiLength(profile) : calculateSnowboardLength(profile),
      isWide: !isSki && (boots.mondopoint ?? 0) >= WIDE_SNOWBOARD_MIN_MONDOPOINT,
      isWidenedForSnow:
        shape.type !== normalShape.type || shape.waistMm?.min !== normalShape.waistMm?.min,
    },
    boots,
    poleLengthCm: isSki ? roundToStep(profile.heightCm * POLE_TO_HEIGHT_RATIO, 5) : null,
    needsAvalancheKit: items.includes('avalancheKit'),
    rentalItems,
    rentalPackage: {
      ageGroup: profile.ageGroup,
      tier: TIERS[profile.level][budget],
      equipment: rentalItems.map((item) => getEquipment(item, isSki, shape.type)),
    },
  };
}
