import type { Units } from '@traccia/domain/accounts';
import {
  convertToFeetAndInches,
  KG_PER_POUND,
  type Discipline,
  type NumberRange,
  type PackageItem,
  type PriceBand,
} from '@traccia/domain/rentals';
import type { TFunction } from 'i18next';

export function formatRange({ min, max }: NumberRange): string {
  return `${min}–${max}`;
}

export function formatPriceBand(priceBand: PriceBand): string {
  return '€'.repeat(priceBand);
}

export function formatBodyHeight(heightCm: number, units: Units): string {
  if (units === 'metric') return `${Math.round(heightCm)} cm`;
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return `${feet}′${Math.floor(inches)}${Number.isInteger(inches) ? '' : '½'}″`;
}

export function formatBodyWeight(weightKg: number, units: Units): string {
  return units === 'metric'
    ? `${Math.round(weightKg)} kg`
    : `${Math.round(weightKg / KG_PER_POUND)} lb`;
}

export function getItemName(t: TFunction, item: PackageItem, discipline: Discipline): string {
  if (item !== 'board') return t(`rentals.item.${item}`);
  return t(discipline === 'ski' ? 'rentals.item.skis' : 'rentals.item.snowboard');
}
