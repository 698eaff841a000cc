import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { FakeBackButton } from '@traccia/dev/testing/mobile/FakeBackButton';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import { AccessibilityInfo } from 'react-native';

async function openSignIn() {
  const app = await createTestApp();
  app.api.respond('POST /auth/request');
  await renderApp(app, 'settings');
  fireEvent.press(screen.getByText('Sign in'));
  return app;
}

function requestCode(username) {
  fireEvent.changeText(screen.getByLabelText('Username'), username);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function submitCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
}

afterEach(() => jest.restoreAllMocks());

describe('Sign in', () => {
  it('requests a code with the username alone', async () => {
    const { api } = await openSignIn();

    requestCode(' anna_neve ');

    await screen.findByText('Check your email');
    expect(api.getRequests('POST /auth/request')[0].body).toEqual({ username: 'anna_neve' });
  });

  it("creates an account with the device's country and language", async () => {
    const { api } = await openSignIn();
    fireEvent.press(screen.getByRole('radio', { name: 'Create account' }));
    fireEvent.changeText(screen.getByLabelText('Email'), 'anna@example.com');

    requestCode('anna_neve');

    await screen.findByText('Check your email');
    expect(api.getRequests('POST /auth/request')[0].body).toEqual({
      username: 'anna_neve',
      email: 'anna@example.com',
      countryCode: 'IT',
      language: 'en',
    });
  });

  it('explains an invalid username at its field', async () => {
    await openSignIn();

    requestCode('a');

    expect(await screen.findByText(/^Use 3 to 20 letters/)).toBeOnTheScreen();
  });

  it('announces an invalid username to screen readers', async () => {
    await openSignIn();

    requestCode('a');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expect.stringMatching(/^Use 3 to 20 letters/),
      ),
    );
  });

  it("returns from the code to the username with Android's back button", async () => {
    const backButton = new FakeBackButton();
    await openSignIn();
    requestCode('anna_neve');
    await screen.findByText('Check your email');

    backButton.press();

    expect(screen.getByLabelText('Username')).toHaveDisplayValue('anna_neve');
  });

  it('offers Retry when the mail cannot be sent', async () => {
    const { api } = await openSignIn();
    api.respondWithError('POST /auth/request', 503, 'mail_unavailable');

    requestCode('anna_neve');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it.each([
    ['invalid_code', 'This code is wrong or was already used.'],
    ['code_expired', 'This code has expired. Send a new one.'],
  ])('explains %s', async (errorCode, expectedMessage) => {
    const { api } = await openSignIn();
    api.respondWithError('POST /auth/verify', 400, errorCode);
    requestCode('anna_neve');

    await submitCode('123456');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('returns to the prior screen when the code is accepted', async () => {
    const { api } = await openSignIn();
    api.respond('POST /auth/verify', { token: 'token', user: TEST_USER });
    requestCode('anna_neve');

    await submitCode('123456');

    await waitFor(() =>
      expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen(),
    );
  });
});
