import fc from 'fast-check';
import {
  allocateDayPins,
  calculateVerticalPins,
  forecastDayPins,
  sumPins,
  type PinCandidate,
} from './pins';
import type { PinDay } from './schemas';

describe('calculateVerticalPins', () => {
  it.each([
    [0, 0],
    [999, 0],
    [1000, 1],
    [3200, 3],
  ])('gives %i m of vertical %i pins', (verticalM, expectedPins) => {
    expect(calculateVerticalPins(verticalM)).toBe(expectedPins);
  });
});

describe('allocateDayPins', () => {
  it('gives the day pins to the first session and a vertical pin to the one that completes it', () => {
    const [morning, afternoon] = [{ verticalM: 600 }, { verticalM: 700 }];

    expect(allocateDayPins([morning, afternoon])).toEqual([
      { session: morning, reason: 'tracked_day', pins: 5 },
      { session: afternoon, reason: 'vertical', pins: 1 },
    ]);
  });

  it('allocates nothing for a day without sessions', () => {
    expect(allocateDayPins([])).toEqual([]);
  });

  it('gives the same total however the day is split', () => {
    const getTotal = (verticals: number[]) =>
      allocateDayPins(verticals.map((verticalM) => ({ verticalM }))).reduce(
        (total, { pins }) => total + pins,
        0,
      );

    fc.assert(
      fc.property(fc.array(fc.nat(5000), { minLength: 1 }), (verticals) => {
        expect(getTotal(verticals)).toBe(getTotal([verticals.reduce((a, b) => a + b)]));
      }),
      { seed: 1 },
    );
  });
});

describe('forecastDayPins', () => {
  const season = {
    id: 'season',
    name: 'Winter',
    startsAt: '2026-12-01T00:00:00Z',
    endsAt: '2027-04-15T00:00:00Z',
  };
  const session: PinCandidate = {
    id: 'afternoon',
    startT: Date.parse('2027-01-10T12:00:00Z'),
    endT: Date.parse('2027-01-10T15:00:00Z'),
    verticalM: 3200,
    ineligibleReason: null,
    synced: false,
  };
  const confirmedDay: PinDay = {
    localDate: '2027-01-10',
    resortName: null,
    sessionIds: ['morning'],
    verticalM: 900,
    runCount: 2,
    verticalPins: 0,
    dayPins: 5,
    challengePins: 10,
  };
  const input = { sessions: [session], season, hasJoined: true, confirmedDay: null };

  it('forecasts 3 + 5 pins for 3,200 m before the upload', () => {
    expect(forecastDayPins(input)).toMatchObject({
      verticalPins: 3,
      dayPins: 5,
      isProvisional: true,
    });
  });

  it('adds a pending session to the vertical that the server has counted', () => {
    expect(forecastDayPins({ ...input, confirmedDay })).toMatchObject({
      verticalPins: 4,
      dayPins: 5,
      challengePins: 10,
    });
  });

  it('does not count a confirmed session twice', () => {
    const sessions = [{ ...session, id: 'morning', verticalM: 900 }];

    expect(forecastDayPins({ ...input, sessions, confirmedDay })).toMatchObject({
      verticalM: 900,
      isProvisional: false,
    });
  });

  it.each([
    ['suspect', { sessions: [{ ...session, ineligibleReason: 'suspect' as const }] }],
    ['out_of_season', { season: null }],
    ['out_of_season', { season: { ...season, endsAt: '2027-01-10T14:00:00Z' } }],
    ['not_joined', { hasJoined: false }],
    ['joined_later', { sessions: [{ ...session, synced: true }] }],
  ])('gives no pins and the reason %s', (expectedReason, overrides) => {
    const forecast = forecastDayPins({ ...input, ...overrides });

    expect([sumPins(forecast), forecast.noPinsReasons]).toEqual([0, [expectedReason]]);
  });
});
