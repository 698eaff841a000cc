import type { CompassDirection, WeatherCondition } from '@traccia/domain/conditions';

/** One resort's day. Together the scenarios show the range of every screen. */
export interface Scenario {
  /** From the current hour on; the last one lasts. */
  hourlyConditions: WeatherCondition[];
  /** The daily mean at 2,000 m. */
  meanTemperatureC: number;
  summitWindKmh: number;
  windDirection: CompassDirection;
  baseCm: number;
  summitCm: number;
  fresh24hCm: number;
  /** Summit snowfall for today and the next four days. */
  dailySnowCm: number[];
  /** The highest lifts close first. */
  closedLiftFraction: number;
  hasStaleCamera: boolean;
}

const SUNNY_AFTER_SNOW: Scenario = {
  hourlyConditions: ['clear', 'clear', 'clear', 'partlyCloudy', 'partlyCloudy', 'cloudy', 'snow'],
  meanTemperatureC: -5,
  summitWindKmh: 18,
  windDirection: 'NW',
  baseCm: 45,
  summitCm: 135,
  fresh24hCm: 18,
  dailySnowCm: [1, 14, 22, 2, 0],
  closedLiftFraction: 0,
  hasStaleCamera: true,
};

const FAIR: Scenario = {
  hourlyConditions: ['partlyCloudy', 'partlyCloudy', 'clear', 'clear', 'partlyCloudy', 'cloudy'],
  meanTemperatureC: -2,
  summitWindKmh: 11,
  windDirection: 'N',
  baseCm: 55,
  summitCm: 120,
  fresh24hCm: 12,
  dailySnowCm: [0, 6, 11, 0, 0],
  closedLiftFraction: 0.1,
  hasStaleCamera: false,
};

const POWDER: Scenario = {
  hourlyConditions: ['clear', 'clear', 'clear', 'clear', 'clear', 'partlyCloudy'],
  meanTemperatureC: -8,
  summitWindKmh: 9,
  windDirection: 'NE',
  baseCm: 105,
  summitCm: 240,
  fresh24hCm: 45,
  dailySnowCm: [0, 0, 8, 31, 17],
  closedLiftFraction: 0,
  hasStaleCamera: false,
};

const SNOWING: Scenario = {
  hourlyConditions: ['snow', 'heavySnow', 'heavySnow', 'snow', 'snow', 'snow', 'cloudy'],
  meanTemperatureC: -4,
  summitWindKmh: 34,
  windDirection: 'SW',
  baseCm: 40,
  summitCm: 185,
  fresh24hCm: 25,
  dailySnowCm: [28, 9, 0, 0, 12],
  closedLiftFraction: 0.2,
  hasStaleCamera: false,
};

const HIGH_WIND: Scenario = {
  hourlyConditions: ['cloudy', 'cloudy', 'fog', 'fog', 'cloudy', 'snow', 'cloudy'],
  meanTemperatureC: 0,
  summitWindKmh: 78,
  windDirection: 'W',
  baseCm: 25,
  summitCm: 160,
  fresh24hCm: 0,
  dailySnowCm: [3, 19, 5, 0, 0],
  closedLiftFraction: 0.5,
  hasStaleCamera: true,
};

const MILD: Scenario = {
  hourlyConditions: ['clear', 'clear', 'partlyCloudy', 'partlyCloudy', 'clear'],
  meanTemperatureC: -1,
  summitWindKmh: 6,
  windDirection: 'S',
  baseCm: 20,
  summitCm: 70,
  fresh24hCm: 0,
  dailySnowCm: [0, 0, 0, 0, 0],
  closedLiftFraction: 0,
  hasStaleCamera: false,
};

const SCENARIOS_BY_RESORT_ID: Record<string, Scenario> = {
  'alta-badia': FAIR,
  bormio: SNOWING,
  courmayeur: HIGH_WIND,
  kronplatz: SUNNY_AFTER_SNOW,
  livigno: POWDER,
  'val-gardena': { ...FAIR, meanTemperatureC: -3, fresh24hCm: 8, closedLiftFraction: 0 },
  zoncolan: MILD,
};

/** An imported resort borrows the scenario of a sample resort. */
export function getScenario(resortId: string): Scenario {
  const scenarios = Object.values(SCENARIOS_BY_RESORT_ID);
  return SCENARIOS_BY_RESORT_ID[resortId] ?? scenarios[resortId.length % scenarios.length]!;
}
