import type { RankingEntry } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { getCountryName } from '../../i18n/countries';
import { radii, spacing, type ColorToken } from '../../theme';
import { Avatar, Figure, Text } from '../ui';

const PODIUM_COLORS: ColorToken[] = ['goldText', 'onSurface', 'warning'];
const DIGIT_WIDTH = 10;
/** From this rank on, the number takes the avatar's room, so that the name stays legible. */
export const MIN_WIDE_RANK = 1000;

interface RankingRowProps {
  entry: RankingEntry;
  /** The largest rank in the list, which sets the width of the rank column. */
  lastRank: number;
}

export function RankingRow({ entry, lastRank }: RankingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, language } = useFormatters();
  const styles = useStyles();
  const { rank, username, countryCode, pins, isViewer } = entry;
  const name = isViewer ? t('trophy.ranking.you') : username;
  const rankColor = isViewer ? 'primary' : (PODIUM_COLORS[rank - 1] ?? 'onSurfaceVariant');
  const label = t('trophy.ranking.row', {
    rank,
    name,
    country: getCountryName(countryCode, language),
    pins: t('trophy.pinCount', { count: pins }),
  });

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.row, isViewer && styles.viewerRow]}
    >
      <View style={{ minWidth: Math.max(2, formatNumber(lastRank).length) * DIGIT_WIDTH }}>
        <Figure value={formatNumber(rank)} size={20} color={rankColor} />
      </View>
      {lastRank < MIN_WIDE_RANK && (
        <View style={[styles.avatar, isViewer && styles.viewerAvatar]}>
          <Avatar username={username} size={32} />
        </View>
      )}
      <View style={styles.identity}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="secondary">{countryCode}</Text>
      </View>
      <Figure value={formatNumber(pins)} size={22} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  viewerRow: { backgroundColor: colors.primaryContainer },
  avatar: { margin: -1.5, borderWidth: 1.5, borderColor: colors.surface, borderRadius: radii.pill },
  viewerAvatar: { borderColor: colors.primary },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
