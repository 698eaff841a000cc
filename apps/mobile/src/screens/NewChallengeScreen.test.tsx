import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { createTestApp, TEST_USER, type TestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { pressButton } from '@traccia/dev/testing/mobile/pressButton';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import {
  acceptSessionUpload,
  createSocialApi,
  createTestFriend,
  mockNextChallengeId,
  saveUploadedSession,
} from '@traccia/dev/testing/social';
import { listResults } from '@traccia/domain/social';
import type { NewSession } from '../services/journal';

const MARCO = createTestFriend('marco');
const LUKAS = createTestFriend('lukas');
const EARLIER_SESSION = createSession('2026-01-10T08:00:00Z', 70);
const LATEST_SESSION = createSession('2026-01-16T08:00:00Z', 62);

function createSession(startedAt: string, maxSpeedKmh: number): NewSession {
  return createNewSession(TEST_USER.id, { startedAt, maxSpeedKmh, intervalS: 1, noiseScale: 0 });
}

async function createAppWithSessions(sessions: NewSession[]): Promise<TestApp> {
  const app = await createTestApp({
    user: TEST_USER,
    api: createSocialApi({ friends: [MARCO, LUKAS] }),
  });
  for (const session of sessions) await saveUploadedSession(app, session);
  return app;
}

async function openFormForMarco(sessions = [EARLIER_SESSION, LATEST_SESSION]) {
  const app = await createAppWithSessions(sessions);
  await renderApp(app, 'friends');
  await pressButton('Challenge marco');
  const challengeRoute = mockNextChallengeId(app);
  app.api.respond(challengeRoute);
  return { ...app, challengeRoute };
}

it("sends the latest day's maximum speed by default", async () => {
  const { api, challengeRoute } = await openFormForMarco();
  expect(await screen.findByTestId('challenge-target')).toHaveTextContent('62 km/h');

  await pressButton('Send challenge');

  await screen.findByText('Challenge sent to marco');
  expect(api.getRequests(challengeRoute)[0]?.body).toEqual({
    friendId: MARCO.id,
    sessionId: LATEST_SESSION.id,
    metric: 'maxSpeed',
    slopeId: null,
  });
});

it('takes the target from the chosen day', async () => {
  await openFormForMarco();

  await pressButton(/16 January 2026/);
  fireEvent.press(await screen.findByRole('radio', { name: /10 January 2026/ }));

  expect(screen.getByTestId('challenge-target')).toHaveTextContent('70 km/h');
});

it('sends a slope of the day for "Fastest run"', async () => {
  const { api, challengeRoute } = await openFormForMarco();
  const { slopeId } = listResults(LATEST_SESSION.analysis.segments).find(
    ({ metric }) => metric === 'slopeTime',
  )!;

  fireEvent.press(await screen.findByRole('radio', { name: 'Fastest run' }));
  await pressButton('Send challenge');

  await screen.findByText('Challenge sent to marco');
  expect(api.getRequests(challengeRoute)).toMatchObject([
    { body: { metric: 'slopeTime', slopeId } },
  ]);
});

it('explains a day without a slope time', async () => {
  await openFormForMarco([
    createNewSession(TEST_USER.id, { startedAt: '2026-01-16T08:00:00Z', hasTrailMap: false }),
  ]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Fastest run' }));

  expect(screen.getByText(/No slope was skied from top to bottom/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send challenge' })).toBeDisabled();
});

it('cannot send before a friend is chosen', async () => {
  await renderApp(await createAppWithSessions([LATEST_SESSION]), 'friends?section=challenges');

  await pressButton('Challenge a friend');

  expect(await screen.findByRole('button', { name: 'Send challenge' })).toBeDisabled();
});

it('offers no imported day', async () => {
  await openFormForMarco([{ ...LATEST_SESSION, source: 'imported' }]);

  expect(await screen.findByText('First, set a result')).toBeVisible();
});

it('shows a refusal on the form', async () => {
  const { api, challengeRoute } = await openFormForMarco();
  api.respondWithError(challengeRoute, 409, 'challenge_limit_reached');

  await pressButton('Send challenge');

  expect(await screen.findByText(/three challenges in 24 hours/)).toBeVisible();
});

it('lists the challenge as waiting while offline', async () => {
  const app = await createAppWithSessions([LATEST_SESSION]);
  app.platform.connectivity.setOnline(false);
  await renderApp(app, 'friends');
  await pressButton('Challenge marco');

  await pressButton('Send challenge');

  expect(await screen.findByText('Waiting')).toBeVisible();
  expect(screen.getByLabelText('You: 62 km/h')).toBeVisible();
});

describe('from Day detail', () => {
  it('selects that day', async () => {
    await renderApp(
      await createAppWithSessions([EARLIER_SESSION, LATEST_SESSION]),
      'days/2026-01-10',
    );

    await pressButton('Challenge a friend');

    expect(await screen.findByTestId('challenge-target')).toHaveTextContent('70 km/h');
  });

  it('explains a day that the server finds ineligible while the form is open', async () => {
    const app = await createAppWithSessions([LATEST_SESSION]);
    await app.services.journal.saveSession(EARLIER_SESSION);
    await renderApp(app, 'days/2026-01-10');
    await pressButton('Challenge a friend');
    acceptSessionUpload(app.api, EARLIER_SESSION, { ineligibleReason: 'overlap' });

    await act(() => app.services.journalSync.synchronize());

    expect(
      await screen.findByText(/overlaps another recording cannot set a challenge/),
    ).toBeVisible();
  });
});
