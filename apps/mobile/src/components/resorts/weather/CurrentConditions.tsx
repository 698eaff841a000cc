import type { CurrentWeather } from '@traccia/domain/conditions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { Card, Figure, Row, Stat, StatRow, Text } from '../../ui';
import { WeatherIcon } from './WeatherIcon';

interface CurrentConditionsProps {
  current: CurrentWeather;
  time: { t: number; timeZone: string };
}

export function CurrentConditions({ current, time }: CurrentConditionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTemperature, formatSpeed, formatLength, formatHeight } = useFormatters();
  const {
    condition,
    temperatureC,
    feelsLikeC,
    windSpeedKmh,
    windDirection,
    visibilityM,
    freezingLevelM,
  } = current;
  const wind = windSpeedKmh === null ? null : formatSpeed(windSpeedKmh);

  return (
    <>
      <Row style={styles.hero}>
        <View style={styles.texts}>
          <Figure value={formatTemperature(temperatureC)} size={76} />
          <Text variant="heading">
            {t(`resorts.weather.conditions.${condition}`)}
            {feelsLikeC !== null && (
              <Text variant="secondary">{` · ${t('resorts.weather.feelsLike', { temperature: formatTemperature(feelsLikeC) })}`}</Text>
            )}
          </Text>
        </View>
        <WeatherIcon condition={condition} size={80} time={time} />
      </Row>
      {(wind || visibilityM !== null || freezingLevelM !== null) && (
        <Card>
          <StatRow>
            {wind && (
              <Stat
                label={t('resorts.weather.wind')}
                value={wind.value}
                unit={
                  windDirection
                    ? `${wind.unit} ${t(`resorts.directions.${windDirection}`)}`
                    : wind.unit
                }
                size={22}
              />
            )}
            {visibilityM !== null && (
              <Stat
                label={t('resorts.weather.visibility')}
                {...formatLength(visibilityM)}
                size={22}
              />
            )}
            {freezingLevelM !== null && (
              <Stat
                label={t('resorts.weather.freezingLevel')}
                {...formatHeight(freezingLevelM)}
                size={22}
              />
            )}
          </StatRow>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: spacing.xs },
  texts: { flex: 1 },
});
