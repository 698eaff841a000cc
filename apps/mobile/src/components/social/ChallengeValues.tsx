import type { Challenge } from '@traccia/domain/social';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChallengeFormatters } from '../../hooks/social/useChallengeFormatters';
import { useUser } from '../../hooks/useUser';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { Quantity } from '../../i18n/quantityFormatters';
import { spacing } from '../../theme';
import { Avatar, Figure, Row, Text } from '../ui';

interface SideProps {
  username: string;
  label: string;
  quantity: Quantity | null;
  isWinner: boolean;
  isMirrored?: boolean;
}

function Side({
  username,
  label,
  quantity,
  isWinner,
  isMirrored = false,
}: SideProps): ReactElement {
  const { t } = useTranslation();
  const isWindowNarrow = useWindowSize().isNarrow;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${quantity?.text ?? t('social.challenges.noValue')}`}
      style={[styles.side, isWindowNarrow && styles.narrowSide, isMirrored && styles.mirroredSide]}
    >
      <Avatar username={username} size={isWindowNarrow ? 30 : 40} />
      <View style={[styles.texts, isMirrored && styles.mirroredTexts]}>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {quantity ? (
          <Figure
            {...quantity}
            size={isWindowNarrow ? 24 : 30}
            color={isWinner ? 'success' : undefined}
          />
        ) : (
          <Figure value="–" size={isWindowNarrow ? 24 : 30} color="onSurfaceVariant" />
        )}
      </View>
    </View>
  );
}

interface ChallengeValuesProps extends Pick<
  Challenge,
  'role' | 'metric' | 'state' | 'targetValue' | 'responseValue'
> {
  opponentUsername: string;
}

/** The user's value on the left and the opponent's on the right. */
export function ChallengeValues(props: ChallengeValuesProps): ReactElement {
  const { t } = useTranslation();
  const { formatValue } = useChallengeFormatters();
  const { role, metric, state, targetValue, responseValue, opponentUsername } = props;
  const target = formatValue(metric, targetValue, responseValue);
  const response = responseValue === null ? null : formatValue(metric, responseValue, targetValue);
  return (
    <Row>
      <Side
        username={useUser()?.username ?? ''}
        label={t('social.challenges.you')}
        quantity={role === 'sender' ? target : response}
        isWinner={state === 'won'}
      />
      <Side
        isMirrored
        username={opponentUsername}
        label={opponentUsername}
        quantity={role === 'sender' ? response : target}
        isWinner={state === 'lost'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  narrowSide: { gap: spacing.sm },
  mirroredSide: { flexDirection: 'row-reverse' },
  texts: { flex: 1 },
  mirroredTexts: { alignItems: 'flex-end' },
  label: { maxWidth: '100%', fontSize: 12 },
});
