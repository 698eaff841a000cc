import { setUpTestApi } from '@traccia/dev/testing/api';
import { createTestOperator } from '@traccia/dev/testing/api/operators';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';
import { createTestShop } from '@traccia/dev/testing/rentals';
import { rentalShopInputSchema, type ResortRentals } from '@traccia/domain/rentals';
import { findShop } from './repository';
import { createRentalShop, updateRentalShop } from './service';

const api = setUpTestApi();
const INPUT = rentalShopInputSchema.parse(createTestShop({ resortId: 'bormio' }));

async function fetchRentals(resortId: string) {
  return (await api.get(`/resorts/${resortId}/rentals`)).json<ResortRentals>();
}

describe('GET /resorts/:id/rentals', () => {
  it("returns only the resort's shops, without a token", async () => {
    await createSampleResort(api, 'bormio');
    await createSampleResort(api, 'livigno');
    const shop = await createRentalShop(api, INPUT);
    await createRentalShop(api, { ...INPUT, resortId: 'livigno' });

    expect((await fetchRentals('bormio')).shops).toEqual([shop]);
  });

  it('returns the bottom station of each lift', async () => {
    const { lifts } = await createSampleResort(api, 'bormio');

    const { liftStations } = await fetchRentals('bormio');

    expect(liftStations).toHaveLength(lifts.length);
    expect(liftStations).toContainEqual(
      expect.objectContaining({ liftId: lifts[0]?.id, ...lifts[0]?.bottomGeo }),
    );
  });

  it('answers 404 for an unknown resort', async () => {
    const response = await api.get('/resorts/atlantis/rentals');

    expect([response.statusCode, response.json().code]).toEqual([404, 'resort_not_found']);
  });
});

describe('the shop service', () => {
  beforeEach(() => createSampleResort(api, 'bormio'));

  it('adds the equipment of the offers to the stock', async () => {
    const shop = await createRentalShop(api, { ...INPUT, equipment: ['snowboard'] });

    expect(shop.equipment).toEqual(['pisteSkis', 'snowboard', 'skiBoots', 'poles', 'helmet']);
  });

  it('dates an update with the clock', async () => {
    const { id } = await createRentalShop(api, INPUT);
    api.clock.setTime(Date.parse('2027-02-01T08:00:00Z'));

    await updateRentalShop(api, id, { ...INPUT, priceBand: 3 });

    expect(await findShop(api.db, id)).toMatchObject({
      priceBand: 3,
      updatedAt: '2027-02-01T08:00:00.000Z',
    });
  });

  it('refuses a second shop of the same name in a resort', async () => {
    await createRentalShop(api, INPUT);

    await expect(
      createRentalShop(api, { ...INPUT, name: INPUT.name.toUpperCase() }),
    ).rejects.toMatchObject({ statusCode: 409, code: 'rental_shop_name_taken' });
  });

  it('no longer finds a deleted shop', async () => {
    const operator = await createTestOperator(api);
    const { id } = await createRentalShop(api, INPUT);

    await operator.delete(`/operator/rental-shops/${id}`);

    expect((await operator.get(`/operator/rental-shops/${id}`)).statusCode).toBe(404);
  });
});
