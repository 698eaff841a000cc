import { rentalShopInputSchema } from '@traccia/domain/rentals';
import { generateRentalShops } from './generateRentalShops';
import { SAMPLE_RESORTS } from './resorts';

describe.each(SAMPLE_RESORTS)('the shops of $id', (resort) => {
  const shops = generateRentalShops(resort.id, [resort]);

  it('pass the schema', () => {
    expect(shops.flatMap((shop) => rentalShopInputSchema.safeParse(shop).error ?? [])).toEqual([]);
  });

  it('include exactly one with only a price band', () => {
    expect(shops.filter(({ offers }) => offers.length === 0)).toHaveLength(1);
  });
});
