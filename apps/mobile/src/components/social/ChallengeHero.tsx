import type { Challenge, ChallengeState } from '@traccia/domain/social';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useChallengeHint } from '../../hooks/social/useChallengeHint';
import { useTheme } from '../../hooks/useTheme';
import { getIconTint, spacing, type Tone } from '../../theme';
import { Card, Figure, Icon, Text, type IconName } from '../ui';

const STATE_APPEARANCES: Record<ChallengeState, { icon: IconName; tone: Tone }> = {
  open: { icon: 'flash', tone: 'primary' },
  won: { icon: 'trophy', tone: 'gold' },
  lost: { icon: 'flag', tone: 'neutral' },
  expired: { icon: 'hourglass', tone: 'neutral' },
};

export function ChallengeHero({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const hint = useChallengeHint(challenge);
  const { state, role, opponent, pins } = challenge;
  const { icon, tone } = STATE_APPEARANCES[state];
  const openHeadlineKey = role === 'sender' ? 'sent' : 'received';
  const headlineKey = state === 'open' ? openHeadlineKey : state;
  return (
    <Card tone={tone} style={styles.card}>
      <Animated.View key={state} entering={state === 'won' ? ZoomIn.duration(350) : undefined}>
        <Icon name={icon} size={52} tint={getIconTint(theme, tone)} />
      </Animated.View>
      <Text variant="subtitle" role="heading" align="center">
        {t(`social.challenges.headlines.${headlineKey}`, { username: opponent.username })}
      </Text>
      {state === 'open' && <Text align="center">{hint}</Text>}
      {pins > 0 && (
        <Figure
          value={`+${pins}`}
          unit={t('social.challenges.pinsAwarded')}
          size={48}
          color="goldText"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
