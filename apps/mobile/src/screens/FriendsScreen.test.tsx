import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { FakeApi } from '@traccia/dev/testing/mobile/FakeApi';
import { pressButton } from '@traccia/dev/testing/mobile/pressButton';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import { createSocialApi, createTestFriend, respondWithFriends } from '@traccia/dev/testing/social';

const SHARING_USER = { ...TEST_USER, shareLocation: true };
const POINT = { lat: 46.74, lon: 11.95 };
const MARCO = createTestFriend('marco', {
  isLocationShared: true,
  location: {
    resortId: 'kronplatz',
    resortName: 'Kronplatz',
    seenAt: '2026-01-17T07:58:00.000Z',
    point: POINT,
  },
});
const ELENA = createTestFriend('elena');

async function openFriends(api: FakeApi, user = SHARING_USER) {
  const app = await createTestApp({ user, api });
  await renderApp(app, 'friends');
  return app;
}

describe('states', () => {
  it('offers sign-in while signed out', async () => {
    await renderApp(await createTestApp(), 'friends');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('loads the list on Retry after a failure', async () => {
    const api = new FakeApi();
    await openFriends(api);
    await screen.findByText('This did not load');
    respondWithFriends(api, { friends: [ELENA] });

    await pressButton('Retry');

    expect(await screen.findByText('elena')).toBeVisible();
  });

  it('lists the stored friends without locations after a launch offline', async () => {
    const { platform } = await openFriends(createSocialApi({ friends: [MARCO] }));
    await screen.findByText('marco');
    screen.unmount();
    platform.connectivity.setOnline(false);

    await renderApp(await createTestApp({ platform }), 'friends');

    expect(await screen.findByText('marco')).toBeVisible();
    expect(await platform.keyValueStorage.getItem('social')).not.toContain('Kronplatz');
  });

  it('removes the stored friends on sign-out', async () => {
    const { platform, services } = await openFriends(createSocialApi({ friends: [MARCO] }));
    await screen.findByText('marco');

    await act(() => services.account.signOut());

    expect(await platform.keyValueStorage.getItem('social')).not.toContain('marco');
  });
});

describe('locations', () => {
  it('shows a current position on the map with its age', async () => {
    await openFriends(createSocialApi({ friends: [MARCO] }));

    expect(await screen.findByText('Kronplatz · 2 min ago')).toBeVisible();
    expect(screen.getByTestId('friend-marker-marco').props.point).toEqual(POINT);
  });

  it('turns a cached position into "last seen" after 30 minutes', async () => {
    const { platform } = await openFriends(createSocialApi({ friends: [MARCO] }));
    await screen.findByTestId('friend-marker-marco');

    await act(async () => {
      platform.connectivity.setOnline(false);
      platform.lifecycle.setForeground(false);
      platform.clock.advance(29 * 60_000);
      platform.lifecycle.setForeground(true);
    });

    expect(await screen.findByText('Last seen at Kronplatz · 08:58')).toBeVisible();
    expect(screen.queryByTestId('friend-marker-marco')).toBeNull();
  });

  it('hides cached locations when the user stops sharing', async () => {
    const { api, services } = await openFriends(createSocialApi({ friends: [MARCO] }));
    await screen.findByTestId('friend-marker-marco');
    api.respond('PATCH /me', TEST_USER);

    await act(() => services.account.updateUser({ shareLocation: false }));

    expect(screen.queryByText(/Kronplatz/)).toBeNull();
  });

  it('turns sharing on from its explanation', async () => {
    const { api } = await openFriends(
      createSocialApi({ friends: [{ ...MARCO, location: null }] }),
      TEST_USER,
    );
    await screen.findByText('marco');
    api.respond('PATCH /me', SHARING_USER);
    respondWithFriends(api, { friends: [MARCO] });

    await pressButton('Share my location');

    expect(await screen.findByTestId('friend-marker-marco')).toBeVisible();
    expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { shareLocation: true } }]);
  });

  it('centres the full map on a chosen friend', async () => {
    const point = { lat: 46.75, lon: 11.96 };
    const lukas = createTestFriend('lukas', {
      isLocationShared: true,
      location: { ...MARCO.location!, point },
    });
    const { platform } = await openFriends(createSocialApi({ friends: [MARCO, lukas] }));
    await pressButton('Open the map of your friends');

    fireEvent.press(await screen.findByRole('radio', { name: 'lukas' }));

    expect(platform.map.centeredPoints).toEqual([point]);
  });
});

