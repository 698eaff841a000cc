import { dangerLevelSchema, type Bulletin } from '@traccia/domain/conditions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScopeText } from '../../../hooks/resorts/useScopeText';
import { capitalizeText } from '../../../i18n/dateFormatters';
import { radii, spacing } from '../../../theme';
import { Card, Row, Text } from '../../ui';
import { BulletinText } from './BulletinText';
import { DANGER_COLORS } from './dangerColors';
import { DangerLevelTile } from './DangerLevelTile';
import { DangerPyramid } from './DangerPyramid';

export function DangerCard({
  bulletin,
  timeZone,
}: {
  bulletin: Bulletin;
  timeZone: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatScope = useScopeText();
  const { dangerLevel } = bulletin;
  const ratings = [...bulletin.ratings].sort((a, b) => b.dangerLevel - a.dangerLevel);
  const isVarying = ratings.some(
    ({ lowerBound, upperBound, period }) =>
      lowerBound !== null || upperBound !== null || period !== 'allDay',
  );

  return (
    <Card>
      <Row gap="md">
        <DangerLevelTile level={dangerLevel} size={60} />
        <View style={styles.fill}>
          <Text variant="label">{t('resorts.safety.danger')}</Text>
          <Text variant="title" role="heading" style={styles.levelName}>
            {t(`resorts.safety.levels.level${dangerLevel}`)}
          </Text>
        </View>
      </Row>
      <Row gap="xs" aria-hidden>
        {[...dangerLevelSchema.values].map((level) => (
          <View
            key={level}
            style={[
              styles.scaleStep,
              { backgroundColor: DANGER_COLORS[level].fill },
              level !== dangerLevel && styles.otherStep,
            ]}
          />
        ))}
      </Row>
      {isVarying && (
        <Row gap="lg">
          <DangerPyramid ratings={ratings} />
          <View style={[styles.fill, styles.ratings]}>
            {ratings.map((rating, index) => (
              <View key={index} accessible>
                <Text variant="secondaryStrong">{`${rating.dangerLevel} · ${t(`resorts.safety.levels.level${rating.dangerLevel}`)}`}</Text>
                <Text variant="secondary">{capitalizeText(formatScope(rating))}</Text>
              </View>
            ))}
          </View>
        </Row>
      )}
      <BulletinText bulletin={bulletin} timeZone={timeZone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  levelName: { fontSize: 26, lineHeight: 32 },
  scaleStep: { flex: 1, height: 10, borderRadius: radii.pill },
  otherStep: { height: 6, opacity: 0.35 },
  ratings: { gap: spacing.xs },
});
