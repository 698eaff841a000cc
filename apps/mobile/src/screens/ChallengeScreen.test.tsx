import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import {
  createSocialApi,
  createTestChallenge,
  createTestFriend,
} from '@traccia/dev/testing/social';
import type { Challenge } from '@traccia/domain/social';

const ENDED_AT = '2026-01-16T15:00:00.000Z';
const SLOPE_TIME = { metric: 'slopeTime', slopeId: 'sylvester', slopeName: 'Sylvester' } as const;

async function openList(overrides: Partial<Challenge>, user = TEST_USER) {
  const app = await createTestApp({
    user,
    api: createSocialApi({ challenges: [createTestChallenge(overrides)] }),
  });
  await renderApp(app, 'friends?section=challenges');
  await screen.findByTestId('challenge-card');
  return app;
}

describe('the list', () => {
  it.each<[string, Partial<Challenge>]>([
    ['4 days left', {}],
    ['3 h left', { expiresAt: '2026-01-17T10:30:00.000Z' }],
    ['Won · +10 pins', { state: 'won', responseValue: 65, pins: 10, endedAt: ENDED_AT }],
    ['Won', { state: 'won', responseValue: 65, endedAt: ENDED_AT }],
    ['Lost', { state: 'lost', role: 'sender', responseValue: 65, endedAt: ENDED_AT }],
    ['Expired', { state: 'expired', endedAt: ENDED_AT }],
    ['Expired', { state: 'open', expiresAt: ENDED_AT }],
  ])('shows "%s" for %j', async (expectedBadge, overrides) => {
    await openList(overrides);

    expect(screen.getByText(expectedBadge)).toBeVisible();
  });

  it.each<[Partial<Challenge>, string, string]>([
    [{ responseValue: 58 }, 'You: 58 km/h', 'marco: 62 km/h'],
    [{ role: 'sender' }, 'You: 62 km/h', 'marco: No result'],
    [{ targetValue: 62.3, responseValue: 62.1 }, 'You: 62.1 km/h', 'marco: 62.3 km/h'],
    [{ ...SLOPE_TIME, targetValue: 435, responseValue: 462 }, 'You: 7:42', 'marco: 7:15'],
    [{ ...SLOPE_TIME, targetValue: 424.6, responseValue: 425 }, 'You: 7:05.0', 'marco: 7:04.6'],
  ])('shows %j as "%s" and "%s"', async (overrides, expectedOwn, expectedOpponent) => {
    await openList(overrides);

    expect(screen.getByLabelText(expectedOwn)).toBeVisible();
    expect(screen.getByLabelText(expectedOpponent)).toBeVisible();
  });

  it('converts speeds to imperial units', async () => {
    await openList({}, { ...TEST_USER, units: 'imperial' });

    expect(screen.getByLabelText('marco: 39 mph')).toBeVisible();
  });

  it('says how many seconds a strictly better time needs', async () => {
    await openList({ ...SLOPE_TIME, targetValue: 435, responseValue: 462 });

    expect(screen.getByText('Ski it 28 s faster to win.')).toBeVisible();
  });

  it('shows a challenge whose message arrives while it is open', async () => {
    const { api, services } = await openList({});
    const challenge = createTestChallenge({ state: 'lost', responseValue: 65, endedAt: ENDED_AT });
    api.respond('GET /challenges', { challenges: [challenge] });
    api.respond('GET /notifications', {
      notifications: [{ id: challenge.id, title: '', body: '', url: '' }],
    });

    await act(() => services.social.synchronize());

    expect(await screen.findByText('Lost')).toBeVisible();
  });
});

describe('a tapped notification', () => {
  it('opens its challenge with the safety reminder', async () => {
    const challenge = createTestChallenge();
    const app = await createTestApp({
      user: TEST_USER,
      api: createSocialApi({ challenges: [challenge] }),
    });

    await renderApp(app, `challenges/${challenge.id}`);

    expect(await screen.findByText('marco challenged you')).toBeVisible();
    expect(screen.getByText(/Ski within your ability/)).toBeVisible();
  });

  it('explains a challenge that no longer exists', async () => {
    const { id } = createTestChallenge();
    const api = createSocialApi();
    api.respondWithError(`GET /challenges/${id}`, 404, 'challenge_not_found');

    await renderApp(await createTestApp({ user: TEST_USER, api }), `challenges/${id}`);

    expect(await screen.findByText('This challenge is gone')).toBeVisible();
  });

  it('offers sign-in while signed out', async () => {
    await renderApp(await createTestApp(), `challenges/${createTestChallenge().id}`);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('offers a rematch of an ended challenge', async () => {
    const opponent = createTestFriend('marco');
    const challenge = createTestChallenge({ opponent, state: 'expired', endedAt: ENDED_AT });
    const api = createSocialApi({ friends: [opponent], challenges: [challenge] });
    await renderApp(await createTestApp({ user: TEST_USER, api }), `challenges/${challenge.id}`);

    fireEvent.press(await screen.findByRole('button', { name: 'Rematch' }));

    expect(await screen.findByText('New challenge')).toBeVisible();
  });
});
