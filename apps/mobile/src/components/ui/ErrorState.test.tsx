import { render, screen } from '@testing-library/react-native';
import { createTestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { ApiError } from '../../services/api/ApiError';
import { AppProviders } from '../AppProviders';
import { ErrorState } from './ErrorState';

async function renderOffline(error: Error) {
  const { services, platform } = await createTestApp();
  platform.connectivity.setOnline(false);
  render(
    <AppProviders services={services}>
      <ErrorState error={error} onRetry={jest.fn()} />
    </AppProviders>,
  );
}

describe('ErrorState on an offline phone', () => {
  it('attributes a failed request to the connection', async () => {
    await renderOffline(new ApiError('network', 'GET /resorts failed'));

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });

  it('does not attribute a storage error to the connection', async () => {
    await renderOffline(new Error('SQLITE_IOERR'));

    expect(await screen.findByText('This did not load')).toBeOnTheScreen();
  });
});
