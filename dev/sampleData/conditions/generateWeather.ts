import type { DailyWeather, Weather, WeatherCondition } from '@traccia/domain/conditions';
import { addDays, getLocalDate, getLocalDateTime, HOUR_MS } from '@traccia/domain/time';
import type { Scenario } from './scenarios';

const FORECAST_HOUR_COUNT = 24;
const REFERENCE_ALT_M = 2000;
const LAPSE_RATE_C_PER_M = 0.0055;
const DAILY_AMPLITUDE_C = 3.5;
const WARMEST_HOUR = 14;
const DAILY_TREND_C = [0, -2, -4, -1, 2];
const VISIBILITY_M: Partial<Record<WeatherCondition, number>> = {
  clear: 24_000,
  partlyCloudy: 18_000,
  cloudy: 7_000,
};
const POOR_VISIBILITY_M = 600;

export interface WeatherSite {
  altM: number;
  timeZone: string;
  /** Scales wind and snowfall: 1 at the summit, and less in the valley. */
  exposure: number;
}

/** The wind chill index of the US and Canadian weather services. */
function calculateWindChillC(temperatureC: number, windKmh: number): number {
  const windFactor = windKmh ** 0.16;
  const chillC = 13.12 + 0.6215 * temperatureC + (0.3965 * temperatureC - 11.37) * windFactor;
  return Math.round(Math.min(temperatureC, chillC));
}

function getDailyCondition(snowCm: number, dayIndex: number): WeatherCondition {
  if (snowCm >= 20) return 'heavySnow';
  if (snowCm >= 5) return 'snow';
  if (snowCm > 0) return 'cloudy';
  return dayIndex % 2 === 0 ? 'clear' : 'partlyCloudy';
}

export function generateWeather(scenario: Scenario, site: WeatherSite, t: number): Weather {
  const { hourlyConditions, meanTemperatureC, windDirection } = scenario;
  const meanC = meanTemperatureC - (site.altM - REFERENCE_ALT_M) * LAPSE_RATE_C_PER_M;

  const hourly = Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => {
    const startT = t - (t % HOUR_MS) + index * HOUR_MS;
    const { hour } = getLocalDateTime(startT, site.timeZone);
    const warmth = Math.cos(((hour - WARMEST_HOUR) / 24) * 2 * Math.PI);
    return {
      startsAt: new Date(startT).toISOString(),
      condition: hourlyConditions[index] ?? hourlyConditions.at(-1)!,
      temperatureC: Math.round(meanC + DAILY_AMPLITUDE_C * warmth),
    };
  });
  const { condition, temperatureC } = hourly[0]!;

  const daily = scenario.dailySnowCm.map((snowCm, index): DailyWeather => ({
    date: addDays(getLocalDate(t, site.timeZone), index),
    condition: index === 0 ? condition : getDailyCondition(snowCm, index),
    minTemperatureC: Math.round(meanC + DAILY_TREND_C[index]! - DAILY_AMPLITUDE_C),
    maxTemperatureC: Math.round(meanC + DAILY_TREND_C[index]! + DAILY_AMPLITUDE_C),
    snowCm: Math.round(snowCm * site.exposure),
  }));

  const windSpeedKmh = Math.round(scenario.summitWindKmh * site.exposure);
  const freezingLevelM = Math.max(0, site.altM + temperatureC / LAPSE_RATE_C_PER_M);
  const current = {
    condition,
    temperatureC,
    feelsLikeC: calculateWindChillC(temperatureC, windSpeedKmh),
    windSpeedKmh,
    windDirection,
    visibilityM: VISIBILITY_M[condition] ?? POOR_VISIBILITY_M,
    freezingLevelM: Math.round(freezingLevelM / 100) * 100,
  };
  return { current, hourly, daily, fetchedAt: new Date(t).toISOString() };
}
