import { useNavigation } from '@react-navigation/native';
import type { User } from '@traccia/domain/accounts';
import type { Challenge } from '@traccia/domain/social';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChallengeFormatters } from '../../hooks/social/useChallengeFormatters';
import { useChallenge } from '../../hooks/social/useChallenges';
import { useFriendList } from '../../hooks/social/useFriendList';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorCode } from '../../services/api/ApiError';
import {
  BottomBar,
  Button,
  Card,
  CardGroup,
  EmptyState,
  ErrorState,
  ListRow,
  OfflineNotice,
  PullToRefresh,
  Row,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../ui';
import { ChallengeBadge } from './ChallengeBadge';
import { ChallengeHero } from './ChallengeHero';
import { ChallengeValues } from './ChallengeValues';
import { SafetyNotice } from './SafetyNotice';

function ChallengeFacts({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { resortName, createdAt, expiresAt, endedAt } = challenge;

  const facts = [
    { label: t('social.challenges.resort'), value: resortName },
    { label: t('social.challenges.sentAt'), value: formatDateTime(Date.parse(createdAt)) },
    {
      label: t(endedAt ? 'social.challenges.endedAt' : 'social.challenges.endsAt'),
      value: formatDateTime(Date.parse(endedAt ?? expiresAt)),
    },
  ].filter(({ value }) => value !== null);
  return (
    <CardGroup>
      {facts.map(({ label, value }) => (
        <ListRow
          key={label}
          title={label}
          trailing={
            <Text color="onSurfaceVariant" align="right" style={styles.fact}>
              {value}
            </Text>
          }
        />
      ))}
      {!endedAt && (
        <ListRow
          title={t('social.challenges.rulesTitle')}
          subtitle={t('social.challenges.rules')}
        />
      )}
    </CardGroup>
  );
}

function ChallengeAction({
  user,
  challenge,
}: {
  user: User;
  challenge: Challenge;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const friends = useFriendList(user).copy?.value.friends;
  const { state, role, opponent } = challenge;

  if (state === 'open' && role === 'recipient') {
    return (
      <BottomBar>
        <Button
          label={t('social.challenges.startTracking')}
          icon="navigate"
          style={styles.fill}
          onPress={() => navigation.navigate('Tabs', { screen: 'Track' }, { pop: true })}
        />
      </BottomBar>
    );
  }
  if (state === 'open' || !friends?.some(({ id }) => id === opponent.id)) return null;
  return (
    <BottomBar>
      <Button
        label={t('social.challenges.rematch')}
        icon="flash"
        style={styles.fill}
        onPress={() => navigation.navigate('NewChallenge', { friendId: opponent.id })}
      />
    </BottomBar>
  );
}

export function ChallengeDetail({
  user,
  challengeId,
}: {
  user: User;
  challengeId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSubject } = useChallengeFormatters();
  const { copy, error, isOutdated, refresh } = useChallenge(user.id, challengeId);

  if (getErrorCode(error) === 'challenge_not_found') {
    return (
      <ScrollContent>
        <EmptyState
          icon="flash-off"
          title={t('social.challenges.missingTitle')}
          message={t('social.challenges.missingMessage')}
          action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      </ScrollContent>
    );
  }
  if (!copy) {
    return (
      <ScrollContent>
        {error ? (
          <ErrorState error={error} onRetry={refresh} />
        ) : (
          <Skeleton>
            <SkeletonBlock height={170} />
            <SkeletonBlock height={120} />
            <SkeletonBlock height={170} />
          </Skeleton>
        )}
      </ScrollContent>
    );
  }

  const challenge = copy.value;
  return (
    <>
      <ScrollContent refreshControl={<PullToRefresh onRefresh={refresh} />}>
        {isOutdated && <OfflineNotice updatedT={copy.receivedT} onRetry={refresh} />}
        <ChallengeHero challenge={challenge} />
        <Card>
          <Row align="flex-start">
            <Text variant="bodyStrong" style={styles.fill}>
              {formatSubject(challenge)}
            </Text>
            <ChallengeBadge challenge={challenge} />
          </Row>
          <ChallengeValues {...challenge} opponentUsername={challenge.opponent.username} />
        </Card>
        {challenge.state === 'open' && <SafetyNotice />}
        <ChallengeFacts challenge={challenge} />
      </ScrollContent>
      <ChallengeAction user={user} challenge={challenge} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, fact: { maxWidth: '65%' } });
