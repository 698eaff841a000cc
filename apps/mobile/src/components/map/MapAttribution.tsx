import type { TrailMap } from '@traccia/domain/trailMaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui';

/** The credit that the trail data's licence requires. Show it near every map. */
export function MapAttribution({
  trailMaps,
}: {
  trailMaps: readonly TrailMap[];
}): ReactElement | null {
  const { t } = useTranslation();
  const sources = new Set(trailMaps.flatMap(({ attribution }) => attribution ?? []));
  if (sources.size === 0) return null;
  return (
    <Text variant="secondary" style={{ fontSize: 11, lineHeight: 15 }}>
      {t('common.trailData', { sources: [...sources].join(', ') })}
    </Text>
  );
}
