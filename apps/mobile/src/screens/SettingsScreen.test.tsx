import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';

async function openSettings() {
  const app = await createTestApp({ user: TEST_USER });
  app.api.respondWith(
    'PATCH /me',
    ({ body }) => new Response(JSON.stringify({ ...TEST_USER, ...body })),
  );
  await renderApp(app, 'settings');
  return app;
}

function getLocationSwitch() {
  return screen.getByRole('switch', { name: /Share my location/ });
}

describe('Settings', () => {
  it('sends a change of units to the account', async () => {
    const { services } = await openSettings();

    fireEvent.press(screen.getByRole('radio', { name: 'Imperial' }));

    await waitFor(() => expect(services.accountStore.getState().user.units).toBe('imperial'));
  });

  it('switches the language at once', async () => {
    await openSettings();
    fireEvent.press(screen.getByText('Language and appearance'));

    fireEvent.press(await screen.findByRole('radio', { name: 'Italiano' }));

    expect(await screen.findByRole('radio', { name: 'Scuro' })).toBeOnTheScreen();
  });

  it('turns location sharing on', async () => {
    const { services } = await openSettings();

    fireEvent.press(getLocationSwitch());

    await waitFor(() => expect(services.accountStore.getState().user.shareLocation).toBe(true));
  });

  it('moves a switch back when the change fails', async () => {
    const { api } = await openSettings();
    api.respondWithError('PATCH /me', 500, 'internal_error');

    fireEvent.press(getLocationSwitch());

    await screen.findByText(/^Something went wrong on our side/);
    await waitFor(() => expect(getLocationSwitch()).not.toBeChecked());
  });

  it('warns about days that are not uploaded before signing out', async () => {
    const app = await createTestApp({ user: TEST_USER });
    jest.spyOn(app.services.journal, 'countPendingDays').mockResolvedValue(2);
    await renderApp(app, 'settings');

    fireEvent.press(screen.getByText('Sign out'));

    expect(await screen.findByText(/^2 ski days have not been uploaded yet/)).toBeOnTheScreen();
  });

  it('says so when the account could not be deleted', async () => {
    await openSettings();
    fireEvent.press(screen.getByText('Delete account'));

    fireEvent.press(await screen.findByRole('button', { name: 'Delete everything' }));

    expect(await screen.findByText(/^Traccia cannot be reached/)).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  async function editUsername(username) {
    const app = await openSettings();
    fireEvent.press(screen.getByText('anna_neve'));
    await act(async () => fireEvent.changeText(screen.getByLabelText('Username'), username));
    return app;
  }

  it('shows a saved username in Settings', async () => {
    await editUsername('anna_sci');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('anna_sci')).toBeOnTheScreen();
  });

  it('asks before leaving with unsaved changes', async () => {
    await editUsername('anna_sci');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('returns to Settings, signed out, after a 401', async () => {
    const { api } = await editUsername('anna_sci');
    api.respondWithError('PATCH /me', 401, 'unauthorized');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Sign in')).toBeOnTheScreen();
  });
});
