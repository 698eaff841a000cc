import type { SessionStats } from '@traccia/domain/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useWindowSize } from '../../hooks/useWindowSize';
import { spacing } from '../../theme';
import { Row, Stat } from '../ui';

interface StatsGridProps {
  stats: SessionStats;
  testIDPrefix?: string;
}

export function StatsGrid({ stats, testIDPrefix = 'stat' }: StatsGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatNumber, formatSpeed, formatDistance } = useFormatters();
  const largeSize = useWindowSize().isNarrow ? 38 : 48;
  return (
    <View style={styles.grid}>
      <Row gap="xs" align="flex-start">
        <Stat
          label={t('session.stats.vertical')}
          {...formatHeight(stats.verticalM)}
          size={largeSize}
          style={styles.first}
          testID={`${testIDPrefix}-vertical`}
        />
        <Stat
          label={t('session.stats.runs')}
          value={formatNumber(stats.runCount)}
          size={largeSize}
          style={styles.second}
          testID={`${testIDPrefix}-runs`}
        />
        <Stat
          label={t('session.stats.maxSpeed')}
          {...formatSpeed(stats.maxSpeedKmh)}
          size={largeSize}
          style={styles.third}
          testID={`${testIDPrefix}-max-speed`}
        />
      </Row>
      <Row gap="xs" align="flex-start">
        <Stat
          label={t('session.stats.distance')}
          {...formatDistance(stats.distanceM)}
          style={styles.first}
          testID={`${testIDPrefix}-distance`}
        />
        <Stat
          label={t('session.stats.lifts')}
          value={formatNumber(stats.liftCount)}
          style={styles.second}
          testID={`${testIDPrefix}-lifts`}
        />
        <Stat
          label={t('session.stats.average')}
          {...formatSpeed(stats.avgSpeedKmh, 1)}
          style={styles.third}
          testID={`${testIDPrefix}-average-speed`}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  first: { flexGrow: 43, flexBasis: 0 },
  second: { flexGrow: 22, flexBasis: 0 },
  third: { flexGrow: 35, flexBasis: 0 },
});
