import { useNavigation } from '@react-navigation/native';
import { rankingScopeSchema, type Standing, type TrophySeason } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRankingName } from '../../hooks/trophy/useRankingName';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Figure, Icon, Stat, StatRow, Text, Touchable } from '../ui';
import { SeasonCard } from './SeasonCard';

interface StandingCardProps {
  season: TrophySeason;
  standing: Standing;
  isFinished: boolean;
}

export function StandingCard({ season, standing, isFinished }: StandingCardProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const getRankingName = useRankingName(standing);
  const { pins, ranks } = standing;

  return (
    <SeasonCard
      season={season}
      headline={
        <Figure
          value={formatNumber(pins)}
          unit={t('trophy.pinUnit', { count: pins })}
          size={60}
          testID="pin-total"
        />
      }
    >
      {pins === 0 ? (
        <Text variant="secondary">
          {t(isFinished ? 'trophy.noPinsEarned' : 'trophy.noPinsYet')}
        </Text>
      ) : (
        <>
          <StatRow>
            {rankingScopeSchema.options.map((scope) => {
              const rank = ranks[scope];
              return (
                rank && (
                  <Stat
                    key={scope}
                    label={getRankingName(scope)}
                    value={`#${formatNumber(rank)}`}
                  />
                )
              );
            })}
          </StatRow>
          <Touchable
            onPress={() => navigation.navigate('PinHistory', { seasonId: season.id })}
            style={[styles.link, { borderTopColor: tones.gold.border }]}
          >
            <Text variant="secondaryStrong" style={styles.linkLabel}>
              {t('trophy.history.open')}
            </Text>
            <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
          </Touchable>
        </>
      )}
    </SeasonCard>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: -spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  linkLabel: { flex: 1 },
});
