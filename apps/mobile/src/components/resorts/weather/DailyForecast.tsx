import type { DailyWeather } from '@traccia/domain/conditions';
import { getLocalDate } from '@traccia/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStylesHook } from '../../../hooks/useTheme';
import { capitalizeText } from '../../../i18n/dateFormatters';
import { radii, spacing } from '../../../theme';
import { Card, Row, Text } from '../../ui';
import { WeatherIcon } from './WeatherIcon';

const DAY_COUNT = 5;
/** The columns stay aligned only up to this text scale. */
const TEXT_PROPS = { maxFontSizeMultiplier: 1.2 };

interface DailyForecastProps {
  days: DailyWeather[];
  nowT: number;
  timeZone: string;
}

export function DailyForecast({ days, nowT, timeZone }: DailyForecastProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatSnow, formatTemperature } = useFormatters();
  const today = getLocalDate(nowT, timeZone);
  const upcomingDays = days.filter(({ date }) => date >= today).slice(0, DAY_COUNT);
  if (upcomingDays.length === 0) return null;

  const lowestC = Math.min(...upcomingDays.map((day) => day.minTemperatureC));
  const highestC = Math.max(...upcomingDays.map((day) => day.maxTemperatureC));

  return (
    <Card style={styles.card}>
      {upcomingDays.map(({ date, condition, snowCm, minTemperatureC, maxTemperatureC }) => (
        <Row key={date} accessible style={styles.day}>
          <Text variant="bodyStrong" {...TEXT_PROPS} style={styles.name}>
            {date === today
              ? t('resorts.today')
              : capitalizeText(formatDate(date, 'weekdayAbbreviation'))}
          </Text>
          <WeatherIcon condition={condition} size={22} />
          <Text variant="secondaryStrong" color="primary" {...TEXT_PROPS} style={styles.snow}>
            {snowCm > 0 ? formatSnow(snowCm).text : ''}
          </Text>
          <Text variant="secondary" align="right" {...TEXT_PROPS} style={styles.temperature}>
            {formatTemperature(minTemperatureC)}
          </Text>
          <View style={styles.track}>
            <View style={{ flexGrow: minTemperatureC - lowestC }} />
            <View style={[styles.range, { flexGrow: maxTemperatureC - minTemperatureC }]} />
            <View style={{ flexGrow: highestC - maxTemperatureC }} />
          </View>
          <Text variant="secondaryStrong" align="right" {...TEXT_PROPS} style={styles.temperature}>
            {formatTemperature(maxTemperatureC)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  day: { minHeight: 44 },
  name: { minWidth: 50 },
  snow: { minWidth: 44 },
  temperature: { minWidth: 32 },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  range: { minWidth: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
