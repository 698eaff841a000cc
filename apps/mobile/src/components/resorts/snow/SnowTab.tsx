import { isReportStale, type SnowReport } from '@traccia/domain/conditions';
import type { Resort } from '@traccia/domain/resorts';
import { getLocalDate } from '@traccia/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePublicResource } from '../../../hooks/usePublicResource';
import { getSnowResource } from '../../../services/resorts/resources';
import { Badge, Card, Notice, OfflineNotice, Row, Stat, Text, TintedIcon } from '../../ui';
import { MissingContent, PendingContent, TabContent } from '../ResortContent';
import { SnowDepthCard } from './SnowDepthCard';
import { SnowfallChart } from './SnowfallChart';

const POWDER_DAY_MIN_CM = 20;

function Report({ report, resort }: { report: SnowReport; resort: Resort }): ReactElement {
  const { t } = useTranslation();
  const { formatSnow, formatRecentTime } = useFormatters();
  const nowT = useCurrentTime();
  const time = formatRecentTime(Date.parse(report.reportedAt), resort.timeZone);
  const isStale = isReportStale('snow', report.reportedAt, nowT);
  const isPowderDay = !isStale && report.fresh24hCm >= POWDER_DAY_MIN_CM;

  return (
    <>
      {isStale && <Notice icon="time-outline" message={t('resorts.snow.outdated', { time })} />}
      <SnowDepthCard report={report} resort={resort} />
      <Card>
        <Row gap="md" isWrapping>
          <TintedIcon name="snow" size={44} />
          <Stat label={t('resorts.snow.fresh')} {...formatSnow(report.fresh24hCm)} size={32} />
          {isPowderDay && (
            <Badge tone="primary" icon="sparkles" label={t('resorts.snow.powderDay')} />
          )}
        </Row>
      </Card>
      <SnowfallChart forecast={report.forecast} today={getLocalDate(nowT, resort.timeZone)} />
      {!isStale && (
        <Text variant="secondary" align="center">
          {t('resorts.snow.reported', { time })}
        </Text>
      )}
    </>
  );
}

export function SnowTab({ resort }: { resort: Resort }): ReactElement {
  const resource = usePublicResource(getSnowResource(resort.id));
  const { copy, isOutdated, refresh } = resource;
  return (
    <TabContent onRefresh={refresh}>
      {!copy && <PendingContent resource={resource} blockHeights={[230, 80, 200]} />}
      {copy && isOutdated && (
        <OfflineNotice updatedT={copy.receivedT} timeZone={resort.timeZone} onRetry={refresh} />
      )}
      {copy?.value === null && <MissingContent tab="snow" icon="snow" onRefresh={refresh} />}
      {copy?.value && <Report report={copy.value} resort={resort} />}
    </TabContent>
  );
}
