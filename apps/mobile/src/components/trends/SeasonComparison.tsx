import type { JournalSeason, TrendMetric } from '@traccia/domain/journal';
import { formatSkiSeason } from '@traccia/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMetricFormatter } from '../../hooks/journal/useMetricFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { Card, Text } from '../ui';
import { SeasonProgressChart } from './SeasonProgressChart';

const TABLE_METRICS = ['dayCount', 'verticalM', 'distanceM', 'runCount', 'maxSpeedKmh'] as const;

interface SeasonComparisonProps {
  season: JournalSeason;
  comparedSeason: JournalSeason | undefined;
  metric: TrendMetric;
}

export function SeasonComparison(props: SeasonComparisonProps): ReactElement {
  const { season, comparedSeason } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMetric = useMetricFormatter();

  function formatTotal({ totals }: JournalSeason, metric: (typeof TABLE_METRICS)[number]): string {
    const { value, text } = formatMetric(metric, totals[metric]);
    return metric === 'dayCount' || metric === 'runCount' ? value : text;
  }

  return (
    <Card>
      <Text variant="heading" role="heading">
        {t(comparedSeason ? 'journal.trends.comparison' : 'journal.trends.singleSeason')}
      </Text>
      {(comparedSeason || season.days.length > 1) && <SeasonProgressChart {...props} />}
      <View>
        <View style={styles.header}>
          <View style={styles.cell} />
          <Text variant="secondaryStrong" color="primary" align="right" style={styles.cell}>
            {formatSkiSeason(season.startYear)}
          </Text>
          {comparedSeason && (
            <Text variant="secondary" align="right" style={styles.cell}>
              {formatSkiSeason(comparedSeason.startYear)}
            </Text>
          )}
        </View>
        {TABLE_METRICS.map((metric) => (
          <View key={metric} accessible style={styles.row}>
            <Text variant="secondary" style={styles.cell}>
              {t(`journal.metrics.${metric}`)}
            </Text>
            <Text
              variant="bodyStrong"
              align="right"
              style={styles.cell}
              testID={`season-total-${metric}`}
            >
              {formatTotal(season, metric)}
            </Text>
            {comparedSeason && (
              <Text color="onSurfaceVariant" align="right" style={styles.cell}>
                {formatTotal(comparedSeason, metric)}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!comparedSeason && <Text variant="secondary">{t('journal.trends.singleSeasonHint')}</Text>}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { flexDirection: 'row', paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  cell: { flex: 1 },
}));
