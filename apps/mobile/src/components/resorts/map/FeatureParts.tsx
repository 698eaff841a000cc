import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isLift, type TrailFeature } from '../../../hooks/resorts/useResortMap';
import { Badge, DifficultyDot } from '../../ui';
import { getFeatureStatus } from './featureStatus';
import { LiftSymbol } from './LiftSymbol';

const STATUS_TONES = { open: 'success', closed: 'error', unknown: 'neutral' } as const;

/** `kind` is a lift's type or a slope's difficulty. */
export function describeFeature(
  feature: TrailFeature,
  t: TFunction,
): { name: string; kind: string } {
  if (isLift(feature)) {
    const kind = t(`common.liftType.${feature.type}`);
    return { name: feature.name ?? kind, kind };
  }
  return {
    name: feature.name ?? t('common.unnamedSlope'),
    kind: t(`common.difficulty.${feature.difficulty ?? 'unrated'}`),
  };
}

export function FeatureSymbol({ feature }: { feature: TrailFeature }): ReactElement {
  return isLift(feature) ? (
    <LiftSymbol type={feature.type} status={getFeatureStatus(feature)} />
  ) : (
    <DifficultyDot difficulty={feature.difficulty} size={14} />
  );
}

export function FeatureStatusBadge({ feature }: { feature: TrailFeature }): ReactElement {
  const { t } = useTranslation();
  const status = getFeatureStatus(feature);
  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={t(`resorts.map.${isLift(feature) ? 'liftStatus' : 'slopeStatus'}.${status}`)}
    />
  );
}
