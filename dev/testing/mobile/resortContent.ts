import type { Bulletin, Weather } from '@traccia/domain/conditions';
import { calculateBounds } from '@traccia/domain/geo';
import { countLifts, type Resort } from '@traccia/domain/resorts';
import { getSampleTrailMap } from '../../sampleData/resorts';

/** The time at which a test's clock starts: 09:00 in Italy. */
export const START_TIME = '2026-01-17T08:00:00.000Z';

/** The list entry of a sample resort. */
export function createResort(id: string, overrides: Partial<Resort> = {}): Resort {
  const { resortName, timeZone, lifts } = getSampleTrailMap(id);
  return {
    id,
    name: resortName,
    otherNames: [],
    country: 'IT',
    valley: 'Valle',
    ...lifts[0]!.bottomGeo,
    bounds: calculateBounds(lifts.flatMap(({ geometry }) => geometry)),
    baseAltM: 900,
    summitAltM: 2200,
    timeZone,
    liftCounts: countLifts(lifts),
    statusUpdatedAt: START_TIME,
    weather: null,
    snow: null,
    thumbnail: [],
    updatedAt: START_TIME,
    ...overrides,
  };
}

export function createWeather(temperatureC: number, overrides: Partial<Weather> = {}): Weather {
  return {
    current: {
      condition: 'clear',
      temperatureC,
      feelsLikeC: null,
      windSpeedKmh: null,
      windDirection: null,
      visibilityM: null,
      freezingLevelM: null,
    },
    hourly: [],
    daily: [],
    fetchedAt: START_TIME,
    ...overrides,
  };
}

export function createBulletin(overrides: Partial<Bulletin> = {}): Bulletin {
  const dangerLevel = overrides.dangerLevel ?? 3;
  return {
    id: 'bulletin-1',
    dangerLevel,
    headline: '',
    text: 'Wind slabs lie behind ridges.',
    ratings: [{ dangerLevel, lowerBound: null, upperBound: null, period: 'allDay' }],
    problems: [],
    sourceName: 'Test warning service',
    sourceUrl: null,
    issuedAt: '2026-01-16T16:00:00.000Z',
    validFrom: '2026-01-16T16:00:00.000Z',
    validUntil: '2026-01-17T16:00:00.000Z',
    ...overrides,
  };
}
