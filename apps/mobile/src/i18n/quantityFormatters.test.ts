import { createQuantityFormatters } from './quantityFormatters';

const metric = createQuantityFormatters('en', 'metric');
const imperial = createQuantityFormatters('en', 'imperial');
const italian = createQuantityFormatters('it', 'metric');

describe('quantity formatters', () => {
  it.each([
    ['formatDistance', 42_340, '42.3 km', '26.3 mi'],
    ['formatDistance', 418_200, '418 km', '260 mi'],
    ['formatLength', 80, '80 m', '262 ft'],
    ['formatLength', 4900, '4.9 km', '3.0 mi'],
    ['formatHeight', 4420, '4,420 m', '14,501 ft'],
    ['formatSpeed', 62, '62 km/h', '39 mph'],
    ['formatSnow', 25, '25 cm', '10 in'],
    ['formatSnow', 1, '1 cm', '0.4 in'],
  ])('%s(%d) is %s or %s', (name, value, expectedMetric, expectedImperial) => {
    expect([metric[name](value).text, imperial[name](value).text]).toEqual([
      expectedMetric,
      expectedImperial,
    ]);
  });

  it('converts a temperature to Fahrenheit', () => {
    expect(imperial.formatTemperature(-5)).toBe('23°');
  });

  it('writes a negative temperature with a minus sign', () => {
    expect(metric.formatTemperature(-6)).toBe('−6°');
  });

  it('writes no sign for a temperature that rounds to zero', () => {
    expect(metric.formatTemperature(-0.3)).toBe('0°');
  });

  it('uses Italian separators', () => {
    expect(italian.formatNumber(41_260.5, 1)).toBe('41.260,5');
  });

  it('omits the cents of a whole price', () => {
    expect(metric.formatPrice(13_200)).toBe('€132');
  });

  it('puts the euro sign last in Italian', () => {
    expect(italian.formatPrice(13_250)).toBe('132,50\u00A0€');
  });

  it.each([
    [372, '6:12'],
    [10_032, '2:47:12'],
    [59.6, '1:00'],
  ])('formatTimer(%d) is %s', (durationS, expected) => {
    expect(metric.formatTimer(durationS)).toBe(expected);
  });

  it.each([
    [0, '0 min'],
    [45, '45 s'],
    [300, '5 min'],
    [3590, '1h 00'],
    [10_200, '2h 50'],
  ])('formatDuration(%d) is %s', (durationS, expected) => {
    expect(metric.formatDuration(durationS)).toBe(expected);
  });
});
