import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { FakeApi } from '@traccia/dev/testing/mobile/FakeApi';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import type { User } from '@traccia/domain/accounts';
import type { RankingEntry } from '@traccia/domain/trophy';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const RACER = { ...TEST_USER, trophyJoined: true };
const SEASON_ID = '00000000-0000-4000-8000-000000000001';
const SEASON_PATH = `/trophy/seasons/${SEASON_ID}`;
const PRIZE = {
  id: '00000000-0000-4000-8000-000000000002',
  seasonId: SEASON_ID,
  scope: 'resort',
  rankFrom: 1,
  rankTo: 3,
  description: 'Season pass',
  sponsor: 'Neve Alta',
  rulesUrl: 'https://example.com/rules',
};
const SEASON = {
  id: SEASON_ID,
  name: 'Winter 2026/27',
  startsAt: '2026-12-01T00:00:00Z',
  endsAt: '2027-01-20T12:00:00Z',
  prizes: [PRIZE],
};
const STANDING = {
  pins: 116,
  resortName: 'Kronplatz',
  countryCode: 'IT',
  ranks: { resort: 14, country: 382, world: 1907 },
};

function createEntry(rank: number, username: string, pins: number): RankingEntry {
  return { rank, username, pins, countryCode: 'IT', isViewer: username === TEST_USER.username };
}

const VIEWER_ENTRIES = [createEntry(13, 'tomas', 119), createEntry(14, TEST_USER.username, 116)];

let api: FakeApi;

beforeEach(() => {
  api = new FakeApi();
  api.respond('GET /trophy', { seasons: [SEASON] });
  api.respond(`GET ${SEASON_PATH}/standing`, STANDING);
  api.respond(`GET ${SEASON_PATH}/rankings/resort`, {
    entries: [createEntry(1, 'hannes', 288)],
    nextCursor: 'next',
    viewerEntries: VIEWER_ENTRIES,
  });
});

async function openTrophy(user?: User) {
  const app = await createTestApp({ user, api });
  jest.spyOn(app.platform.clock, 'getTime').mockReturnValue(NOW);
  await renderApp(app, 'trophy');
  return app;
}

describe('for a racer', () => {
  it('shows the pin total, the days left and the three ranks', async () => {
    await openTrophy(RACER);

    expect(await screen.findByTestId('pin-total')).toHaveTextContent('116 pins');
    for (const text of ['Winter 2026/27 · 10 days left', '#14', '#382', '#1,907']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("shows the user's own row and the pins needed to pass the next racer", async () => {
    await openTrophy(RACER);

    expect(await screen.findByLabelText('Place 14, You, Italy, 116 pins')).toBeOnTheScreen();
    expect(screen.getByText('4 more pins to pass tomas')).toBeOnTheScreen();
  });

  it('shows the ranking of the selected scope', async () => {
    const page = { entries: [createEntry(1, 'marta', 400)], nextCursor: null, viewerEntries: [] };
    api.respond(`GET ${SEASON_PATH}/rankings/world`, page);
    await openTrophy(RACER);

    await userEvent.press(await screen.findByRole('radio', { name: 'World' }));

    expect(await screen.findByText('marta')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the full ranking', async () => {
    const page = { entries: [createEntry(2, 'marta', 241)], nextCursor: null, viewerEntries: [] };
    api.respond(`GET ${SEASON_PATH}/rankings/resort?limit=50&cursor=next`, page);
    await openTrophy(RACER);
    await userEvent.press(await screen.findByRole('button', { name: 'Full ranking' }));

    fireEvent(await screen.findByText('hannes'), 'endReached');

    expect(await screen.findByText('marta')).toBeOnTheScreen();
  });

  it('lists how the pins of each day were earned', async () => {
    const day = { localDate: '2027-01-09', resortName: 'Kronplatz', sessionIds: [], runCount: 8 };
    const pins = { verticalM: 3200, verticalPins: 3, dayPins: 5, challengePins: 10 };
    api.respond(`GET ${SEASON_PATH}/pins`, [{ ...day, ...pins }]);
    await openTrophy(RACER);

    await userEvent.press(await screen.findByRole('button', { name: 'How you earned them' }));

    expect(await screen.findByRole('button', { name: /Saturday 9 January/ })).toHaveTextContent(
      /\+18.*Day \+5.*3,200 m \+3.*Challenge \+10/,
    );
  });

  it('marks a prize whose ranks include the user', async () => {
    api.respond('GET /trophy', { seasons: [{ ...SEASON, prizes: [{ ...PRIZE, rankTo: 14 }] }] });
    await openTrophy(RACER);

    expect(await screen.findByText('You are in a prize place')).toBeOnTheScreen();
  });

  it('shows the final results and the next start between seasons', async () => {
    const finished = { ...SEASON, endsAt: '2027-01-05T12:00:00Z' };
    const next = { ...SEASON, id: PRIZE.id, name: 'Late winter', startsAt: '2027-01-15T12:00:00Z' };
    api.respond('GET /trophy', { seasons: [finished, next] });
    await openTrophy(RACER);

    expect(await screen.findByText('Winter 2026/27 · final results')).toBeOnTheScreen();
    expect(screen.getByText('Late winter starts on 15 January 2027.')).toBeOnTheScreen();
  });

  it('loads the standing on Retry after a failure', async () => {
    api.respondWithError(`GET ${SEASON_PATH}/standing`, 500, 'internal_error');
    await openTrophy(RACER);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.respond(`GET ${SEASON_PATH}/standing`, STANDING);

    await userEvent.press(retryButton);

    expect(await screen.findByTestId('pin-total')).toBeOnTheScreen();
  });
});

describe('before joining', () => {
  it('shows the pin total after Join', async () => {
    api.respond('POST /trophy/join', RACER);
    api.respond('GET /me', RACER);
    await openTrophy(TEST_USER);

    await userEvent.press(await screen.findByRole('button', { name: 'Join the Trophy' }));

    expect(await screen.findByTestId('pin-total')).toBeOnTheScreen();
  });

  it('says that joining failed and keeps the button', async () => {
    await openTrophy(TEST_USER);

    await userEvent.press(await screen.findByRole('button', { name: 'Join the Trophy' }));

    expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join the Trophy' })).toBeEnabled();
  });
});

describe('while signed out', () => {
  it('offers to sign in', async () => {
    await openTrophy();

    expect(await screen.findByRole('button', { name: 'Sign in to join' })).toBeOnTheScreen();
  });

  it('opens the contest rules of a prize', async () => {
    const { platform } = await openTrophy();

    await userEvent.press(await screen.findByRole('link', { name: /Season pass/ }));

    expect(platform.links.openedUrls).toEqual([PRIZE.rulesUrl]);
  });

  it('says so when there is no season', async () => {
    api.respond('GET /trophy', { seasons: [] });
    await openTrophy();

    expect(await screen.findByText('No race at the moment')).toBeOnTheScreen();
  });
});
