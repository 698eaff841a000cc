import {
  calculateSeasonProgress,
  type JournalSeason,
  type SeasonProgressPoint,
  type TrendMetric,
} from '@traccia/domain/journal';
import { addDays, formatSkiSeason, getSkiSeasonDates } from '@traccia/domain/time';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { useMetricFormatter } from '../../hooks/journal/useMetricFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { fontFamilies } from '../../theme';

const HEIGHT = 150;
const BASELINE_Y = 126;
const MARGIN = 6;
/** A line starts at zero this many days before its first tracked day. */
const LEAD_IN_DAY_COUNT = 5;
const MIN_DAY_COUNT = 45;
const MID_MONTH_SUFFIX = '-15';

interface SeasonProgressChartProps {
  season: JournalSeason;
  comparedSeason: JournalSeason | undefined;
  metric: TrendMetric;
}

function listLinePoints(season: JournalSeason, metric: TrendMetric): SeasonProgressPoint[] {
  const points = calculateSeasonProgress(season, metric);
  return [{ dayIndex: points[0]!.dayIndex - LEAD_IN_DAY_COUNT, value: 0 }, ...points];
}

/** The running total of two seasons over the same calendar. */
export function SeasonProgressChart({
  season,
  comparedSeason,
  metric,
}: SeasonProgressChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const formatMetric = useMetricFormatter();
  const [width, setWidth] = useState(0);

  const points = listLinePoints(season, metric);
  const comparedPoints = comparedSeason ? listLinePoints(comparedSeason, metric) : [];
  const allPoints = [...points, ...comparedPoints];
  const dayIndexes = allPoints.map(({ dayIndex }) => dayIndex);
  const firstDayIndex = Math.min(...dayIndexes);
  const lastDayIndex = Math.max(firstDayIndex + MIN_DAY_COUNT, ...dayIndexes);
  const scaleX = scaleLinear([firstDayIndex, lastDayIndex], [MARGIN, width - MARGIN]);
  const scaleY = scaleLinear(
    [0, Math.max(1, ...allPoints.map(({ value }) => value))],
    [BASELINE_Y, MARGIN],
  );
  const createPath = line<SeasonProgressPoint>(
    ({ dayIndex }) => scaleX(dayIndex),
    ({ value }) => scaleY(value),
  ).curve(curveMonotoneX);
  const lastPoint = points.at(-1)!;

  const { startDate } = getSkiSeasonDates(season.startYear);
  const monthLabels = Array.from({ length: lastDayIndex - firstDayIndex }, (_, offset) => ({
    date: addDays(startDate, firstDayIndex + offset),
    x: scaleX(firstDayIndex + offset),
  })).filter(
    ({ date, x }) => date.endsWith(MID_MONTH_SUFFIX) && x > 2 * MARGIN && x < width - 2 * MARGIN,
  );

  const values = (comparedSeason ? [season, comparedSeason] : [season])
    .map(
      ({ startYear, totals }) =>
        `${formatSkiSeason(startYear)} ${formatMetric(metric, totals[metric]).text}`,
    )
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('journal.trends.progressChart', {
        metric: t(`journal.metrics.${metric}`),
        values,
      })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.outline} />
          <Path
            d={createPath(comparedPoints) ?? ''}
            fill="none"
            stroke={colors.onSurfaceVariant}
            strokeWidth={2}
            strokeDasharray="2 5"
            strokeLinecap="round"
          />
          <Path
            d={`${createPath(points)}V${BASELINE_Y}Z`}
            fill={colors.primary}
            fillOpacity={0.12}
          />
          <Path
            d={createPath(points) ?? ''}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Circle
            cx={scaleX(lastPoint.dayIndex)}
            cy={scaleY(lastPoint.value)}
            r={5}
            fill={colors.primary}
          />
          {monthLabels.map(({ date, x }) => (
            <SvgText
              key={date}
              x={x}
              y={HEIGHT - MARGIN}
              textAnchor="middle"
              fontFamily={fontFamilies.semiBold}
              fontSize={11}
              fill={colors.onSurfaceVariant}
            >
              {formatDate(date, 'monthAbbreviation')}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}
