import { FakeClock } from '@traccia/dev/standIns/FakeClock';
import { createI18n } from './createI18n';
import { createDateFormatters } from './dateFormatters';

function createFormatters(language = 'en') {
  return createDateFormatters({
    language,
    deviceTimeZone: 'Europe/Rome',
    clock: new FakeClock(Date.parse('2026-01-17T08:00:00Z')),
    translate: createI18n(language).t,
  });
}

describe('date formatters', () => {
  it('writes a calendar date in Italian', () => {
    expect(createFormatters('it').formatDate('2024-12-22', 'full')).toBe('domenica 22 dicembre');
  });

  it('takes the date of an instant from the given time zone', () => {
    const t = Date.parse('2026-01-17T23:30:00Z');

    expect(createFormatters().formatDate(t, 'short', 'Asia/Tokyo')).toBe('18 Jan');
  });

  it("defaults to the device's time zone", () => {
    expect(createFormatters().formatTime(Date.parse('2026-01-17T07:10:00Z'))).toBe('08:10');
  });

  it.each([
    ['2026-01-17T07:10:00Z', '08:10'],
    ['2026-01-16T16:00:00Z', 'Fri 17:00'],
    ['2026-01-02T16:00:00Z', '2 Jan, 17:00'],
    ['2025-01-17T16:00:00Z', '17 January 2025, 17:00'],
  ])('formatRecentTime(%s) is %s', (time, expected) => {
    expect(createFormatters().formatRecentTime(Date.parse(time))).toBe(expected);
  });

  it.each([
    ['2026-01-17T07:59:30Z', 'just now'],
    ['2026-01-17T07:49:00Z', '11 min ago'],
    ['2026-01-17T05:00:00Z', '3 h ago'],
    ['2026-01-16T07:00:00Z', '1 day ago'],
  ])('formatAge(%s) is %s', (time, expected) => {
    expect(createFormatters().formatAge(Date.parse(time))).toBe(expected);
  });
});
