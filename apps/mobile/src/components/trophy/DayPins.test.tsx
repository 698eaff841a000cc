import { screen } from '@testing-library/react-native';
import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { FakeApi } from '@traccia/dev/testing/mobile/FakeApi';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import type { NewSession } from '../../services/journal';

const SEASON = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Winter 2026/27',
  startsAt: '2026-12-01T00:00:00Z',
  endsAt: '2027-04-15T00:00:00Z',
  prizes: [],
};
const session = createNewSession(TEST_USER.id, {
  startedAt: '2027-01-09T08:00:00Z',
  verticalM: 1500,
});

let api: FakeApi;

beforeEach(() => {
  api = new FakeApi();
  api.respond('GET /trophy', { seasons: [SEASON] });
});

async function openDayPins(savedSession: NewSession, trophyJoined = true) {
  const app = await createTestApp({ user: { ...TEST_USER, trophyJoined }, api });
  await app.services.journal.saveSession(savedSession);
  await renderApp(app, 'days/2027-01-09');
  return screen.findByTestId('day-pins');
}

it('forecasts the pins of a day that has not been uploaded', async () => {
  expect(await openDayPins(session)).toHaveTextContent(/Confirmed once the day is uploaded.*\+6/);
});

it('shows the pins that the server has awarded, those of a challenge included', async () => {
  const day = { localDate: '2027-01-09', resortName: null, sessionIds: [session.id], runCount: 2 };
  const pins = { verticalM: 1500, verticalPins: 1, dayPins: 5, challengePins: 10 };
  api.respond(`GET /trophy/seasons/${SEASON.id}/pins`, [{ ...day, ...pins }]);

  expect(await openDayPins(session)).toHaveTextContent(/Trophy pins\+16/);
});

it('says why an imported day earns none', async () => {
  expect(await openDayPins({ ...session, source: 'imported' })).toHaveTextContent(
    /No Trophy pins.*Imported days do not count/,
  );
});

it('says why a day outside every season earns none', async () => {
  api.respond('GET /trophy', { seasons: [] });

  expect(await openDayPins(session)).toHaveTextContent(/No Trophy season was running/);
});

it('offers to join to a user who has not joined', async () => {
  expect(await openDayPins(session, false)).toHaveTextContent(/Join the Trophy/);
});
