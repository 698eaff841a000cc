import { resortRentalsSchema } from '@traccia/domain/rentals';
import type { AppDependencies } from '../dependencies';
import type { ApiInstance } from '../http/server';
import { resortParamsSchema } from '../resorts/routes';
import { getResortRentals } from './service';

export function registerRentalRoutes(app: ApiInstance, dependencies: AppDependencies): void {
  app.get(
    '/resorts/:id/rentals',
    {
      schema: {
        summary: "Get a resort's rental shops and the bottom stations of its lifts",
        params: resortParamsSchema,
        response: { 200: resortRentalsSchema },
      },
    },
    (request) => getResortRentals(dependencies, request.params.id),
  );
}
