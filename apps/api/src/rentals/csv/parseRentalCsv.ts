import { isDeepStrictEqual } from 'node:util';
import {
  getOfferKey,
  type Equipment,
  type OpeningPeriod,
  type RentalImportError,
  type RentalOffer,
  type RentalPrice,
  type RentalShopInput,
} from '@traccia/domain/rentals';
import {
  CellError,
  parseAgeGroups,
  parseDegrees,
  parseEquipment,
  parseOpeningPeriods,
  parsePhone,
  parsePriceBand,
  parsePriceCents,
  parseServices,
  parseTier,
  parseWebsite,
} from './cellParsers';
import { normalizeKeyword } from './keywords';
import { readTable, type ColumnId, type Table, type TableRow } from './readTable';

const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

type ShopDetails = Partial<
  Pick<RentalShopInput, 'lat' | 'lon' | 'priceBand' | 'phone' | 'website' | 'services'>
>;

/** What the file says about one shop. */
export interface ShopDraft {
  firstRowNumber: number;
  /** The resort's id or name, as written. */
  resort: string;
  name: string;
  details: ShopDetails;
  /** Only the weekdays that the file fills in. A closed day has no periods. */
  periodsByWeekday: Map<number, OpeningPeriod[]>;
  equipment: Equipment[];
  offers: RentalOffer[];
  offerKeys: Set<string>;
}

/** Ignores the name's case, and the typographic apostrophe that spreadsheets substitute. */
export function getShopKey(resort: string, name: string): string {
  return `${resort}/${name.toLowerCase().replaceAll('’', "'")}`;
}

/** Reads the cells of one row and records each failure in the table's errors. */
class RowReader {
  constructor(
    private readonly table: Table,
    readonly row: TableRow,
  ) {}

  addError(columnId: ColumnId | null, message: string): void {
    const column = columnId === null ? null : (this.table.headers.get(columnId) ?? null);
    this.table.errors.push({ row: this.row.rowNumber, column, message });
  }

  /** Returns `undefined` for a blank or an invalid cell. */
  readCell<Value>(columnId: ColumnId, parseCell: (text: string) => Value): Value | undefined {
    const text = this.row.cells.get(columnId);
    try {
      return text === undefined ? undefined : parseCell(text);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.addError(columnId, error.message);
      return undefined;
    }
  }

  /** Like `readCell`, for a value that the rows of a shop may repeat but not contradict. */
  readShopCell<Value>(
    columnId: ColumnId,
    parseCell: (text: string) => Value,
    earlierValue: Value | undefined,
  ): Value | undefined {
    const value = this.readCell(columnId, parseCell);
    if (value !== undefined && earlierValue !== undefined) {
      if (!isDeepStrictEqual(value, earlierValue)) {
        this.addError(columnId, 'An earlier row of this shop has a different value.');
      }
    }
    return earlierValue ?? value;
  }
}

function readShopCells(reader: RowReader, draft: ShopDraft): void {
  const { details, periodsByWeekday } = draft;
  draft.details = {
    lat: reader.readShopCell('latitude', (text) => parseDegrees(text, 90), details.lat),
    lon: reader.readShopCell('longitude', (text) => parseDegrees(text, 180), details.lon),
    priceBand: reader.readShopCell('priceBand', parsePriceBand, details.priceBand),
    phone: reader.readShopCell('phone', parsePhone, details.phone),
    website: reader.readShopCell('website', parseWebsite, details.website),
    services: reader.readShopCell('services', parseServices, details.services),
  };
  WEEKDAY_COLUMNS.forEach((columnId, index) => {
    const weekday = index + 1;
    const periods = reader.readShopCell(
      columnId,
      (text) => parseOpeningPeriods(text, weekday),
      periodsByWeekday.get(weekday),
    );
    if (periods) periodsByWeekday.set(weekday, periods);
  });
}

function readPrices(reader: RowReader, dayCounts: readonly number[]): RentalPrice[] {
  return dayCounts.flatMap((dayCount) => {
    const priceCents = reader.readCell(dayCount, parsePriceCents);
    return priceCents === undefined ? [] : [{ dayCount, priceCents }];
  });
}

function readOfferCells(reader: RowReader, draft: ShopDraft): void {
  const dayCounts = [...reader.row.cells.keys()]
    .filter((columnId) => typeof columnId === 'number')
    .sort((a, b) => a - b);
  if (dayCounts.length > 0 && !reader.row.cells.has('equipment')) {
    reader.addError('equipment', 'The row has prices but no equipment.');
  }
  const equipment = reader.readCell('equipment', parseEquipment) ?? [];
  const tier = reader.readCell('tier', parseTier) ?? 'standard';
  const ageGroups = reader.readCell('ageGroup', parseAgeGroups) ?? ['adult' as const];
  const prices = readPrices(reader, dayCounts);

  draft.equipment = [...new Set([...draft.equipment, ...equipment])];
  if (equipment.length === 0 || prices.length === 0) return;

  const offers = ageGroups.map((ageGroup) => ({ equipment, tier, ageGroup, prices }));
  const offerKeys = offers.map(getOfferKey);
  if (offerKeys.some((key) => draft.offerKeys.has(key))) {
    reader.addError(null, 'An earlier row of this shop has the same equipment, tier and age.');
  } else {
    draft.offers.push(...offers);
    for (const key of offerKeys) draft.offerKeys.add(key);
  }
}

/**
 * Reads one offer per row and groups the rows by shop. A blank resort or shop cell continues the
 * row above, which is how a spreadsheet saves merged cells.
 */
export function parseRentalCsv(text: string): { drafts: ShopDraft[]; errors: RentalImportError[] } {
  const table = readTable(text);
  const draftsByKey = new Map<string, ShopDraft>();
  let previousDraft: ShopDraft | undefined;

  for (const row of table.rows) {
    const reader = new RowReader(table, row);
    const resort = row.cells.get('resort') ?? previousDraft?.resort;
    const isSameResort = resort === previousDraft?.resort;
    const name =
      row.cells.get('shop')?.replace(/\s+/g, ' ') ??
      (isSameResort ? previousDraft?.name : undefined);
    if (resort === undefined || name === undefined) {
      reader.addError(resort === undefined ? 'resort' : 'shop', 'This cell must not be blank.');
      continue;
    }

    const key = getShopKey(normalizeKeyword(resort), name);
    const draft = draftsByKey.get(key) ?? {
      firstRowNumber: row.rowNumber,
      resort,
      name,
      details: {},
      periodsByWeekday: new Map(),
      equipment: [],
      offers: [],
      offerKeys: new Set(),
    };
    draftsByKey.set(key, draft);
    readShopCells(reader, draft);
    readOfferCells(reader, draft);
    previousDraft = draft;
  }
  return { drafts: [...draftsByKey.values()], errors: table.errors };
}
