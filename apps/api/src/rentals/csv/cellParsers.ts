import {
  MAX_PRICE_CENTS,
  openingPeriodSchema,
  rentalShopInputSchema,
  type AgeGroup,
  type Equipment,
  type OpeningPeriod,
  type PriceBand,
  type RentalTier,
  type ShopService,
} from '@traccia/domain/rentals';
import { createKeywords, type Keywords } from './keywords';

/** A cell that cannot be read. The message tells the operator what to write instead. */
export class CellError extends Error {
  override readonly name = 'CellError';
}

const EQUIPMENT_KEYWORDS = createKeywords<Equipment>({
  pisteSkis: ['sci pista', 'sci da pista', 'sci', 'skis'],
  allMountainSkis: ['sci all-mountain', 'all-mountain'],
  freerideSkis: ['sci freeride', 'sci da freeride', 'freeride'],
  snowboard: ['snowboard', 'tavola'],
  skiBoots: ['scarponi', 'scarponi sci', 'scarponi da sci', 'boots'],
  snowboardBoots: ['scarponi snowboard', 'scarponi da snowboard'],
  poles: ['bastoncini', 'bastoni'],
  helmet: ['casco'],
  avalancheKit: ['kit valanga', 'kit artva', 'kit autosoccorso'],
});
const TIER_KEYWORDS = createKeywords<RentalTier>({
  basic: ['base', 'economy', 'bronzo'],
  standard: ['standard', 'argento'],
  premium: ['top', 'oro'],
});
const AGE_GROUP_KEYWORDS = createKeywords<AgeGroup | 'all'>({
  adult: ['adulto', 'adulti', 'adults'],
  child: ['bambino', 'bambini', 'junior', 'children'],
  all: ['tutti', 'tutte'],
});
const SERVICE_KEYWORDS = createKeywords<ShopService>({
  overnightStorage: ['deposito', 'deposito notturno', 'storage'],
  bootFitting: ['bootfitting', 'adattamento scarponi'],
  swap: ['cambio', 'cambio attrezzatura'],
});

const TIME_RANGE_PATTERN = /(\d{1,2})(?:[:.](\d{2}))?\s*[-–—]\s*(\d{1,2})(?:[:.](\d{2}))?/g;
const TIME_RANGE_SEPARATORS_PATTERN = /^([\s,;/|&]|\be\b|\band\b)*$/i;

function parseKeyword<Value extends string>(text: string, keywords: Keywords<Value>): Value {
  const value = keywords.findValue(text);
  if (value) return value;
  throw new CellError(`"${text}" is not one of: ${keywords.suggestions.join(', ')}.`);
}

function parseKeywordList<Value extends string>(text: string, keywords: Keywords<Value>): Value[] {
  const items = text.split(/[+,;/\n]/).map((item) => item.trim());
  const values = items.filter((item) => item !== '').map((item) => parseKeyword(item, keywords));
  return [...new Set(values)];
}

export function parseEquipment(text: string): Equipment[] {
  return parseKeywordList(text, EQUIPMENT_KEYWORDS);
}

export function parseServices(text: string): ShopService[] {
  return parseKeywordList(text, SERVICE_KEYWORDS);
}

export function parseTier(text: string): RentalTier {
  return parseKeyword(text, TIER_KEYWORDS);
}

export function parseAgeGroups(text: string): AgeGroup[] {
  const value = parseKeyword(text, AGE_GROUP_KEYWORDS);
  return value === 'all' ? ['adult', 'child'] : [value];
}

export function parsePriceBand(text: string): PriceBand {
  const band = /^€+$/.test(text) ? text.length : Number(text.replace(',', '.'));
  if (band === 1 || band === 2 || band === 3) return band;
  throw new CellError(`"${text}" is not a price band. Write 1, 2 or 3.`);
}

/** Reads euros with a decimal comma or point. `1.234` could be either notation and is refused. */
export function parsePriceCents(text: string): number {
  const amount = text.replace(/€|euro?|\s/gi, '');
  const withoutGrouping = /^\d([.,]\d{3})[.,]\d{1,2}$/.test(amount)
    ? amount.replace(/[.,]/, '')
    : amount;
  if (!/^\d+([.,]\d{1,2})?$/.test(withoutGrouping)) {
    throw new CellError(`"${text}" is not a price in euros. Write it like 45,50 or 1234,00.`);
  }
  const priceCents = Math.round(Number(withoutGrouping.replace(',', '.')) * 100);
  if (priceCents > MAX_PRICE_CENTS) {
    throw new CellError(`"${text}" is above the limit of ${MAX_PRICE_CENTS / 100} euros.`);
  }
  return priceCents;
}

export function parseDegrees(text: string, maxDegrees: number): number {
  const degrees = Number(text.replace(',', '.').replace('−', '-').replace(/°$/, ''));
  if (Math.abs(degrees) <= maxDegrees) return degrees;
  throw new CellError(`"${text}" is not a coordinate in decimal degrees. Write it like 46,5386.`);
}

export function parsePhone(text: string): string {
  const phone = text
    .replace(/^'/, '')
    .replace(/[\s./()-]+/g, ' ')
    .replace('+ ', '+')
    .trim();
  if (rentalShopInputSchema.shape.phone.safeParse(phone).success) return phone;
  throw new CellError(
    `"${text}" is not a phone number. Format the column as text and write it like +39 0342 000000.`,
  );
}

export function parseWebsite(text: string): string {
  const website = /^[\w-]+(\.[\w-]+)+(\/|$)/.test(text) ? `https://${text}` : text;
  if (rentalShopInputSchema.shape.website.safeParse(website).success) return website;
  throw new CellError(`"${text}" is not an http or https address.`);
}

function formatTime(hours = '0', minutes = '00'): string {
  return `${hours.padStart(2, '0')}:${minutes}`;
}

/** Reads one weekday, such as `8:30-12:30 15-19` or `chiuso`. */
export function parseOpeningPeriods(text: string, weekday: number): OpeningPeriod[] {
  if (/^(chius[oa]|closed|-)$/i.test(text)) return [];

  const periods = [...text.matchAll(TIME_RANGE_PATTERN)].map((match) => ({
    weekday,
    opens: formatTime(match[1], match[2]),
    closes: formatTime(match[3], match[4]),
  }));
  const isValid =
    periods.length > 0 &&
    TIME_RANGE_SEPARATORS_PATTERN.test(text.replace(TIME_RANGE_PATTERN, ' ')) &&
    periods.every((period) => openingPeriodSchema.safeParse(period).success);
  if (isValid) return periods;
  throw new CellError(
    `"${text}" is not a list of opening times. Write it like 8:30-12:30 15:00-19:00, or chiuso.`,
  );
}
