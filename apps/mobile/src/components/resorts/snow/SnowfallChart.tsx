import { sumBy } from '@traccia/domain/collections';
import type { SnowReport } from '@traccia/domain/conditions';
import type { LocalDate } from '@traccia/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStylesHook } from '../../../hooks/useTheme';
import { capitalizeText } from '../../../i18n/dateFormatters';
import { spacing } from '../../../theme';
import { Card, Row, Stat, Text } from '../../ui';

const MAX_DAY_COUNT = 7;
const MAX_BAR_HEIGHT = 84;
/** The least snowfall that a full bar stands for, so that 2 cm never fills the chart. */
const MIN_SCALE_CM = 15;

interface SnowfallChartProps {
  forecast: SnowReport['forecast'];
  today: LocalDate;
}

export function SnowfallChart({ forecast, today }: SnowfallChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSnow, formatDate } = useFormatters();
  const days = forecast.filter(({ date }) => date >= today).slice(0, MAX_DAY_COUNT);
  const totalCm = sumBy(days, ({ snowCm }) => snowCm);
  const scaleCm = Math.max(MIN_SCALE_CM, ...days.map(({ snowCm }) => snowCm));
  const total = formatSnow(totalCm);

  if (totalCm === 0) {
    return (
      <Card>
        <Text variant="label">{t('resorts.snow.forecast')}</Text>
        <Text>{t(days.length === 0 ? 'resorts.snow.noForecast' : 'resorts.snow.noSnowfall')}</Text>
      </Card>
    );
  }

  return (
    <Card>
      <Stat
        label={t('resorts.snow.forecast')}
        value={total.value}
        unit={`${total.unit} ${t('resorts.snow.forecastTotal', { count: days.length })}`}
        size={32}
      />
      <Row gap="xs" align="flex-end">
        {days.map(({ date, snowCm }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatDate(date, 'weekday')}: ${formatSnow(snowCm).text}`}
            style={styles.day}
          >
            <Text
              variant="secondaryStrong"
              color={snowCm > 0 ? 'onSurface' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.2}
            >
              {formatSnow(snowCm).value}
            </Text>
            <View
              style={[
                styles.bar,
                snowCm === 0 && styles.emptyBar,
                { height: (snowCm / scaleCm) * MAX_BAR_HEIGHT },
              ]}
            />
            <Text
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {date === today
                ? t('resorts.today')
                : capitalizeText(formatDate(date, 'weekdayAbbreviation'))}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: 26, minHeight: 4, borderRadius: 6, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.surfaceVariant },
}));
