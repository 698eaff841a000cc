import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationCard } from '../components/trophy/InvitationCard';
import { NextSeasonNotice } from '../components/trophy/NextSeasonNotice';
import { PinRules } from '../components/trophy/PinRules';
import { PrizeList } from '../components/trophy/PrizeList';
import { RankingPreview } from '../components/trophy/RankingPreview';
import { StandingCard } from '../components/trophy/StandingCard';
import { TrophySkeleton } from '../components/trophy/TrophySkeleton';
import {
  EmptyState,
  ErrorState,
  OfflineNotice,
  PullToRefresh,
  Screen,
  ScrollContent,
  TabHeader,
} from '../components/ui';
import { useTrophyScreen, type TrophyScreenState } from '../hooks/trophy/useTrophyScreen';

function TrophyContent({ state }: { state: TrophyScreenState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, calendar, season, status, nextSeason, standing, outdatedSinceT, refresh } = state;
  const isFinished = status === 'finished';
  const isRacing = user?.trophyJoined && season !== null && status !== 'upcoming';

  if (!calendar.copy || (isRacing && !standing)) {
    const error = calendar.copy ? state.standingError : calendar.error;
    return error ? <ErrorState error={error} onRetry={refresh} /> : <TrophySkeleton />;
  }
  if (!season) {
    return (
      <EmptyState
        icon="trophy"
        tone="gold"
        title={t('trophy.season.noneTitle')}
        message={t('trophy.season.noneMessage')}
        action={{
          label: t('trophy.season.noneAction'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Track' }),
        }}
      />
    );
  }

  return (
    <>
      {outdatedSinceT !== null && <OfflineNotice updatedT={outdatedSinceT} onRetry={refresh} />}
      {isFinished && <NextSeasonNotice season={nextSeason} />}
      {isRacing && standing ? (
        <StandingCard season={season} standing={standing} isFinished={isFinished} />
      ) : (
        <InvitationCard season={season} />
      )}
      {standing && status !== 'upcoming' && (
        <RankingPreview
          seasonId={season.id}
          initialScope={standing.resortName ? 'resort' : 'world'}
          isFinished={isFinished}
        />
      )}
      <PrizeList prizes={season.prizes} standing={standing} />
      <PinRules />
    </>
  );
}

export function TrophyScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useTrophyScreen();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Trophy')} />
      <ScrollContent refreshControl={<PullToRefresh onRefresh={state.refresh} />}>
        <TrophyContent state={state} />
      </ScrollContent>
    </Screen>
  );
}
