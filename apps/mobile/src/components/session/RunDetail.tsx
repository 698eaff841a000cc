import type { Run } from '@traccia/domain/tracking';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { Row, Stat, StatRow, Text } from '../ui';
import { ChartCanvas } from './ChartCanvas';
import { samplePoints, type ChartPoint } from './profileData';
import { getDurationS, getPointsWithin, type SessionRoute } from './sessionRoutes';

const CHART_HEIGHT = 52;
const CHART_INSET = 5;
const MAX_CHART_POINT_COUNT = 120;

interface RunChartProps {
  title: string;
  detail: string;
  label: string;
  points: ChartPoint[];
  minValue: number;
}

/** An area chart with a dot on its highest value. */
function RunChart({ title, detail, label, points, minValue }: RunChartProps): ReactElement {
  const { colors } = useTheme();
  const peak = points.reduce((highest, point) => (point.value > highest.value ? point : highest));
  const scaleY = scaleLinear([minValue, peak.value], [CHART_HEIGHT - CHART_INSET, CHART_INSET]);
  return (
    <View style={styles.chart}>
      <Row justify="space-between" isWrapping>
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </Row>
      <ChartCanvas label={label} height={CHART_HEIGHT}>
        {({ width, areaFill }) => {
          const scaleX = scaleLinear([CHART_INSET, width - CHART_INSET]);
          const createArea = area<ChartPoint>(
            ({ x }) => scaleX(x),
            CHART_HEIGHT,
            ({ value }) => scaleY(value),
          ).curve(curveMonotoneX);
          return (
            <>
              <Path d={createArea(points) ?? ''} fill={areaFill} />
              <Path
                d={createArea.lineY1()(points) ?? ''}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2}
              />
              <Circle cx={scaleX(peak.x)} cy={scaleY(peak.value)} r={3.5} fill={colors.onSurface} />
            </>
          );
        }}
      </ChartCanvas>
    </View>
  );
}

interface RunDetailProps {
  sessions: readonly SessionRoute[];
  run: Run;
}

/** The figures of one run, with its speed and altitude over time. */
export function RunDetail({ sessions, run }: RunDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatLength, formatSpeed, formatTimer } = useFormatters();
  const runPoints = getPointsWithin(sessions, run);
  const points = samplePoints(runPoints, Math.ceil(runPoints.length / MAX_CHART_POINT_COUNT));
  const getX = (pointT: number): number => (pointT - run.startT) / (run.endT - run.startT);
  // A single point can exceed the maximum, which has to hold over three.
  const speeds = points.map((point) => ({
    x: getX(point.t),
    value: Math.min(point.speedKmh, run.maxSpeedKmh),
  }));
  const altitudes = points.flatMap((point) =>
    point.altM === null ? [] : { x: getX(point.t), value: point.altM },
  );
  const bottomM = Math.min(...altitudes.map(({ value }) => value));
  const top = formatHeight(Math.max(...altitudes.map(({ value }) => value))).text;
  const bottom = formatHeight(bottomM).text;

  return (
    <>
      <StatRow>
        <Stat label={t('session.stats.max')} {...formatSpeed(run.maxSpeedKmh)} size={24} />
        <Stat label={t('session.stats.vertical')} {...formatHeight(run.verticalM)} size={24} />
        <Stat label={t('session.stats.distance')} {...formatLength(run.distanceM)} size={24} />
        <Stat label={t('session.stats.time')} value={formatTimer(getDurationS(run))} size={24} />
      </StatRow>
      {speeds.length > 1 && (
        <RunChart
          title={t('session.stats.speed')}
          detail={t('session.run.average', { speed: formatSpeed(run.avgSpeedKmh).text })}
          label={t('session.run.speedChart', { speed: formatSpeed(run.maxSpeedKmh).text })}
          points={speeds}
          minValue={0}
        />
      )}
      {altitudes.length > 1 && (
        <RunChart
          title={t('session.stats.altitude')}
          detail={`${top} → ${bottom}`}
          label={t('session.run.altitudeChart', { top, bottom })}
          points={altitudes}
          minValue={bottomM}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chart: { gap: spacing.xs } });
