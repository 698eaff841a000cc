import { type JournalSeason, listWeeks, type TrendMetric } from '@traccia/domain/journal';
import { scaleLinear } from 'd3-scale';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useMetricFormatter } from '../../hooks/journal/useMetricFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { applyOpacity, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Card, Stat, Text, Touchable } from '../ui';

const MIN_WEEK_COUNT = 6;
const TICK_COUNT = 4;
const PLOT_HEIGHT = 124;
const AXIS_WIDTH = 32;
const LABEL_HEIGHT = 15;

interface WeeklyChartProps {
  season: JournalSeason;
  metric: TrendMetric;
}

/** One bar a week. A tap shows the week's value, and a long season scrolls sideways. */
export function WeeklyChart({ season, metric }: WeeklyChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices().platform;
  const { formatDate, formatNumber, unitSizes } = useFormatters();
  const formatMetric = useMetricFormatter();
  const scrollView = useRef<ScrollView>(null);
  const [selectedStartDate, setSelectedStartDate] = useState<string>();

  const weeks = useMemo(() => listWeeks(season, MIN_WEEK_COUNT), [season]);
  const selectedWeek = weeks.find((week) => week.startDate === selectedStartDate) ?? weeks.at(-1)!;
  const unitSize = {
    verticalM: unitSizes.heightM,
    distanceM: unitSizes.distanceM,
    maxSpeedKmh: unitSizes.speedKmh,
    dayCount: 1,
  }[metric];
  const maxValue = Math.max(1, ...weeks.map(({ totals }) => totals[metric] / unitSize));
  const scaleHeight = scaleLinear([0, maxValue], [0, PLOT_HEIGHT]).nice(TICK_COUNT);
  const ticks = scaleHeight.ticks(TICK_COUNT).filter(Number.isInteger);

  const formatTick = (tick: number): string =>
    tick >= 1000 ? `${formatNumber(tick / 1000, tick % 1000 === 0 ? 0 : 1)}k` : formatNumber(tick);
  const formatWeek = (startDate: string): string =>
    t('journal.trends.weekOf', { date: formatDate(startDate, 'dayMonth') });

  return (
    <Card testID="weekly-chart">
      <Stat
        label={formatWeek(selectedWeek.startDate)}
        {...formatMetric(metric, selectedWeek.totals[metric])}
        size={34}
        testID="week-value"
      />
      <View style={styles.chart}>
        {ticks.map((tick) => (
          <View
            key={tick}
            aria-hidden
            style={[styles.tick, { top: PLOT_HEIGHT - scaleHeight(tick) }]}
          >
            <Text
              variant="caption"
              color="onSurfaceVariant"
              allowFontScaling={false}
              style={styles.tickLabel}
            >
              {formatTick(tick)}
            </Text>
            <View style={styles.gridLine} />
          </View>
        ))}
        <ScrollView
          ref={scrollView}
          horizontal
          role="radiogroup"
          aria-label={t(`journal.metrics.${metric}`)}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
          style={styles.bars}
          contentContainerStyle={styles.barsContent}
        >
          {weeks.map(({ startDate, totals }) => {
            const isSelected = startDate === selectedWeek.startDate;
            return (
              <Touchable
                key={startDate}
                role="radio"
                aria-checked={isSelected}
                aria-label={`${formatWeek(startDate)}: ${formatMetric(metric, totals[metric]).text}`}
                onPress={() => {
                  haptics.play('selection');
                  setSelectedStartDate(startDate);
                }}
                style={styles.column}
              >
                <View style={styles.plot}>
                  <View
                    style={[
                      styles.bar,
                      isSelected && styles.selectedBar,
                      { height: scaleHeight(totals[metric] / unitSize) },
                    ]}
                  />
                </View>
                <Text
                  variant="caption"
                  color={isSelected ? 'primary' : 'onSurfaceVariant'}
                  align="center"
                  allowFontScaling={false}
                >
                  {formatDate(startDate, 'short').replace(' ', '\n')}
                </Text>
              </Touchable>
            );
          })}
        </ScrollView>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chart: { marginTop: spacing.xs },
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginTop: -LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tickLabel: { width: AXIS_WIDTH },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.outline },
  bars: { marginLeft: AXIS_WIDTH },
  barsContent: { flexGrow: 1 },
  column: { flexGrow: 1, width: TOUCH_TARGET_SIZE, gap: spacing.sm },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end', alignItems: 'center' },
  bar: { width: 28, borderRadius: 6, backgroundColor: applyOpacity(colors.primary, 0.45) },
  selectedBar: { backgroundColor: colors.primary },
}));
