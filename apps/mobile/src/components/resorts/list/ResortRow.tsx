import { useNavigation } from '@react-navigation/native';
import { isReportStale } from '@traccia/domain/conditions';
import type { Resort } from '@traccia/domain/resorts';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { spacing, TOUCH_TARGET_SIZE, type Tone } from '../../../theme';
import { Badge, Figure, Icon, Row, Text, Touchable } from '../../ui';
import { FavoriteButton } from '../FavoriteButton';
import { WeatherIcon } from '../weather/WeatherIcon';
import { TrailThumbnail } from './TrailThumbnail';

const MOSTLY_OPEN_RATIO = 0.75;

interface ResortRowProps {
  resort: Resort;
  nowT: number;
}

function getLiftTone(openCount: number, totalCount: number): Tone {
  if (openCount === 0) return 'error';
  return openCount / totalCount >= MOSTLY_OPEN_RATIO ? 'success' : 'warning';
}

function LiftBadge({
  resort: { liftCounts, statusUpdatedAt },
  nowT,
}: ResortRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { open, closed, unknown } = liftCounts;
  const total = open + closed + unknown;
  if (total === 0) return null;
  if (
    unknown === total ||
    statusUpdatedAt === null ||
    isReportStale('liftStatus', statusUpdatedAt, nowT)
  ) {
    return <Badge label={t('resorts.liftsUnknown', { count: total })} />;
  }
  return <Badge tone={getLiftTone(open, total)} label={t('resorts.liftsOpen', { open, total })} />;
}

function Temperature({ resort: { weather, timeZone }, nowT }: ResortRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTemperature, formatRecentTime } = useFormatters();
  const { isNarrow } = useWindowSize();
  if (!weather) return null;
  const style = isNarrow && styles.stackedTemperature;
  const size = isNarrow ? 20 : 24;
  const value = formatTemperature(weather.temperatureC);
  const fetchedT = Date.parse(weather.fetchedAt);

  if (isReportStale('weather', weather.fetchedAt, nowT)) {
    const label = t('resorts.oldReading', { time: formatRecentTime(fetchedT, timeZone) });
    return (
      <Row gap="xs" style={style} role="img" aria-label={`${value}, ${label}`}>
        <Icon name="time-outline" size={17} color="onSurfaceVariant" />
        <Figure value={value} size={size} color="onSurfaceVariant" />
      </Row>
    );
  }
  return (
    <Row gap="xs" style={style}>
      <WeatherIcon condition={weather.condition} size={20} time={{ t: fetchedT, timeZone }} />
      <Figure value={value} size={size} />
    </Row>
  );
}

export const ResortRow = memo(function ResortRow({ resort, nowT }: ResortRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatSnow } = useFormatters();
  const { snow } = resort;
  const hasFreshSnow =
    snow !== null && snow.fresh24hCm > 0 && !isReportStale('snow', snow.reportedAt, nowT);

  return (
    <View style={styles.row}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('ResortDetail', { resortId: resort.id })}
        testID={`resort-${resort.id}`}
      >
        <TrailThumbnail thumbnail={resort.thumbnail} />
        <View style={styles.texts}>
          <Row style={styles.header}>
            <View style={styles.names}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {resort.name}
              </Text>
              <Text variant="secondary" numberOfLines={1}>
                {resort.valley}
              </Text>
            </View>
            <Temperature resort={resort} nowT={nowT} />
          </Row>
          <Row gap="xs" isWrapping>
            <LiftBadge resort={resort} nowT={nowT} />
            {hasFreshSnow && (
              <Badge tone="primary" icon="snow" label={formatSnow(snow.fresh24hCm).text} />
            )}
          </Row>
        </View>
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteButton resort={resort} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
  names: { flex: 1 },
  // The star overlays the end of this line only, so that the badges have the whole width.
  header: { paddingRight: TOUCH_TARGET_SIZE },
  favorite: { position: 'absolute', top: 10, right: 0 },
  stackedTemperature: { flexDirection: 'column', gap: 0 },
});
