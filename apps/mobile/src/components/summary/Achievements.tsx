import {
  RECORD_METRICS,
  type NewRecord,
  type RecordMetric,
  type SessionComparison,
  type TrackedDay,
} from '@traccia/domain/journal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useFormatters } from '../../hooks/useFormatters';
import type { Quantity } from '../../i18n/quantityFormatters';
import type { Formatters } from '../../services/localization';
import { NoticeCard } from '../session/NoticeCard';
import { Badge, Card, Figure, Row, Text } from '../ui';

const METRIC_LABELS = {
  verticalM: 'vertical',
  maxSpeedKmh: 'maxSpeed',
  distanceM: 'distance',
  runCount: 'runs',
} as const;

function formatMetric(formatters: Formatters, metric: RecordMetric, value: number): Quantity {
  if (metric === 'verticalM') return formatters.formatHeight(value);
  if (metric === 'maxSpeedKmh') return formatters.formatSpeed(value, 1);
  if (metric === 'distanceM') return formatters.formatLength(value);
  const count = formatters.formatNumber(value);
  return { value: count, unit: '', text: count };
}

function RecordCard({ record: { metric, value, previous } }: { record: NewRecord }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Animated.View entering={FadeIn.delay(300)}>
      <NoticeCard
        icon="trophy"
        tone="gold"
        isEmphasized
        title={t(`session.records.${metric}`)}
        detail={t('session.records.margin', {
          margin: formatMetric(formatters, metric, value - previous.value).text,
          date: formatters.formatDate(previous.localDate, 'dayMonth'),
        })}
      />
    </Animated.View>
  );
}

function ComparisonCard({
  day,
  previousDay,
}: {
  day: TrackedDay;
  previousDay: TrackedDay;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const detail =
    day.sessions.length > 1 ? t('session.comparison.wholeDay') : previousDay.resortName;
  return (
    <Card testID="comparison">
      <View>
        <Text variant="bodyStrong">
          {t('session.comparison.title', {
            date: formatters.formatDate(previousDay.localDate, 'dayMonth'),
          })}
        </Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      {RECORD_METRICS.map((metric) => {
        const difference = day.stats[metric] - previousDay.stats[metric];
        const sign = difference > 0 ? '+' : '−';
        return (
          <Row key={metric} accessible>
            <Text variant="secondary" style={styles.label}>
              {t(`session.stats.${METRIC_LABELS[metric]}`)}
            </Text>
            <Figure {...formatMetric(formatters, metric, day.stats[metric])} size={20} />
            <View style={styles.difference}>
              <Badge
                tone={difference > 0 ? 'success' : 'neutral'}
                label={
                  difference === 0
                    ? '='
                    : sign + formatMetric(formatters, metric, Math.abs(difference)).text
                }
              />
            </View>
          </Row>
        );
      })}
    </Card>
  );
}

/** The personal records that the session sets. */
export function NewRecords({ comparison }: { comparison: SessionComparison }): ReactElement {
  const { t } = useTranslation();
  const { day, previousDay, newRecords } = comparison;
  if (!previousDay && day.sessions.length === 1) {
    return (
      <NoticeCard
        icon="star"
        tone="gold"
        isEmphasized
        title={t('session.comparison.firstDay')}
        detail={t('session.comparison.firstDayDetail')}
      />
    );
  }
  return (
    <>
      {newRecords.map((record) => (
        <RecordCard key={record.metric} record={record} />
      ))}
    </>
  );
}

export function DayComparison({
  comparison: { day, previousDay },
}: {
  comparison: SessionComparison;
}): ReactElement | null {
  return previousDay && <ComparisonCard day={day} previousDay={previousDay} />;
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  difference: { minWidth: 92, alignItems: 'flex-end' },
});
