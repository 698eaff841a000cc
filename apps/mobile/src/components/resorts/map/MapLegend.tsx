import { difficultySchema, type TrailMap } from '@traccia/domain/trailMaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { DifficultyDot, Icon, Row, Text } from '../../ui';
import { getFeatureStatus } from './featureStatus';
import { LiftSymbol } from './LiftSymbol';

const DIFFICULTIES = [...difficultySchema.options, null];
const STATUSES = ['open', 'closed', 'unknown'] as const;

/** Explains the colours and symbols that this map has, and dates its statuses. */
export function MapLegend({
  trailMap,
  isOutdated,
}: {
  trailMap: TrailMap;
  isOutdated: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { lifts, slopes, statusUpdatedAt, timeZone } = trailMap;
  const statusText = statusUpdatedAt
    ? t('resorts.map.statusFrom', { time: formatRecentTime(Date.parse(statusUpdatedAt), timeZone) })
    : t('resorts.map.liftsUnknown');

  return (
    <View role="group" aria-label={t('resorts.map.legend')} style={styles.legend}>
      <Row isWrapping gap="lg" style={styles.entries}>
        {DIFFICULTIES.filter((difficulty) =>
          slopes.some((slope) => slope.difficulty === difficulty),
        ).map((difficulty) => (
          <Row key={difficulty} accessible gap="xs">
            <DifficultyDot difficulty={difficulty} />
            <Text variant="secondaryStrong" aria-hidden>
              {t(`common.difficulty.${difficulty ?? 'unrated'}`)}
            </Text>
          </Row>
        ))}
      </Row>
      <Row isWrapping gap="lg" justify="space-between" style={styles.entries}>
        <Row isWrapping gap="lg" style={styles.entries}>
          {STATUSES.filter((status) => lifts.some((lift) => getFeatureStatus(lift) === status)).map(
            (status) => (
              <Row key={status} gap="xs">
                <LiftSymbol type="gondola" status={status} />
                <Text variant="secondaryStrong">{t(`resorts.map.liftStatus.${status}`)}</Text>
              </Row>
            ),
          )}
        </Row>
        <Row gap="xs" style={styles.status}>
          {isOutdated && <Icon name="cloud-offline-outline" size={16} color="warning" />}
          <Text
            variant="secondary"
            color={isOutdated ? 'warning' : undefined}
            style={styles.status}
          >
            {isOutdated ? `${t('resorts.map.savedCopy')} · ${statusText}` : statusText}
          </Text>
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.sm },
  entries: { flexShrink: 1, rowGap: spacing.xs },
  status: { flexShrink: 1 },
});
