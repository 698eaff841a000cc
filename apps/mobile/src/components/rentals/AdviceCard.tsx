import type { RentalSnowfall } from '@traccia/domain/rentals';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdviceReasons } from '../../hooks/rentals/useAdviceReasons';
import type { PartyMember } from '../../hooks/rentals/useRentalPlan';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { Card, Figure, Icon, Row, Stat, StatRow, Text } from '../ui';
import { BoardIllustration } from './BoardIllustration';
import { formatRange } from './rentalText';

const STAT_SIZE = 22;

interface AdviceCardProps {
  member: PartyMember;
  snowfall: RentalSnowfall;
  /** Shown at the bottom of the card. */
  children?: ReactNode;
}

export function AdviceCard({ member, snowfall, children }: AdviceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { boardReason } = useAdviceReasons(member, snowfall);
  const { discipline } = member.profile;
  const { board, boots, poleLengthCm, rentalItems } = member.advice;

  return (
    <Card tone="primary" style={styles.card} testID="advice-card">
      <Row align="flex-start">
        <View style={styles.summary}>
          <Text variant="label" color="primary">
            {t(
              rentalItems.includes('board') ? 'rentals.advice.askFor' : 'rentals.advice.ownedBoard',
            )}
          </Text>
          <Text variant="subtitle" role="heading">
            {t(`rentals.board.${discipline}.${board.type}`)}
          </Text>
          <Figure value={formatRange(board.length.rangeCm)} unit="cm" size={50} />
        </View>
        <BoardIllustration discipline={discipline} type={board.type} />
      </Row>
      <StatRow>
        {board.waistMm && (
          <Stat
            label={t('rentals.advice.waist')}
            value={formatRange(board.waistMm)}
            unit="mm"
            size={STAT_SIZE}
          />
        )}
        {discipline === 'snowboard' && boots.mondopoint !== null && (
          <Stat
            label={t('rentals.advice.width')}
            value={t(board.isWide ? 'rentals.advice.wide' : 'rentals.advice.regular')}
            size={STAT_SIZE}
          />
        )}
        {boots.mondopoint === null ? (
          <Stat label={t('rentals.advice.flex')} value={formatRange(boots.flex)} size={STAT_SIZE} />
        ) : (
          <Stat
            label={t('rentals.item.boots')}
            value={formatNumber(boots.mondopoint, 1)}
            unit={boots.isEstimate ? t('rentals.advice.bootsEstimate') : undefined}
            size={STAT_SIZE}
          />
        )}
        {poleLengthCm !== null && (
          <Stat
            label={t('rentals.item.poles')}
            value={String(poleLengthCm)}
            unit="cm"
            size={STAT_SIZE}
          />
        )}
      </StatRow>
      <Row>
        <Icon name={board.isWidenedForSnow ? 'snow' : 'bulb-outline'} size={16} color="primary" />
        <Text variant="secondary" color="onSurface" style={styles.reason}>
          {boardReason}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { flex: 1, gap: 2 },
  reason: { flex: 1 },
});
