import { isReportStale } from './staleness';

it.each([
  ['weather', '2027-01-10T09:00:00Z', false],
  ['weather', '2027-01-10T09:00:01Z', true],
  ['camera', '2027-01-10T10:00:00Z', false],
  ['camera', '2027-01-10T10:00:01Z', true],
  ['snow', '2027-01-11T08:00:00Z', false],
  ['snow', '2027-01-11T08:00:01Z', true],
] as const)('a %s report of 08:00 has at %s isStale = %s', (kind, now, expected) => {
  expect(isReportStale(kind, '2027-01-10T08:00:00Z', Date.parse(now))).toBe(expected);
});
