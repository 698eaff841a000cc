import {
  rentalImportResultSchema,
  rentalShopInputSchema,
  rentalShopSchema,
} from '@traccia/domain/rentals';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import type { ApiInstance } from '../http/server';
import { importRentalShops } from '../rentals/importRentalShops';
import { deleteShop, findShop, listRentalShops } from '../rentals/repository';
import { createRentalShop, updateRentalShop } from '../rentals/service';
import { registerResource } from './registerResource';

const CSV_BODY_LIMIT_BYTES = 3 * 1024 * 1024;

export function registerRentalShopRoutes(app: ApiInstance, dependencies: AppDependencies): void {
  registerResource(app, {
    path: '/rental-shops',
    noun: 'rental shop',
    idSchema: z.uuid(),
    inputSchema: rentalShopInputSchema,
    outputSchema: rentalShopSchema,
    list: ({ resortId }) => listRentalShops(dependencies.db, resortId),
    find: (id) => findShop(dependencies.db, id),
    create: async (input) => (await createRentalShop(dependencies, input)).id,
    update: ({ id }, input) => updateRentalShop(dependencies, id, input),
    delete: ({ id }) => deleteShop(dependencies.db, id),
  });

  app.addContentTypeParser(
    'text/csv',
    { parseAs: 'buffer' },
    async (_request: unknown, body: Buffer) => new TextDecoder().decode(body),
  );

  app.post(
    '/rental-shops/import',
    {
      bodyLimit: CSV_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Import rental shops and prices from CSV, or list the errors by row',
        consumes: ['text/csv'],
        body: z.string(),
        response: { 200: rentalImportResultSchema },
      },
    },
    (request) => importRentalShops(dependencies, request.body),
  );
}
