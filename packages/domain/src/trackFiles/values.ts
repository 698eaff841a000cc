import { TrackFileError } from './trackFile';

const NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const UNKNOWN_VALUE_PATTERN = /^(|-|null|none|nan|n\/?a|#n\/a)$/i;
const ISO_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
/** Epoch seconds or milliseconds from 2001 on. */
const EPOCH_TIME_PATTERN = /^(?:(1\d{9}(?:\.\d+)?)|(1\d{12}))$/;

/** `field` names the value and its location in the file, for the error message. */
function createValueError(field: string, expected: string, text: string): TrackFileError {
  return new TrackFileError('invalid_value', `${field} must be ${expected}, received "${text}"`);
}

/** Accepts a decimal point or comma. Returns `null` for an empty or unknown value. */
export function parseOptionalNumber(text: string | undefined, field: string): number | null {
  const trimmedText = text?.trim() ?? '';
  if (NUMBER_PATTERN.test(trimmedText)) return Number(trimmedText.replace(',', '.'));
  if (UNKNOWN_VALUE_PATTERN.test(trimmedText)) return null;
  throw createValueError(field, 'a number', trimmedText);
}

/** Returns epoch milliseconds. A time without an offset is UTC, as GPX specifies. */
export function parseTime(text: string, field: string): number {
  const trimmedText = text.trim();
  const [, date, time, fraction = '', offsetHours = '+00', offsetMinutes = '00'] =
    ISO_TIME_PATTERN.exec(trimmedText) ?? [];
  if (date) {
    // Only this exact form is portable across JavaScript engines.
    const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
    const t = Date.parse(`${date}T${time}.${milliseconds}${offsetHours}:${offsetMinutes}`);
    if (t >= 0) return t;
  }
  const [, seconds, milliseconds] = EPOCH_TIME_PATTERN.exec(trimmedText) ?? [];
  if (seconds ?? milliseconds) return seconds ? Number(seconds) * 1000 : Number(milliseconds);
  throw createValueError(field, 'an ISO 8601 time such as 2027-01-10T09:30:00Z', trimmedText);
}
