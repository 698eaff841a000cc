import { isReportStale } from '@traccia/domain/conditions';
import type { Resort } from '@traccia/domain/resorts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePublicResource } from '../../../hooks/usePublicResource';
import { getCamerasResource } from '../../../services/resorts/resources';
import { ImageViewer, OfflineNotice, Row } from '../../ui';
import { MissingContent, PendingContent, TabContent } from '../ResortContent';
import { CameraTile } from './CameraTile';

export function CamerasTab({ resort }: { resort: Resort }): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime, formatHeight } = useFormatters();
  const nowT = useCurrentTime();
  const resource = usePublicResource(getCamerasResource(resort.id));
  const { copy, isOutdated, refresh } = resource;
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  const stills = (copy?.value ?? []).map(({ id, name, imageUrl, capturedAt, altitudeM }) => {
    const time =
      capturedAt === null
        ? t('resorts.cameras.noCapture')
        : formatRecentTime(Date.parse(capturedAt), resort.timeZone);
    return {
      id,
      title: name,
      uri: capturedAt === null ? null : imageUrl,
      subtitle: altitudeM === null ? time : `${time} · ${formatHeight(altitudeM).text}`,
      isStale: capturedAt !== null && isReportStale('camera', capturedAt, nowT),
    };
  });

  return (
    <TabContent onRefresh={refresh}>
      {!copy && <PendingContent resource={resource} blockHeights={[260, 170]} />}
      {copy && isOutdated && (
        <OfflineNotice updatedT={copy.receivedT} timeZone={resort.timeZone} onRetry={refresh} />
      )}
      {copy?.value.length === 0 && (
        <MissingContent tab="cameras" icon="videocam" onRefresh={refresh} />
      )}
      <Row gap="md" align="stretch" isWrapping>
        {stills.map((still, index) => (
          <CameraTile
            key={`${still.id} ${still.uri}`}
            still={still}
            isWide={index === 0}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </Row>
      {openIndex !== null && (
        <ImageViewer
          images={stills.map((still) =>
            still.isStale
              ? { ...still, subtitle: `${t('resorts.cameras.stale')} · ${still.subtitle}` }
              : still,
          )}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </TabContent>
  );
}
