import { z } from 'zod';
import type { Units } from '../accounts';
import { getFootLengthCm } from './footLength';
import {
  CM_PER_INCH,
  INCHES_PER_FOOT,
  KG_PER_POUND,
  parseDecimal,
  parseHeightCm,
  parseLengthCm,
  parseWeightKg,
  roundToStep,
} from './measurements';
import {
  MAX_PROFILE_NAME_LENGTH,
  shoeSizeSystemSchema,
  skierProfileSchema,
  type FootSize,
  type SkierProfile,
} from './profileSchemas';
import type { AgeGroup } from './shopSchemas';

export interface NumberRange {
  min: number;
  max: number;
}

export const BODY_LIMITS: Record<AgeGroup, { heightCm: NumberRange; weightKg: NumberRange }> = {
  adult: { heightCm: { min: 120, max: 225 }, weightKg: { min: 30, max: 200 } },
  child: { heightCm: { min: 80, max: 190 }, weightKg: { min: 10, max: 100 } },
};
/** Wide enough for any real body. They catch pounds typed as kilograms and similar slips. */
const BODY_MASS_INDEX_LIMITS: NumberRange = { min: 10, max: 65 };
const FOOT_LENGTH_LIMITS_CM: NumberRange = { min: 11, max: 35 };
const FOOT_TO_HEIGHT_RATIO_LIMITS: NumberRange = { min: 0.11, max: 0.21 };

/** The message of a form issue. The app translates it. */
export type ProfileFormErrorCode = 'required' | 'unreadable' | 'outOfRange' | 'mismatch';

const footSizeUnitSchema = z.enum(['length', ...shoeSizeSystemSchema.options]);
export type FootSizeUnit = z.infer<typeof footSizeUnitSchema>;

const profileFormValuesSchema = skierProfileSchema
  .pick({ discipline: true, ageGroup: true, level: true, terrain: true, ownedItems: true })
  .extend({
    name: z.string().trim().max(MAX_PROFILE_NAME_LENGTH, 'outOfRange'),
    /** Centimetres, or the feet of an imperial height. */
    height: z.string(),
    heightInches: z.string(),
    weight: z.string(),
    footSize: z.string(),
    footSizeUnit: footSizeUnitSchema,
  });
export type ProfileFormValues = z.infer<typeof profileFormValuesSchema>;
export type SkierProfileInput = Omit<SkierProfile, 'id'>;

type FieldResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: ProfileFormErrorCode };

