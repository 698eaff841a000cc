import { screen } from '@testing-library/react-native';
import { createTestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';

describe('App', () => {
  it('opens on the Resorts tab', async () => {
    await renderApp(await createTestApp());

    expect(screen.getByRole('tab', { name: 'Resorts' })).toBeSelected();
  });

  it('opens the link of a tapped notification', async () => {
    await renderApp(await createTestApp(), 'trophy');

    expect(screen.getByRole('tab', { name: 'Trophy' })).toBeSelected();
  });
});
