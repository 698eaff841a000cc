import { MAX_RENTAL_DAY_COUNT, type RentalImportError } from '@traccia/domain/rentals';
import Papa from 'papaparse';
import { createKeywords, normalizeKeyword } from './keywords';

const MAX_CSV_LENGTH = 1_000_000;
const DELIMITERS = [';', ',', '\t'];
/** Spreadsheets often have a title or notes above the header. */
const MAX_HEADER_ROW = 20;
const REPLACEMENT_CHARACTER = '\uFFFD';

const COLUMN_SPELLINGS = {
  resort: ['località', 'comprensorio', 'stazione'],
  shop: ['negozio', 'noleggio', 'nome', 'name'],
  latitude: ['latitudine', 'lat'],
  longitude: ['longitudine', 'lon'],
  priceBand: ['fascia', 'fascia di prezzo', 'fascia prezzo'],
  phone: ['telefono', 'tel'],
  website: ['sito', 'sito web'],
  services: ['servizi'],
  monday: ['lunedì', 'lun', 'mon'],
  tuesday: ['martedì', 'mar', 'tue'],
  wednesday: ['mercoledì', 'mer', 'wed'],
  thursday: ['giovedì', 'gio', 'thu'],
  friday: ['venerdì', 'ven', 'fri'],
  saturday: ['sabato', 'sab', 'sat'],
  sunday: ['domenica', 'dom', 'sun'],
  equipment: ['attrezzatura'],
  tier: ['categoria'],
  ageGroup: ['età', 'age'],
  notes: ['note', 'osservazioni', 'commenti', 'remarks', 'comments'],
} satisfies Record<string, [string, ...string[]]>;
const COLUMN_KEYWORDS = createKeywords(COLUMN_SPELLINGS);

/** A named column, or the day count of a price column. */
export type ColumnId = keyof typeof COLUMN_SPELLINGS | number;

export interface TableRow {
  /** From 1, as the spreadsheet numbers it. */
  rowNumber: number;
  /** The cells that are not blank. */
  cells: Map<ColumnId, string>;
}

export interface Table {
  headers: Map<ColumnId, string>;
  rows: TableRow[];
  errors: RentalImportError[];
}

function findColumnId(header: string): ColumnId | undefined {
  const priceColumn = /^(?:prezzo|price)?(\d+)(?:giorn[oi]|gg?|days?)(?:€|euro?)?$/.exec(
    normalizeKeyword(header),
  );
  if (!priceColumn) return COLUMN_KEYWORDS.findValue(header);
  const dayCount = Number(priceColumn[1]);
  return dayCount >= 1 && dayCount <= MAX_RENTAL_DAY_COUNT ? dayCount : undefined;
}

/** The header is the first row with a resort and a shop column. It also settles the delimiter. */
function findHeader(text: string): { delimiter: string; rowIndex: number } | undefined {
  return DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW });
    const rowIndex = data
      .map((cells) => cells.map(findColumnId))
      .findIndex((columnIds) => columnIds.includes('resort') && columnIds.includes('shop'));
    return { delimiter, rowIndex };
  }).find(({ rowIndex }) => rowIndex >= 0);
}

function rejectTable(row: number, message: string): Table {
  return { headers: new Map(), rows: [], errors: [{ row, column: null, message }] };
}

function readRecords(records: readonly string[][], headerIndex: number): Table {
  const table: Table = { headers: new Map(), rows: [], errors: [] };
  const headerCells = (records[headerIndex] ?? []).map((cell) => cell.trim());
  const columnIds = headerCells.map(findColumnId);

  headerCells.forEach((header, index) => {
    const columnId = columnIds[index];
    const location = { row: headerIndex + 1, column: header };
    if (columnId === undefined) {
      const message = 'This column is unknown. Use a name from the template, or Note to skip it.';
      if (header !== '') table.errors.push({ ...location, message });
    } else if (table.headers.has(columnId) && columnId !== 'notes') {
      table.errors.push({ ...location, message: 'This column appears twice.' });
    } else {
      table.headers.set(columnId, header);
    }
  });
  if (table.errors.length > 0) return table;

  records.slice(headerIndex + 1).forEach((record, offset) => {
    const row: TableRow = { rowNumber: headerIndex + offset + 2, cells: new Map() };
    record.forEach((rawCell, index) => {
      const cell = rawCell.trim().normalize();
      const columnId = columnIds[index];
      if (cell === '' || columnId === 'notes') return;
      if (columnId === undefined) {
        const message = `"${cell}" is in a column without a header.`;
        table.errors.push({ row: row.rowNumber, column: null, message });
      } else {
        row.cells.set(columnId, cell);
      }
    });
    if (row.cells.size > 0) table.rows.push(row);
  });
  return table;
}

/** Splits CSV text into rows of cells by column, without interpreting any cell. */
export function readTable(text: string): Table {
  if (text.length > MAX_CSV_LENGTH) {
    return rejectTable(1, `The file has more than ${MAX_CSV_LENGTH} characters. Split it.`);
  }
  if (text.includes(REPLACEMENT_CHARACTER) || text.includes('\0')) {
    return rejectTable(1, 'The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  // Papa Parse splits on one kind of line end, and an edited file can mix them.
  const lines = text.replace(/\r\n?/g, '\n');
  const header = findHeader(lines);
  if (!header) {
    return rejectTable(1, 'No header row with the columns Località and Negozio was found.');
  }

  const { data, errors } = Papa.parse<string[]>(lines, { delimiter: header.delimiter });
  if (errors[0]) return rejectTable((errors[0].row ?? 0) + 1, `${errors[0].message}.`);
  const table = readRecords(data, header.rowIndex);
  return table.rows.length === 0 && table.errors.length === 0
    ? rejectTable(header.rowIndex + 1, 'The file has no rows below the header.')
    : table;
}
