import { useNavigation } from '@react-navigation/native';
import type { Challenge } from '@traccia/domain/social';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChallengeFormatters } from '../../hooks/social/useChallengeFormatters';
import { useChallengeHint } from '../../hooks/social/useChallengeHint';
import { useFormatters } from '../../hooks/useFormatters';
import { Card, Row, Text } from '../ui';
import { ChallengeBadge } from './ChallengeBadge';
import { ChallengeValues } from './ChallengeValues';

export function ChallengeCard({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatSubject } = useChallengeFormatters();
  const hint = useChallengeHint(challenge);
  const { id, opponent, resortName, endedAt } = challenge;
  const footer = endedAt
    ? [
        resortName,
        t('social.challenges.endedOn', { date: formatDate(Date.parse(endedAt), 'dayMonth') }),
      ]
        .filter(Boolean)
        .join(' · ')
    : hint;
  return (
    <Card
      onPress={() => navigation.navigate('Challenge', { challengeId: id })}
      testID="challenge-card"
    >
      <Row align="flex-start">
        <Text variant="bodyStrong" style={{ flex: 1 }}>
          {formatSubject(challenge)}
        </Text>
        <ChallengeBadge challenge={challenge} />
      </Row>
      <ChallengeValues {...challenge} opponentUsername={opponent.username} />
      <Text variant="secondary">{footer}</Text>
    </Card>
  );
}
