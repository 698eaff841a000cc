import { isReportStale } from '@traccia/domain/conditions';
import type { Resort } from '@traccia/domain/resorts';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { useMemo, type ReactElement } from 'react';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { usePublicResource } from '../../../hooks/usePublicResource';
import { getTrailMapResource } from '../../../services/resorts/resources';
import { MissingContent, PendingContent, TabContent } from '../ResortContent';
import { calculateMapBounds } from './calculateMapBounds';
import { ResortMap } from './ResortMap';

function clearStatuses(trailMap: TrailMap): TrailMap {
  return {
    ...trailMap,
    lifts: trailMap.lifts.map((lift) => ({ ...lift, open: null })),
    slopes: trailMap.slopes.map((slope) => ({ ...slope, open: null })),
  };
}

export function MapTab({ resort }: { resort: Resort }): ReactElement {
  const resource = usePublicResource(getTrailMapResource(resort.id));
  const nowT = useCurrentTime();
  const receivedMap = resource.copy?.value;
  const statusUpdatedAt = receivedMap?.statusUpdatedAt;
  const isStatusStale = !statusUpdatedAt || isReportStale('liftStatus', statusUpdatedAt, nowT);

  // Yesterday's "open" must not look like today's.
  const trailMap = useMemo(
    () => (receivedMap && isStatusStale ? clearStatuses(receivedMap) : receivedMap),
    [receivedMap, isStatusStale],
  );
  const bounds = useMemo(() => trailMap && calculateMapBounds(trailMap), [trailMap]);

  if (trailMap && bounds)
    return <ResortMap trailMap={trailMap} bounds={bounds} isOutdated={resource.isOutdated} />;
  return (
    <TabContent onRefresh={resource.refresh}>
      {trailMap ? (
        <MissingContent tab="map" icon="map" onRefresh={resource.refresh} />
      ) : (
        <PendingContent resource={resource} blockHeights={[440, 80]} />
      )}
    </TabContent>
  );
}
