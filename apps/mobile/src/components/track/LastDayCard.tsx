import { useNavigation } from '@react-navigation/native';
import { groupSessionsIntoDays } from '@traccia/domain/journal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSavedSessions } from '../../hooks/journal/useSavedSessions';
import { useFormatters } from '../../hooks/useFormatters';
import { useUser } from '../../hooks/useUser';
import { spacing } from '../../theme';
import { Card, Icon, Row, Stat, StatRow, Text } from '../ui';

/** The latest saved day or, without one, what Start does. */
export function LastDayCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { formatDate, formatHeight, formatNumber, formatSpeed } = useFormatters();
  const [day] = groupSessionsIntoDays(useSavedSessions().data ?? []);
  if (!day) {
    const sentences = [t('track.ready.intro'), ...(user ? [] : [t('track.ready.signedOut')])];
    return <Text color="onSurfaceVariant">{sentences.join(' ')}</Text>;
  }

  const { localDate, resortName, stats } = day;
  const title = t('track.ready.lastDay', { date: formatDate(localDate, 'short') });
  return (
    <Card
      onPress={() => navigation.navigate('DayDetail', { localDate })}
      style={styles.card}
      testID="last-day"
    >
      <Row>
        <Text variant="secondaryStrong" numberOfLines={1} style={styles.title}>
          {resortName ? `${title} · ${resortName}` : title}
        </Text>
        <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
      </Row>
      <StatRow>
        <Stat label={t('session.stats.vertical')} {...formatHeight(stats.verticalM)} />
        <Stat label={t('session.stats.runs')} value={formatNumber(stats.runCount)} />
        <Stat label={t('session.stats.max')} {...formatSpeed(stats.maxSpeedKmh)} />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  title: { flex: 1 },
});
