import type { Units } from '../accounts';

export const CM_PER_INCH = 2.54;
export const KG_PER_POUND = 0.45359237;
export const INCHES_PER_FOOT = 12;

/** A height below this is in metres, whatever unit the field shows. */
const MAX_HEIGHT_M = 2.6;
const MAX_HEIGHT_FT = 8;

const NUMBER = String.raw`(\d{1,3}(?:\.\d{1,3})?)`;
const QUANTITY_PATTERN = new RegExp(`^${NUMBER} ?([a-z"]*)\\.?$`);
const FEET_AND_INCHES_PATTERN = new RegExp(
  `^(\\d) ?(?:'|ft|feet|foot| ) ?(?:${NUMBER} ?(?:"|in|inch|inches)?)?$`,
);

const CM_PER_UNIT = new Map([
  ['mm', 0.1],
  ['cm', 1],
  ['m', 100],
  ['"', CM_PER_INCH],
  ['in', CM_PER_INCH],
  ['inch', CM_PER_INCH],
  ['inches', CM_PER_INCH],
]);
const KG_PER_UNIT = new Map([
  ['kg', 1],
  ['lb', KG_PER_POUND],
  ['lbs', KG_PER_POUND],
  ['pounds', KG_PER_POUND],
]);

/** Lower case, with a decimal point, single spaces and the straight form of typographic quotes. */
function normalizeInput(text: string): string {
  return text
    .toLowerCase()
    .replace(',', '.')
    .replace(/\s*½/, '.5')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseQuantity(text: string): { value: number; unit: string } | null {
  const match = QUANTITY_PATTERN.exec(normalizeInput(text));
  return match && { value: Number(match[1]), unit: match[2] ?? '' };
}

function convertQuantity(
  text: string,
  factorByUnit: ReadonlyMap<string, number>,
  defaultUnit: string,
): number | null {
  const quantity = parseQuantity(text);
  const factor = quantity && factorByUnit.get(quantity.unit || defaultUnit);
  return quantity && factor ? quantity.value * factor : null;
}

/** Parses a number without a unit. Like every parser here, it returns `null` for other text. */
export function parseDecimal(text: string): number | null {
  const quantity = parseQuantity(text);
  return quantity?.unit === '' ? quantity.value : null;
}

export function parseLengthCm(text: string, units: Units): number | null {
  return convertQuantity(text, CM_PER_UNIT, units === 'metric' ? 'cm' : 'in');
}

export function parseWeightKg(text: string, units: Units): number | null {
  return convertQuantity(text, KG_PER_UNIT, units === 'metric' ? 'kg' : 'lb');
}

/** Accepts `178`, `1,78`, `5'10"`, `5 ft 10` and `70 in`. A written unit overrides `units`. */
export function parseHeightCm(text: string, units: Units): number | null {
  const feetAndInches = FEET_AND_INCHES_PATTERN.exec(normalizeInput(text));
  if (feetAndInches) {
    const inches = Number(feetAndInches[2] ?? 0);
    const totalInches = Number(feetAndInches[1]) * INCHES_PER_FOOT + inches;
    return inches < INCHES_PER_FOOT ? totalInches * CM_PER_INCH : null;
  }

  const value = parseDecimal(text);
  if (value !== null && value < MAX_HEIGHT_M) return value * 100;
  if (value !== null && units === 'imperial' && value < MAX_HEIGHT_FT) {
    // 5.10 may be 5 ft 10 in or 5.1 ft, so only whole feet are accepted.
    return /[.,]/.test(text) ? null : value * INCHES_PER_FOOT * CM_PER_INCH;
  }
  return parseLengthCm(text, units);
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
