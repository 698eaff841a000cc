import { useNavigation } from '@react-navigation/native';
import { sumBy } from '@traccia/domain/collections';
import { sumPins, type PinCounts, type PinDay } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../i18n/dateFormatters';
import { spacing } from '../../theme';
import { Card, Figure, Icon, Row, Stat, StatRow, Text, Touchable } from '../ui';
import { PinBreakdown } from './PinBreakdown';

export function PinTotals({ days }: { days: readonly PinDay[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const sumCounts = (key: keyof PinCounts): number => sumBy(days, (day) => day[key]);
  const pins = sumBy(days, sumPins);
  return (
    <Card tone="gold" style={styles.totals}>
      <Figure value={formatNumber(pins)} unit={t('trophy.pinUnit', { count: pins })} size={48} />
      <StatRow>
        <Stat label={t('trophy.history.days')} value={`+${formatNumber(sumCounts('dayPins'))}`} />
        <Stat
          label={t('trophy.history.vertical')}
          value={`+${formatNumber(sumCounts('verticalPins'))}`}
        />
        <Stat
          label={t('trophy.history.challenges')}
          value={`+${formatNumber(sumCounts('challengePins'))}`}
        />
      </StatRow>
    </Card>
  );
}

export function PinDayRow({ day }: { day: PinDay }): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { localDate, resortName } = day;
  return (
    <Touchable onPress={() => navigation.navigate('DayDetail', { localDate })} style={styles.row}>
      <Row>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{capitalizeText(formatDate(localDate, 'full'))}</Text>
          {resortName ? <Text variant="secondary">{resortName}</Text> : null}
        </View>
        <Figure value={`+${sumPins(day)}`} color="goldText" />
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Row>
      <PinBreakdown day={day} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.sm, marginBottom: spacing.md },
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
