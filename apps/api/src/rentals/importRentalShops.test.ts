import { setUpTestApi } from '@traccia/dev/testing/api';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';
import { RENTAL_CSV_TEMPLATE } from '@traccia/domain/rentals';
import { importRentalShops } from './importRentalShops';
import { listRentalShops } from './repository';

const api = setUpTestApi();
const HEADER = 'Località;Negozio;Latitudine;Longitudine;Fascia;Attrezzatura;1 giorno';

function importRows(...rows: string[]) {
  return importRentalShops(api, rows.join('\r\n'));
}

beforeEach(() => createSampleResort(api, 'livigno'));

describe('importRentalShops', () => {
  it('imports the template', async () => {
    const result = await importRentalShops(api, RENTAL_CSV_TEMPLATE);

    expect(result).toEqual({ status: 'imported', createdCount: 1, updatedCount: 0, offerCount: 5 });
    expect(await listRentalShops(api.db)).toMatchObject([
      {
        resortId: 'livigno',
        name: 'Noleggio Esempio',
        lat: 46.5386,
        services: ['overnightStorage', 'swap'],
        equipment: ['pisteSkis', 'skiBoots', 'poles', 'helmet'],
      },
    ]);
  });

  it('changes nothing on a second import of the same file', async () => {
    await importRentalShops(api, RENTAL_CSV_TEMPLATE);
    const expectedShops = await listRentalShops(api.db);

    const result = await importRentalShops(api, RENTAL_CSV_TEMPLATE);

    expect(result).toMatchObject({ createdCount: 0, updatedCount: 1 });
    expect(await listRentalShops(api.db)).toEqual(expectedShops);
  });

  it('replaces the price list and keeps what the file omits', async () => {
    await importRentalShops(api, RENTAL_CSV_TEMPLATE);
    const [shop] = await listRentalShops(api.db);

    await importRows('Località;Negozio;Attrezzatura;1 giorno', 'Livigno;Noleggio Esempio;casco;7');

    expect(await listRentalShops(api.db)).toEqual([
      {
        ...shop,
        equipment: ['helmet'],
        offers: [expect.objectContaining({ prices: [{ dayCount: 1, priceCents: 700 }] })],
      },
    ]);
  });

  it('keeps the price list when the file has no equipment', async () => {
    await importRentalShops(api, RENTAL_CSV_TEMPLATE);
    const [shop] = await listRentalShops(api.db);

    await importRows('Località;Negozio;Fascia', 'Livigno;Noleggio Esempio;3');

    expect(await listRentalShops(api.db)).toEqual([{ ...shop, priceBand: 3 }]);
  });

  it('reports every wrong row and stores none of the valid ones', async () => {
    const result = await importRows(
      HEADER,
      'Livigno;Valid;46,53;10,13;1;sci;30',
      'Atlantis;Unknown resort;46,53;10,13;1;sci;30',
      'Livigno;Wrong price;46,53;10,13;1;sci;trenta',
      'Livigno;Swapped;10,13;46,53;1;sci;30',
      'Livigno;No position;;;1;sci;30',
    );

    expect(result).toEqual({
      status: 'rejected',
      errors: [
        { row: 3, column: null, message: 'No resort is named "Atlantis".' },
        { row: 4, column: '1 giorno', message: expect.stringContaining('"trenta" is not a price') },
        { row: 5, column: null, message: expect.stringContaining('more than 50 km from Livigno') },
        { row: 6, column: null, message: expect.stringContaining('needs Latitudine') },
      ],
    });
    expect(await listRentalShops(api.db)).toEqual([]);
  });

  it('matches a shop whose apostrophe has become typographic', async () => {
    await importRows(HEADER, "Livigno;Dall'Orso;46,53;10,13;1;sci;30");

    const result = await importRows(HEADER, 'Livigno;Dall’Orso;46,53;10,13;1;sci;30');

    expect(result).toMatchObject({ createdCount: 0, updatedCount: 1 });
  });

  it('stores markup in a name as text', async () => {
    await importRows(HEADER, 'Livigno;<script>alert(1)</script>;46,53;10,13;1;sci;30');

    expect(await listRentalShops(api.db)).toMatchObject([{ name: '<script>alert(1)</script>' }]);
  });
});
