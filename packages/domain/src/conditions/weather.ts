import { z } from 'zod';
import { instantSchema } from '../time';
import { DUPLICATE_DATE_MESSAGE, hasUniqueDates } from './uniqueDates';

export const weatherPointSchema = z.enum(['base', 'summit']);
export type WeatherPoint = z.infer<typeof weatherPointSchema>;

export const weatherConditionSchema = z.enum([
  'clear',
  'partlyCloudy',
  'cloudy',
  'fog',
  'rain',
  'sleet',
  'snow',
  'heavySnow',
  'thunderstorm',
]);
export type WeatherCondition = z.infer<typeof weatherConditionSchema>;

export const compassDirectionSchema = z.enum(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']);
export type CompassDirection = z.infer<typeof compassDirectionSchema>;

const temperatureSchema = z.number().min(-80).max(60);

/** A `null` value is one that the operator's feed does not provide. */
export const currentWeatherSchema = z.object({
  condition: weatherConditionSchema,
  temperatureC: temperatureSchema,
  feelsLikeC: temperatureSchema.nullable().default(null),
  windSpeedKmh: z.number().min(0).max(400).nullable().default(null),
  /** The direction that the wind comes from. */
  windDirection: compassDirectionSchema.nullable().default(null),
  visibilityM: z.number().min(0).max(500_000).nullable().default(null),
  freezingLevelM: z.number().min(0).max(9000).nullable().default(null),
});
export type CurrentWeather = z.infer<typeof currentWeatherSchema>;

export const hourlyWeatherSchema = z.object({
  startsAt: instantSchema,
  condition: weatherConditionSchema,
  temperatureC: temperatureSchema,
});
export type HourlyWeather = z.infer<typeof hourlyWeatherSchema>;

export const dailyWeatherSchema = z.object({
  /** A calendar date in the resort's time zone. */
  date: z.iso.date(),
  condition: weatherConditionSchema,
  minTemperatureC: temperatureSchema,
  maxTemperatureC: temperatureSchema,
  snowCm: z.number().min(0).max(500).default(0),
});
export type DailyWeather = z.infer<typeof dailyWeatherSchema>;

/** `GET /resorts/:id/weather?point=base|summit` answers with this, or `null` without a forecast. */
export const weatherSchema = z.object({
  current: currentWeatherSchema,
  hourly: z.array(hourlyWeatherSchema).max(168),
  daily: z.array(dailyWeatherSchema).max(16).refine(hasUniqueDates, DUPLICATE_DATE_MESSAGE),
  /** When the operator's feed obtained the forecast. */
  fetchedAt: instantSchema,
});
export type Weather = z.infer<typeof weatherSchema>;
