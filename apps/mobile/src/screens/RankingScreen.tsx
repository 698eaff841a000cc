import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { RankingRow } from '../components/trophy/RankingRow';
import { ScopeControl } from '../components/trophy/ScopeControl';
import {
  BottomBar,
  CardItem,
  EmptyState,
  ErrorState,
  Notice,
  PullToRefresh,
  Screen,
  Skeleton,
  SkeletonRows,
  StackHeader,
} from '../components/ui';
import { useRankingScreen } from '../hooks/trophy/useRankingScreen';
import { useContentStyle } from '../hooks/useContentStyle';
import { useErrorMessage } from '../hooks/useErrorMessage';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function RankingScreen({ route: { params } }: RootScreenProps<'Ranking'>): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const getErrorMessage = useErrorMessage();
  const ranking = useRankingScreen(params.seasonId, params.scope);
  const { scope, entries, viewerEntry, error, retry } = ranking;
  const entryCount = entries?.length ?? 0;

  function renderEmptyState(): ReactElement {
    if (entries) {
      return (
        <EmptyState
          icon="podium"
          tone="gold"
          title={t(`trophy.ranking.empty.${scope}.title`)}
          message={t(`trophy.ranking.empty.${scope}.message`)}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <Skeleton>
        <SkeletonRows rowCount={8} />
      </Skeleton>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('trophy.ranking.title')} subtitle={ranking.rankingName} />
      <View style={styles.controls}>
        <ScopeControl value={scope} onChange={ranking.setScope} />
        {entries && error && (
          <Notice
            message={getErrorMessage(error)}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
      </View>
      <FlatList
        key={scope}
        tabIndex={0}
        data={entries}
        keyExtractor={({ rank }) => String(rank)}
        renderItem={({ item, index }) => (
          <CardItem index={index} itemCount={entryCount}>
            <RankingRow entry={item} lastRank={entryCount} />
          </CardItem>
        )}
        initialNumToRender={15}
        onEndReached={ranking.loadMore}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          ranking.isLoadingMore ? (
            <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
          ) : null
        }
        refreshControl={<PullToRefresh onRefresh={ranking.refresh} />}
        contentContainerStyle={contentStyle}
      />
      {viewerEntry && (
        <BottomBar>
          <View style={styles.viewer}>
            <RankingRow entry={viewerEntry} lastRank={Math.max(entryCount, viewerEntry.rank)} />
          </View>
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  spinner: { padding: spacing.lg },
  viewer: { flex: 1, paddingHorizontal: spacing.lg },
});
