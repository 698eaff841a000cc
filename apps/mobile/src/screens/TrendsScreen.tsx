import { TREND_METRICS } from '@traccia/domain/journal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList } from '../components/trends/RecordList';
import { SeasonComparison } from '../components/trends/SeasonComparison';
import { SeasonPicker } from '../components/trends/SeasonPicker';
import { WeeklyChart } from '../components/trends/WeeklyChart';
import {
  Chip,
  ChipRow,
  EmptyState,
  ErrorState,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  StackHeader,
} from '../components/ui';
import { useTrends } from '../hooks/journal/useTrends';
import type { RootScreenProps } from '../navigation/routes';

export function TrendsScreen({ navigation }: RootScreenProps<'Trends'>): ReactElement {
  const { t } = useTranslation();
  const trends = useTrends();
  const { status, seasons, season, metric } = trends;
  return (
    <Screen>
      <StackHeader title={t('journal.trends.title')}>
        {season && seasons.length > 1 && (
          <SeasonPicker
            seasons={seasons}
            selectedStartYear={season.startYear}
            onSelect={trends.selectSeason}
          />
        )}
      </StackHeader>
      <ScrollContent>
        {status === 'pending' && (
          <Skeleton>
            <SkeletonBlock height={44} />
            <SkeletonBlock height={260} />
            <SkeletonBlock height={380} />
          </Skeleton>
        )}
        {status === 'error' && !season && (
          <ErrorState error={trends.error} onRetry={trends.retry} />
        )}
        {status === 'success' && !season && (
          <EmptyState
            icon="stats-chart"
            title={t('journal.trends.emptyTitle')}
            message={t('journal.trends.emptyMessage')}
            action={{
              label: t('journal.empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Track' }),
            }}
          />
        )}
        {season && (
          <>
            <ChipRow>
              {TREND_METRICS.map((option) => (
                <Chip
                  key={option}
                  role="radio"
                  label={t(`journal.metrics.${option}`)}
                  isSelected={option === metric}
                  onPress={() => trends.selectMetric(option)}
                />
              ))}
            </ChipRow>
            <WeeklyChart key={season.startYear} season={season} metric={metric} />
            <SeasonComparison
              season={season}
              comparedSeason={trends.comparedSeason}
              metric={metric}
            />
            <RecordList records={trends.records} onShare={trends.shareRecord} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