function isWithin(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

function validateMeasurement(
  text: string,
  value: number | null,
  limits: NumberRange,
): FieldResult<number> {
  if (text.trim() === '') return { error: 'required' };
  if (value === null) return { error: 'unreadable' };
  const roundedValue = Math.round(value * 10) / 10;
  return isWithin(roundedValue, limits) ? { value: roundedValue } : { error: 'outOfRange' };
}

function readHeight(values: ProfileFormValues, units: Units): FieldResult<number> {
  const hasInches = units === 'imperial' && values.heightInches.trim() !== '';
  const text = hasInches
    ? `${values.height.trim() || 0} ${values.heightInches}`
    : values.height.trim();
  const limits = BODY_LIMITS[values.ageGroup].heightCm;
  return validateMeasurement(text, parseHeightCm(text, units), limits);
}

function readWeight(
  values: ProfileFormValues,
  units: Units,
  heightCm: number | undefined,
): FieldResult<number> {
  const limits = BODY_LIMITS[values.ageGroup].weightKg;
  const result = validateMeasurement(values.weight, parseWeightKg(values.weight, units), limits);
  if (result.error || heightCm === undefined) return result;
  const bodyMassIndex = result.value / (heightCm / 100) ** 2;
  return isWithin(bodyMassIndex, BODY_MASS_INDEX_LIMITS) ? result : { error: 'mismatch' };
}

function parseFootSize(text: string, unit: FootSizeUnit, units: Units): FootSize | null {
  if (unit === 'length') {
    const lengthCm = parseLengthCm(text, units);
    return lengthCm === null ? null : { type: 'length', lengthCm };
  }
  const size = parseDecimal(text);
  return size === null ? null : { type: 'shoe', system: unit, size };
}

function readFootSize(
  values: ProfileFormValues,
  units: Units,
  heightCm: number | undefined,
): FieldResult<FootSize | null> {
  if (values.footSize.trim() === '') return { value: null };
  const footSize = parseFootSize(values.footSize, values.footSizeUnit, units);
  if (footSize === null) return { error: 'unreadable' };

  const lengthCm = getFootLengthCm(footSize, heightCm ?? BODY_LIMITS[values.ageGroup].heightCm.max);
  if (!isWithin(lengthCm, FOOT_LENGTH_LIMITS_CM)) return { error: 'outOfRange' };
  if (heightCm !== undefined && !isWithin(lengthCm / heightCm, FOOT_TO_HEIGHT_RATIO_LIMITS)) {
    return { error: 'mismatch' };
  }
  return { value: footSize };
}

/** Validates the typed text, with one issue per wrong field, and converts it to metric values. */
export function createProfileFormSchema(
  units: Units,
): z.ZodType<SkierProfileInput, ProfileFormValues> {
  return profileFormValuesSchema.transform((values, context) => {
    const height = readHeight(values, units);
    const weight = readWeight(values, units, height.value);
    const footSize = readFootSize(values, units, height.value);

    for (const [field, { error }] of Object.entries({ height, weight, footSize })) {
      if (error) context.addIssue({ code: 'custom', path: [field], message: error });
    }
    if (height.error || weight.error || footSize.error) return z.NEVER;

    const { name, discipline, ageGroup, level, terrain, ownedItems } = values;
    return {
      name,
      discipline,
      ageGroup,
      level,
      terrain,
      ownedItems,
      heightCm: height.value,
      weightKg: weight.value,
      footSize: footSize.value,
    };
  });
}

/** Splits a height into whole feet and inches, to the nearest half inch. */
export function convertToFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const totalInches = roundToStep(heightCm / CM_PER_INCH, 0.5);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function createEmptyProfileFormValues(units: Units): ProfileFormValues {
  return {
    name: '',
    discipline: 'ski',
    ageGroup: 'adult',
    level: 'intermediate',
    terrain: 'piste',
    ownedItems: [],
    height: '',
    heightInches: '',
    weight: '',
    footSize: '',
    footSizeUnit: units === 'metric' ? 'eu' : 'us',
  };
}

/** The inverse of the form schema, for editing a saved profile. */
export function convertToProfileFormValues(
  profile: SkierProfile,
  units: Units,
  decimalSeparator: '.' | ',',
): ProfileFormValues {
  const { name, discipline, ageGroup, level, terrain, ownedItems, footSize } = profile;
  const isMetric = units === 'metric';
  const { feet, inches } = convertToFeetAndInches(profile.heightCm);
  const formatDecimal = (value: number): string =>
    String(Math.round(value * 100) / 100).replace('.', decimalSeparator);

  const values: ProfileFormValues = {
    ...createEmptyProfileFormValues(units),
    name,
    discipline,
    ageGroup,
    level,
    terrain,
    ownedItems,
    height: formatDecimal(isMetric ? profile.heightCm : feet),
    heightInches: isMetric ? '' : formatDecimal(inches),
    weight: formatDecimal(
      isMetric ? profile.weightKg : Math.round(profile.weightKg / KG_PER_POUND),
    ),
  };
  if (footSize?.type === 'shoe') {
    return { ...values, footSize: formatDecimal(footSize.size), footSizeUnit: footSize.system };
  }
  if (footSize?.type === 'length') {
    const length = isMetric ? footSize.lengthCm : footSize.lengthCm / CM_PER_INCH;
    return { ...values, footSize: formatDecimal(length), footSizeUnit: 'length' };
  }
  return values;
}
