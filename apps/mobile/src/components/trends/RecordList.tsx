import type { PersonalRecord, RecordMetric } from '@traccia/domain/journal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetricFormatter } from '../../hooks/journal/useMetricFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { CardGroup, Figure, Icon, type IconName, ListRow, Row, SectionHeading } from '../ui';

const RECORD_ICONS: Record<RecordMetric, IconName> = {
  verticalM: 'trending-down',
  maxSpeedKmh: 'speedometer-outline',
  distanceM: 'material:map-marker-distance',
  runCount: 'material:ski',
};

interface RecordListProps {
  records: readonly PersonalRecord[];
  onShare(record: PersonalRecord): void;
}

export function RecordList({ records, onShare }: RecordListProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatMetric = useMetricFormatter();
  if (records.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('journal.trends.records')} />
      <CardGroup>
        {records.map((record) => {
          const { metric, localDate, resortName } = record;
          const { value, unit } = formatMetric(metric, record.value);
          const date = `${formatDate(localDate, 'short')} ${formatDate(localDate, 'year')}`;
          return (
            <ListRow
              key={metric}
              icon={RECORD_ICONS[metric]}
              tone="gold"
              title={t(`journal.records.${metric}`)}
              subtitle={resortName ? `${resortName}\n${date}` : date}
              trailing={
                <Row>
                  <Figure value={value} unit={metric === 'runCount' ? undefined : unit} size={21} />
                  <Icon name="share-outline" size={18} color="onSurfaceVariant" />
                </Row>
              }
              onPress={() => onShare(record)}
            />
          );
        })}
      </CardGroup>
    </>
  );
}