describe('requests', () => {
  it.each([
    ['Accept elena', 'incomingRequests', `POST /friend-requests/${ELENA.id}/accept`],
    ['Decline elena', 'incomingRequests', `POST /friend-requests/${ELENA.id}/decline`],
    ['Cancel the request to elena', 'outgoingRequests', `DELETE /friend-requests/${ELENA.id}`],
  ])('"%s" sends its request and refreshes the list', async (label, listName, route) => {
    const { api } = await openFriends(createSocialApi({ [listName]: [ELENA] }));
    await screen.findByText('elena');
    api.respond(route);
    respondWithFriends(api, {});

    await pressButton(label);

    await waitFor(() => expect(screen.queryByText('elena')).not.toBeOnTheScreen());
    expect(api.getRequests(route)).toHaveLength(1);
  });

  it('explains a request that was canceled meanwhile', async () => {
    const { api } = await openFriends(createSocialApi({ incomingRequests: [ELENA] }));
    api.respondWithError(`POST /friend-requests/${ELENA.id}/accept`, 404, 'request_not_found');

    await pressButton('Accept elena');

    expect(await screen.findByText('This request was cancelled.')).toBeOnTheScreen();
  });

  it('removes a friend only after a confirmation', async () => {
    const route = `DELETE /friends/${ELENA.id}`;
    const { api } = await openFriends(createSocialApi({ friends: [ELENA] }));
    fireEvent.press(await screen.findByText('elena'));
    await pressButton('Remove friend');
    await screen.findByText('Remove elena?');
    expect(api.getRequests(route)).toEqual([]);
    api.respond(route);
    respondWithFriends(api, {});

    await pressButton('Remove friend');

    expect(await screen.findByText('Better together')).toBeVisible();
    expect(api.getRequests(route)).toHaveLength(1);
  });
});

describe('adding a friend', () => {
  async function submitUsername(api: FakeApi, username: string) {
    await openFriends(api);
    fireEvent.press((await screen.findAllByRole('button', { name: 'Add a friend' }))[0]!);
    fireEvent.changeText(await screen.findByLabelText('Friend’s username'), username);
    await pressButton('Send request');
  }

  it('returns to the list, which shows the request', async () => {
    const api = createSocialApi();
    api.respondWith('POST /friend-requests', () => {
      respondWithFriends(api, { outgoingRequests: [ELENA] });
      return new Response(JSON.stringify({ user: ELENA, status: 'pending' }));
    });

    await submitUsername(api, ' elena ');

    expect(await screen.findByText('Waiting for an answer')).toBeVisible();
    expect(api.getRequests('POST /friend-requests')).toMatchObject([
      { body: { username: 'elena' } },
    ]);
  });

  it('explains an invalid username without a request', async () => {
    const api = createSocialApi();

    await submitUsername(api, 'el');

    expect(await screen.findByText(/A username has 3 to 20/)).toBeVisible();
    expect(api.getRequests('POST /friend-requests')).toEqual([]);
  });

  it('keeps the text when the user is unknown', async () => {
    const api = createSocialApi();
    api.respondWithError('POST /friend-requests', 404, 'user_not_found');

    await submitUsername(api, 'elenna');

    expect(await screen.findByText(/Nobody has that username/)).toBeVisible();
    expect(screen.getByDisplayValue('elenna')).toBeVisible();
  });
});

describe('the notification permission', () => {
  it('is not requested without friends or requests', async () => {
    const { platform } = await openFriends(createSocialApi());
    await screen.findByText('Better together');

    expect(platform.notifications.promptCount).toBe(0);
  });

  it('is requested once there is a request', async () => {
    const { platform } = await openFriends(createSocialApi({ outgoingRequests: [ELENA] }));

    await waitFor(() => expect(platform.notifications.promptCount).toBe(1));
  });

  it('is explained with a link to the system settings after a refusal', async () => {
    const app = await createTestApp({
      user: TEST_USER,
      api: createSocialApi({ friends: [ELENA] }),
    });
    app.platform.notifications.isAllowed = false;
    await renderApp(app, 'friends?section=challenges');

    await pressButton('Turn on');

    expect(app.platform.links.settingsOpenCount).toBe(1);
  });
});
