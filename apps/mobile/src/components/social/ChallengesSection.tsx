import { useNavigation } from '@react-navigation/native';
import type { Challenge } from '@traccia/domain/social';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import type { ResourceState } from '../../hooks/useResourceState';
import { useServices } from '../../hooks/useServices';
import type { QueuedChallenge } from '../../store/socialStore';
import { spacing } from '../../theme';
import {
  Button,
  EmptyState,
  ErrorState,
  Notice,
  OfflineNotice,
  PullToRefresh,
  SectionLabel,
  Skeleton,
  SkeletonBlock,
} from '../ui';
import { ChallengeCard } from './ChallengeCard';
import { QueuedChallengeCard } from './QueuedChallengeCard';

const CARD_HEIGHT = 148;

interface ChallengeGroup {
  key: 'queued' | 'open' | 'ended';
  data: (Challenge | QueuedChallenge)[];
}

interface ChallengesSectionProps {
  challengeList: ResourceState<Challenge[]>;
  queuedChallenges: QueuedChallenge[];
  isNotificationAccessDenied: boolean;
}

export function ChallengesSection({
  challengeList,
  queuedChallenges,
  isNotificationAccessDenied,
}: ChallengesSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const { social, platform } = useServices();
  const { copy, error, isOutdated, refresh } = challengeList;

  const challenges = copy?.value ?? [];
  const groups: ChallengeGroup[] = [
    { key: 'queued', data: queuedChallenges },
    { key: 'open', data: challenges.filter(({ state }) => state === 'open') },
    { key: 'ended', data: challenges.filter(({ state }) => state !== 'open') },
  ];
  const sections = groups.filter(({ data }) => data.length > 0);
  const createAction = {
    label: t('social.challenges.create'),
    onPress: () => navigation.navigate('NewChallenge'),
  };

  function renderFooter(): ReactElement {
    if (!copy && error) return <ErrorState error={error} onRetry={refresh} />;
    if (!copy) {
      return (
        <Skeleton>
          <SkeletonBlock height={CARD_HEIGHT} />
          <SkeletonBlock height={CARD_HEIGHT} />
          <SkeletonBlock height={CARD_HEIGHT} />
        </Skeleton>
      );
    }
    if (sections.length > 0) return <Button variant="secondary" icon="flash" {...createAction} />;
    return (
      <EmptyState
        icon="flash"
        title={t('social.challenges.emptyTitle')}
        message={t('social.challenges.emptyMessage')}
        action={createAction}
      />
    );
  }

  return (
    <SectionList<Challenge | QueuedChallenge, ChallengeGroup>
      sections={sections}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentStyle}
      refreshControl={
        <PullToRefresh onRefresh={() => Promise.all([refresh(), social.synchronize()])} />
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.item}>
          <SectionLabel title={t(`social.challenges.groups.${section.key}`)} />
        </View>
      )}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {'request' in item ? (
            <QueuedChallengeCard challenge={item} />
          ) : (
            <ChallengeCard challenge={item} />
          )}
        </View>
      )}
      ListHeaderComponent={
        <>
          {copy && isOutdated && (
            <View style={styles.item}>
              <OfflineNotice updatedT={copy.receivedT} onRetry={refresh} />
            </View>
          )}
          {isNotificationAccessDenied && (
            <View style={styles.item}>
              <Notice
                icon="notifications-off-outline"
                tone="neutral"
                message={t('social.notificationsOff')}
                action={{
                  label: t('social.notificationsOffAction'),
                  onPress: () => void platform.links.openSystemSettings(),
                }}
              />
            </View>
          )}
        </>
      }
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
  footer: { flexGrow: 1 },
});
