import type { User } from '@traccia/domain/accounts';
import { screen } from '@testing-library/react-native';
import type { RentalShop } from '@traccia/domain/rentals';
import type { RentalState } from '@traccia/mobile/src/store/rentalStore';
import { createTestShop } from '../rentals';
import { createTestApp, type TestApp } from './createTestApp';
import { FakeApi } from './FakeApi';
import { renderApp } from './renderApp';
import { createResort } from './resortContent';

const RESORT = createResort('zoncolan', { id: 'test-resort', lat: 46.5, lon: 11.7 });

/** 110 m south of the default test shop. */
const STATION = { liftId: 'lift-1', name: 'Prova', type: 'gondola', lat: 46.499, lon: 11.7 };

interface RentalsAppOptions extends Partial<RentalState> {
  shops?: RentalShop[];
  user?: User;
}

/** An app with one resort. Its clock reads Saturday 17 January 2026, 09:00 in the resort. */
export async function createRentalsApp({
  shops = [createTestShop()],
  user,
  ...rentalState
}: RentalsAppOptions = {}): Promise<TestApp> {
  const api = new FakeApi();
  api.respond('GET /resorts', [RESORT]);
  api.respond('GET /resorts/test-resort/rentals', { shops, liftStations: [STATION] });
  api.respond('GET /resorts/test-resort/snow', null);
  const app = await createTestApp({ api, user });
  app.services.rentalStore.setState(rentalState);
  return app;
}

export async function renderRentalsTab(app: TestApp): Promise<void> {
  await renderApp(app, 'resorts/test-resort/rentals');
  await screen.findByRole('tab', { name: 'Rentals' });
}
