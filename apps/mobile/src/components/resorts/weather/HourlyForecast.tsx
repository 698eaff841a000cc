import type { HourlyWeather } from '@traccia/domain/conditions';
import { HOUR_MS } from '@traccia/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { Card, Figure, Text } from '../../ui';
import { WeatherIcon } from './WeatherIcon';

const MAX_HOUR_COUNT = 24;

interface HourlyForecastProps {
  hours: HourlyWeather[];
  nowT: number;
  timeZone: string;
}

export function HourlyForecast({
  hours,
  nowT,
  timeZone,
}: HourlyForecastProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime, formatTemperature } = useFormatters();
  const upcomingHours = hours
    .map((hour) => ({ ...hour, startT: Date.parse(hour.startsAt) }))
    .filter(({ startT }) => startT + HOUR_MS > nowT)
    .slice(0, MAX_HOUR_COUNT);
  if (upcomingHours.length === 0) return null;

  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        tabIndex={0}
        role="group"
        aria-label={t('resorts.weather.hourly')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.hours}
      >
        {upcomingHours.map(({ startT, condition, temperatureC }) => (
          <View key={startT} accessible style={styles.hour}>
            <Text variant="secondary">
              {startT <= nowT ? t('resorts.weather.now') : formatTime(startT, timeZone)}
            </Text>
            <WeatherIcon condition={condition} size={22} time={{ t: startT, timeZone }} />
            <Figure value={formatTemperature(temperatureC)} size={20} />
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  hours: { paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  hour: { minWidth: 54, alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
});
