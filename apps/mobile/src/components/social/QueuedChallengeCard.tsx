import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChallengeFormatters } from '../../hooks/social/useChallengeFormatters';
import { useSocialErrorMessages } from '../../hooks/social/useSocialErrorMessages';
import { useServices } from '../../hooks/useServices';
import type { QueuedChallenge } from '../../store/socialStore';
import { Badge, Button, Card, Row, Text } from '../ui';
import { ChallengeValues } from './ChallengeValues';

export function QueuedChallengeCard({ challenge }: { challenge: QueuedChallenge }): ReactElement {
  const { t } = useTranslation();
  const { challengeQueue } = useServices().social;
  const { formatSubject } = useChallengeFormatters();
  const { getCodeMessage } = useSocialErrorMessages();
  const { id, request, friendUsername, slopeName, value, rejectionCode } = challenge;
  const { metric } = request;
  return (
    <Card>
      <Row align="flex-start">
        <Text variant="bodyStrong" style={{ flex: 1 }}>
          {formatSubject({ metric, slopeName })}
        </Text>
        {rejectionCode ? (
          <Badge tone="error" icon="alert-circle" label={t('social.challenges.rejected')} />
        ) : (
          <Badge tone="primary" icon="cloud-upload-outline" label={t('social.challenges.queued')} />
        )}
      </Row>
      <ChallengeValues
        role="sender"
        state="open"
        metric={metric}
        targetValue={value}
        responseValue={null}
        opponentUsername={friendUsername}
      />
      <Text variant="secondary">
        {rejectionCode ? getCodeMessage(rejectionCode) : t('social.challenges.queuedHint')}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={t('social.challenges.discard')}
        onPress={() => challengeQueue.discard(id)}
      />
    </Card>
  );
}
