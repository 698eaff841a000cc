import { sumBy } from '@traccia/domain/collections';
import { calculateDistanceM, type GeoPoint } from '@traccia/domain/geo';
import {
  rentalShopInputSchema,
  WEEKDAYS,
  type OpeningPeriod,
  type RentalImportError,
  type RentalImportResult,
  type RentalShop,
  type RentalShopInput,
} from '@traccia/domain/rentals';
import { sql } from 'kysely';
import { CellError } from './csv/cellParsers';
import { normalizeKeyword } from './csv/keywords';
import { getShopKey, parseRentalCsv, type ShopDraft } from './csv/parseRentalCsv';
import { insertShop, listRentalShops, replaceShop } from './repository';
import type { RentalDependencies } from './service';

/** Catches swapped or mangled coordinates. */
const MAX_RESORT_DISTANCE_KM = 50;
const MAX_REPORTED_ERROR_COUNT = 100;

interface ResortEntry extends GeoPoint {
  id: string;
  name: string;
}

interface ShopChange {
  /** `undefined` for a new shop. */
  id: string | undefined;
  input: RentalShopInput;
}

/** Returns a lookup by id or name, which throws `CellError` unless exactly one resort matches. */
function createResortLookup(resorts: readonly ResortEntry[]): (text: string) => ResortEntry {
  const entries = resorts.map((resort) => ({
    resort,
    keywords: [resort.id, resort.name].map(normalizeKeyword),
  }));
  return (text) => {
    const keyword = normalizeKeyword(text);
    const matches = entries
      .filter(({ keywords }) => keywords.includes(keyword))
      .map(({ resort }) => resort);
    const match = matches.length === 1 ? matches[0] : matches.find(({ id }) => id === text);
    if (match) return match;
    throw new CellError(
      matches.length === 0
        ? `No resort is named "${text}".`
        : `"${text}" names several resorts. Write one of: ${matches.map(({ id }) => id).join(', ')}.`,
    );
  };
}

function mergeOpeningHours(draft: ShopDraft, stored: readonly OpeningPeriod[]): OpeningPeriod[] {
  return WEEKDAYS.flatMap(
    (weekday) =>
      draft.periodsByWeekday.get(weekday) ?? stored.filter((period) => period.weekday === weekday),
  );
}

/** What the file leaves blank keeps its stored value. Any equipment replaces the price list. */
function mergeShop(draft: ShopDraft, resort: ResortEntry, stored?: RentalShop): RentalShopInput {
  const { details } = draft;
  const lat = details.lat ?? stored?.lat;
  const lon = details.lon ?? stored?.lon;
  const priceBand = details.priceBand ?? stored?.priceBand;
  if (lat === undefined || lon === undefined || priceBand === undefined) {
    throw new CellError(`The new shop "${draft.name}" needs Latitudine, Longitudine and Fascia.`);
  }
  if (calculateDistanceM(resort, { lat, lon }) > MAX_RESORT_DISTANCE_KM * 1000) {
    throw new CellError(
      `Latitude ${lat}, longitude ${lon} is more than ${MAX_RESORT_DISTANCE_KM} km from ${resort.name}.`,
    );
  }

  const { equipment, offers } = draft.equipment.length === 0 && stored ? stored : draft;
  const result = rentalShopInputSchema.safeParse({
    resortId: resort.id,
    name: draft.name,
    lat,
    lon,
    priceBand,
    equipment,
    offers,
    openingHours: mergeOpeningHours(draft, stored?.openingHours ?? []),
    services: details.services ?? stored?.services ?? [],
    phone: details.phone ?? stored?.phone ?? null,
    website: details.website ?? stored?.website ?? null,
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new CellError(`${problems.join('; ')}.`);
}

function planChanges(
  drafts: readonly ShopDraft[],
  resorts: readonly ResortEntry[],
  storedShops: readonly RentalShop[],
): { changes: ShopChange[]; errors: RentalImportError[] } {
  const findResort = createResortLookup(resorts);
  const storedByKey = new Map(
    storedShops.map((shop) => [getShopKey(shop.resortId, shop.name), shop]),
  );
  const changesByKey = new Map<string, ShopChange>();
  const errors: RentalImportError[] = [];

  for (const draft of drafts) {
    try {
      const resort = findResort(draft.resort);
      const key = getShopKey(resort.id, draft.name);
      if (changesByKey.has(key)) {
        throw new CellError(`An earlier row of "${draft.name}" spells its resort differently.`);
      }
      const stored = storedByKey.get(key);
      changesByKey.set(key, { id: stored?.id, input: mergeShop(draft, resort, stored) });
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      errors.push({ row: draft.firstRowNumber, column: null, message: error.message });
    }
  }
  return { changes: [...changesByKey.values()], errors };
}

/**
 * Creates or updates the file's shops, matched by resort and name, and leaves the others alone.
 * A file with any error changes nothing.
 */
export async function importRentalShops(
  { db, clock }: RentalDependencies,
  csvText: string,
): Promise<RentalImportResult> {
  const parsed = parseRentalCsv(csvText);

  return db.transaction().execute(async (transaction): Promise<RentalImportResult> => {
    // Blocks other writers, so that the merge cannot overwrite a concurrent edit.
    await sql`lock table rental_shops in share row exclusive mode`.execute(transaction);
    const resorts = await transaction
      .selectFrom('resorts')
      .select(['id', 'name', 'lat', 'lon'])
      .execute();
    const plan = planChanges(parsed.drafts, resorts, await listRentalShops(transaction));

    // An unreadable cell would otherwise be reported a second time, as a missing value.
    const unreadableRows = new Set(parsed.errors.map(({ row }) => row));
    const errors = [...parsed.errors, ...plan.errors.filter(({ row }) => !unreadableRows.has(row))];
    if (errors.length > 0) {
      errors.sort((a, b) => a.row - b.row);
      return { status: 'rejected', errors: errors.slice(0, MAX_REPORTED_ERROR_COUNT) };
    }

    const updatedAt = new Date(clock.getTime());
    for (const { id, input } of plan.changes) {
      if (id) await replaceShop(transaction, id, input, updatedAt);
      else await insertShop(transaction, input, updatedAt);
    }
    const updatedCount = plan.changes.filter(({ id }) => id).length;
    return {
      status: 'imported',
      createdCount: plan.changes.length - updatedCount,
      updatedCount,
      offerCount: sumBy(parsed.drafts, ({ offers }) => offers.length),
    };
  });
}
