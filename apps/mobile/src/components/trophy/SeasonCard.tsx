import { DAY_MS } from '@traccia/domain/time';
import { getSeasonStatus, type TrophySeason } from '@traccia/domain/trophy';
import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { Card, Icon, Row, Text } from '../ui';

interface SeasonCardProps {
  season: TrophySeason;
  /** Shown beside the cup. */
  headline: ReactNode;
  children: ReactNode;
}

function useSeasonProgress(season: TrophySeason): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const nowT = useCurrentTime();
  switch (getSeasonStatus(season, nowT)) {
    case 'upcoming':
      return t('trophy.season.starts', {
        date: formatDate(Date.parse(season.startsAt), 'dayMonth'),
      });
    case 'open':
      return t('trophy.season.daysLeft', {
        count: Math.ceil((Date.parse(season.endsAt) - nowT) / DAY_MS),
      });
    case 'finished':
      return t('trophy.season.finished');
  }
}

/** The gold card at the top of the Trophy tab. */
export function SeasonCard({ season, headline, children }: SeasonCardProps): ReactElement {
  const { colors, tones, isDark } = useTheme();
  const gradientId = useId();
  const progress = useSeasonProgress(season);
  return (
    <Card style={[styles.card, { borderColor: tones.gold.border }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gold} stopOpacity={isDark ? 0.16 : 0.18} />
              <Stop offset="0.8" stopColor={colors.gold} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.top}>
        <Text variant="label" style={{ color: tones.gold.foreground }}>
          {`${season.name} · ${progress}`}
        </Text>
        <Row gap="md">
          <View style={styles.headline}>{headline}</View>
          <Icon name="trophy" size={56} color="gold" />
        </Row>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', gap: spacing.sm },
  top: { gap: spacing.xs },
  headline: { flex: 1 },
});
