import { useNavigation } from '@react-navigation/native';
import type { RankingPage, RankingScope } from '@traccia/domain/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useRankingPages } from '../../hooks/trophy/trophyQueries';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { spacing } from '../../theme';
import { Button, Card, CardGroup, ListRow, Notice, Skeleton, SkeletonRows, Text } from '../ui';
import { MIN_WIDE_RANK, RankingRow } from './RankingRow';
import { ScopeControl } from './ScopeControl';

const ROW_COUNT = 5;

interface RankingCardProps {
  page: RankingPage;
  isFinished: boolean;
  onShowAll(): void;
}

function RankingCard({ page, isFinished, onShowAll }: RankingCardProps): ReactElement {
  const { t } = useTranslation();
  const viewer = page.viewerEntries.at(-1);
  const rival = page.viewerEntries.at(-2);
  const distantEntries = viewer && viewer.rank > ROW_COUNT ? page.viewerEntries : [];
  const topEntries = page.entries.slice(0, ROW_COUNT - distantEntries.length);
  const lastRank = viewer?.rank ?? ROW_COUNT;
  const lastTopRank = lastRank < MIN_WIDE_RANK ? lastRank : ROW_COUNT;

  return (
    <Card style={styles.card}>
      {topEntries.map((entry) => (
        <RankingRow key={entry.rank} entry={entry} lastRank={lastTopRank} />
      ))}
      {distantEntries.length > 0 && <Divider style={styles.divider} />}
      {distantEntries.map((entry) => (
        <RankingRow key={entry.rank} entry={entry} lastRank={lastRank} />
      ))}
      {viewer && rival && !isFinished && (
        <Text variant="secondary" align="center" style={styles.gap}>
          {t('trophy.ranking.toPass', {
            count: rival.pins - viewer.pins + 1,
            username: rival.username,
          })}
        </Text>
      )}
      {page.nextCursor && (
        <Button
          variant="text"
          size="small"
          label={t('trophy.ranking.showAll')}
          onPress={onShowAll}
        />
      )}
    </Card>
  );
}

interface RankingPreviewProps {
  seasonId: string;
  initialScope: RankingScope;
  isFinished: boolean;
}

/** The leaders of a ranking, then the user and whoever is just ahead. */
export function RankingPreview({
  seasonId,
  initialScope,
  isFinished,
}: RankingPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const [scope, setScope] = useState(initialScope);
  const { data, error, refetch } = useRankingPages(seasonId, scope, ROW_COUNT);
  const page = data?.pages[0];

  return (
    <>
      <ScopeControl value={scope} onChange={setScope} />
      {!page && !error && (
        <Skeleton>
          <SkeletonRows rowCount={4} />
        </Skeleton>
      )}
      {!page && error && (
        <Notice
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {page?.entries.length === 0 && (
        <CardGroup>
          <ListRow
            icon="podium"
            tone="neutral"
            title={t(`trophy.ranking.empty.${scope}.title`)}
            subtitle={t(`trophy.ranking.empty.${scope}.message`)}
          />
        </CardGroup>
      )}
      {page && page.entries.length > 0 && (
        <RankingCard
          page={page}
          isFinished={isFinished}
          onShowAll={() => navigation.navigate('Ranking', { seasonId, scope })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  divider: { marginVertical: spacing.xs },
  gap: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
