import type { JournalSeason } from '@traccia/domain/journal';
import { formatSkiSeason } from '@traccia/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useWindowSize } from '../../hooks/useWindowSize';
import { spacing } from '../../theme';
import { Badge, Card, Figure, Row, Stat, Text } from '../ui';

interface SeasonCardProps {
  season: JournalSeason;
  /** A fraction: 0.18 is 18% more than last season. */
  verticalChange: number | null;
  style?: StyleProp<ViewStyle>;
}

function ChangeBadge({ change }: { change: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const percent = Math.round(change * 100);
  const text = `${percent > 0 ? '+' : ''}${formatNumber(percent)}%`;
  return (
    <Badge
      tone={percent > 0 ? 'success' : 'neutral'}
      label={t('journal.changeOnLastSeason', { change: text })}
    />
  );
}

export function SeasonCard({ season, verticalChange, style }: SeasonCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight, formatNumber, formatSpeed } = useFormatters();
  const { isNarrow } = useWindowSize();
  const { totals } = season;
  return (
    <Card tone="primary" style={[styles.card, style]} testID="season-card">
      <Row justify="space-between" isWrapping>
        <Text variant="label" role="heading" color="primary">
          {t('journal.season', { name: formatSkiSeason(season.startYear) })}
        </Text>
        {verticalChange !== null && <ChangeBadge change={verticalChange} />}
      </Row>
      <Row gap="xs" align="baseline" isWrapping>
        <Figure {...formatHeight(totals.verticalM)} size={isNarrow ? 44 : 52} />
        <Text variant="secondary">{t('journal.verticalSuffix')}</Text>
      </Row>
      <Row align="flex-start" isWrapping>
        <Stat
          label={t('journal.metrics.dayCount')}
          value={formatNumber(totals.dayCount)}
          size={24}
        />
        <Stat
          label={t('journal.metrics.distanceM')}
          {...formatDistance(totals.distanceM)}
          size={24}
        />
        <Stat
          label={t('journal.metrics.runCount')}
          value={formatNumber(totals.runCount)}
          size={24}
        />
        <Stat label={t('journal.maxSpeedShort')} {...formatSpeed(totals.maxSpeedKmh)} size={24} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
