import type { WeatherCondition } from '@traccia/domain/conditions';
import { getLocalDateTime } from '@traccia/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorToken } from '../../../theme';
import { Icon, type IconName } from '../../ui';

/** Local hours of winter daylight, which choose between the sun and the moon. */
const DAYLIGHT_HOURS = { start: 7, end: 18 };

const ICONS: Record<WeatherCondition, { day: IconName; night?: IconName; color: ColorToken }> = {
  clear: { day: 'sunny', night: 'moon', color: 'gold' },
  partlyCloudy: { day: 'partly-sunny', night: 'cloudy-night', color: 'onSurfaceVariant' },
  cloudy: { day: 'cloudy', color: 'onSurfaceVariant' },
  fog: { day: 'material:weather-fog', color: 'onSurfaceVariant' },
  rain: { day: 'rainy', color: 'primary' },
  sleet: { day: 'material:weather-snowy-rainy', color: 'primary' },
  snow: { day: 'snow', color: 'primary' },
  heavySnow: { day: 'material:weather-snowy-heavy', color: 'primary' },
  thunderstorm: { day: 'thunderstorm', color: 'warning' },
};

interface WeatherIconProps {
  condition: WeatherCondition;
  size: number;
  /** Omit it for a whole day. */
  time?: { t: number; timeZone: string };
}

export function WeatherIcon({ condition, size, time }: WeatherIconProps): ReactElement {
  const { t } = useTranslation();
  const { day, night = day, color } = ICONS[condition];
  const hour = time && getLocalDateTime(time.t, time.timeZone).hour;
  const isNight = hour !== undefined && (hour < DAYLIGHT_HOURS.start || hour >= DAYLIGHT_HOURS.end);
  return (
    <View role="img" aria-label={t(`resorts.weather.conditions.${condition}`)}>
      <Icon name={isNight ? night : day} size={size} color={color} />
    </View>
  );
}
