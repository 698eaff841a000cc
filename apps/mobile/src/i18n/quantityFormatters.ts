import type { Language, Units } from '@traccia/domain/accounts';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const CENTIMETERS_PER_INCH = 2.54;

/** `value` and `unit` suit a `Figure`, and `text` a sentence. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

export interface QuantityFormatters {
  /** The size of one displayed unit, for chart axes with round values. */
  unitSizes: { heightM: number; distanceM: number; speedKmh: number };
  formatNumber(value: number, fractionDigitCount?: number): string;
  /** Always km or mi, with one decimal below 100. */
  formatDistance(distanceM: number): Quantity;
  /** m or ft for a short distance, otherwise as `formatDistance`. */
  formatLength(lengthM: number): Quantity;
  /** An altitude or a vertical drop. */
  formatHeight(heightM: number): Quantity;
  formatSpeed(speedKmh: number, fractionDigitCount?: number): Quantity;
  formatSnow(snowCm: number): Quantity;
  /** "−6°" */
  formatTemperature(temperatureC: number): string;
  /** "€132" or "132,50 €" */
  formatPrice(priceCents: number): string;
  /** "6:12" or "2:47:12" */
  formatTimer(durationS: number): string;
  /** "45 s", "5 min" or "2h 50" */
  formatDuration(durationS: number): string;
}

function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: `${value} ${unit}` };
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatTimer(durationS: number): string {
  const totalS = Math.max(0, Math.round(durationS));
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = padTwoDigits(totalS % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function formatDuration(durationS: number): string {
  const totalS = Math.round(durationS);
  if (totalS > 0 && totalS < 60) return `${totalS} s`;
  const minutes = Math.round(totalS / 60);
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)}h ${padTwoDigits(minutes % 60)}`;
}

export function createQuantityFormatters(language: Language, units: Units): QuantityFormatters {
  const isMetric = units === 'metric';
  const numberFormats: Intl.NumberFormat[] = [];

  function formatNumber(value: number, fractionDigitCount = 0): string {
    const numberFormat = (numberFormats[fractionDigitCount] ??= new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
      useGrouping: true,
    }));
    const digits = numberFormat.format(Math.abs(value));
    // A value that rounds to zero has no sign.
    return value < 0 && /[1-9]/.test(digits) ? `−${digits}` : digits;
  }

  function formatDistance(distanceM: number): Quantity {
    const distance = distanceM / (isMetric ? 1000 : METERS_PER_MILE);
    return createQuantity(formatNumber(distance, distance < 100 ? 1 : 0), isMetric ? 'km' : 'mi');
  }

  function formatHeight(heightM: number): Quantity {
    return isMetric
      ? createQuantity(formatNumber(heightM), 'm')
      : createQuantity(formatNumber(heightM / METERS_PER_FOOT), 'ft');
  }

  return {
    unitSizes: isMetric
      ? { heightM: 1, distanceM: 1000, speedKmh: 1 }
      : { heightM: METERS_PER_FOOT, distanceM: METERS_PER_MILE, speedKmh: METERS_PER_MILE / 1000 },
    formatNumber,
    formatDistance,
    formatHeight,
    formatTimer,
    formatDuration,
    formatLength: (lengthM) =>
      lengthM < (isMetric ? 1000 : 1000 * METERS_PER_FOOT)
        ? formatHeight(lengthM)
        : formatDistance(lengthM),
    formatSpeed: (speedKmh, fractionDigitCount = 0) =>
      isMetric
        ? createQuantity(formatNumber(speedKmh, fractionDigitCount), 'km/h')
        : createQuantity(
            formatNumber((speedKmh * 1000) / METERS_PER_MILE, fractionDigitCount),
            'mph',
          ),
    formatSnow: (snowCm) => {
      if (isMetric) return createQuantity(formatNumber(snowCm), 'cm');
      const snowIn = snowCm / CENTIMETERS_PER_INCH;
      return createQuantity(formatNumber(snowIn, snowIn > 0 && snowIn < 1 ? 1 : 0), 'in');
    },
    formatTemperature: (temperatureC) =>
      `${formatNumber(isMetric ? temperatureC : temperatureC * 1.8 + 32)}°`,
    formatPrice: (priceCents) => {
      const amount = formatNumber(priceCents / 100, priceCents % 100 === 0 ? 0 : 2);
      return language === 'it' ? `${amount}\u00A0€` : `€${amount}`;
    },
  };
}
