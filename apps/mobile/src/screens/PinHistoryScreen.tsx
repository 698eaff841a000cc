import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { PinDayRow, PinTotals } from '../components/trophy/PinHistoryParts';
import { TrophySkeleton } from '../components/trophy/TrophySkeleton';
import {
  CardItem,
  EmptyState,
  ErrorState,
  PullToRefresh,
  Screen,
  StackHeader,
} from '../components/ui';
import { usePinDays } from '../hooks/trophy/trophyQueries';
import { useContentStyle } from '../hooks/useContentStyle';
import type { RootScreenProps } from '../navigation/routes';

export function PinHistoryScreen({ route }: RootScreenProps<'PinHistory'>): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { data: days, error, refetch } = usePinDays(route.params.seasonId);

  function renderEmptyState(): ReactElement {
    if (days) {
      return (
        <EmptyState
          icon="trophy"
          tone="gold"
          title={t('trophy.history.emptyTitle')}
          message={t('trophy.history.emptyMessage')}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <TrophySkeleton />;
  }

  return (
    <Screen>
      <StackHeader title={t('trophy.history.title')} />
      <FlatList
        data={days}
        keyExtractor={({ localDate }) => localDate}
        renderItem={({ item, index }) => (
          <CardItem index={index} itemCount={days?.length ?? 0}>
            <PinDayRow day={item} />
          </CardItem>
        )}
        ListHeaderComponent={days?.length ? <PinTotals days={days} /> : null}
        ListEmptyComponent={renderEmptyState()}
        refreshControl={<PullToRefresh onRefresh={() => refetch()} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
