import { SUSPECT_SPEED_KMH } from '@traccia/domain/tracking';
import { sumPins } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useDayPins, type DaySession } from '../../hooks/trophy/useDayPins';
import { useFormatters } from '../../hooks/useFormatters';
import { Card, Figure, Row, Text, TintedIcon } from '../ui';
import { JoinButton } from './JoinButton';
import { PinBreakdown } from './PinBreakdown';

interface DayPinsProps {
  localDate: string;
  sessions: readonly DaySession[];
}

/** The pins that a day earns, or why it earns none. */
export function DayPins({ localDate, sessions }: DayPinsProps): ReactElement | null {
  const { t } = useTranslation();
  const speed = useFormatters().formatSpeed(SUSPECT_SPEED_KMH).text;
  const forecast = useDayPins(localDate, sessions);
  if (!forecast) return null;

  const pins = sumPins(forecast);
  const reason = forecast.noPinsReasons
    .map((key) => t(`trophy.day.reason.${key}`, { speed }))
    .join(' ');

  if (pins === 0) {
    return (
      <Card testID="day-pins">
        <Row gap="md">
          <TintedIcon name="trophy-outline" tone="neutral" />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t('trophy.day.none')}</Text>
            <Text variant="secondary">{reason}</Text>
          </View>
        </Row>
        {forecast.noPinsReasons.includes('not_joined') && (
          <JoinButton variant="secondary" size="small" />
        )}
      </Card>
    );
  }

  return (
    <Card testID="day-pins">
      <Row gap="md">
        <Animated.View entering={ZoomIn.duration(300)}>
          <TintedIcon name="trophy" tone="gold" />
        </Animated.View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t('trophy.day.title')}</Text>
          {forecast.isProvisional && <Text variant="secondary">{t('trophy.day.provisional')}</Text>}
        </View>
        <Figure value={`+${pins}`} size={32} color="goldText" />
      </Row>
      <PinBreakdown day={forecast} />
      {reason ? <Text variant="secondary">{t('trophy.day.partly', { reason })}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
