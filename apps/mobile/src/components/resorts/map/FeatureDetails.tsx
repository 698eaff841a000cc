import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSavedRuns } from '../../../hooks/journal/useSavedRuns';
import { isLift, type TrailFeature } from '../../../hooks/resorts/useResortMap';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { Row, Stat, StatRow, Text } from '../../ui';
import { describeFeature, FeatureStatusBadge, FeatureSymbol } from './FeatureParts';

export function FeatureDetails({ feature }: { feature: TrailFeature }): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatHeight, formatTimer } = useFormatters();
  const { id, lengthM, topAltM, bottomAltM } = feature;
  const { name, kind } = describeFeature(feature, t);
  const durationsS = (useSavedRuns().data ?? [])
    .flatMap((run) => run.slopeTimes)
    .filter(({ slopeId }) => slopeId === id)
    .map(({ durationS }) => durationS);

  return (
    <View aria-live="polite" style={styles.details}>
      <Row>
        <FeatureSymbol feature={feature} />
        <Text variant="subtitle" role="heading" numberOfLines={2} style={styles.name}>
          {name}
          {name !== kind && <Text variant="secondary">{`  ${kind}`}</Text>}
        </Text>
        <FeatureStatusBadge feature={feature} />
      </Row>
      <StatRow>
        <Stat label={t('resorts.map.length')} {...formatLength(lengthM)} />
        {topAltM !== null && bottomAltM !== null && (
          <Stat
            label={t(isLift(feature) ? 'resorts.map.rise' : 'resorts.map.drop')}
            {...formatHeight(Math.abs(topAltM - bottomAltM))}
          />
        )}
        {durationsS.length > 0 && (
          <Stat label={t('resorts.map.yourBest')} value={formatTimer(Math.min(...durationsS))} />
        )}
      </StatRow>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  name: { flex: 1 },
});
