import { selectSeasons } from './seasons';

const first = { id: '1', name: '', startsAt: '2025-12-01T00:00Z', endsAt: '2026-04-15T00:00Z' };
const second = { id: '2', name: '', startsAt: '2026-12-01T00:00Z', endsAt: '2027-04-15T00:00Z' };

describe('selectSeasons', () => {
  it.each([
    ['before the first season', '2025-11-30T00:00Z', { latest: null, upcoming: first }],
    ['at the start of a season', first.startsAt, { latest: first, upcoming: null }],
    ['at the end of a season', first.endsAt, { latest: first, upcoming: second }],
    ['after the last season', '2027-06-01T00:00Z', { latest: second, upcoming: null }],
  ])('selects the seasons to show %s', (_, now, expected) => {
    expect(selectSeasons([first, second], Date.parse(now))).toEqual(expected);
  });
});
