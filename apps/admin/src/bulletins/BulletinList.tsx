import type { OperatorBulletin } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { Badge } from '../components/Badge';
import { ListPage } from '../components/ListPage';
import { RESORT_FILTER } from '../components/parents';
import { TitleCell } from '../components/TitleCell';
import { formatDateTime } from '../format';
import { DangerBadge } from './DangerBadge';
import { useRegions } from './useRegions';

const Column = DataTable.Col<OperatorBulletin>;

const STATUS_BADGES = {
  upcoming: <Badge tone="primary" label="Upcoming" />,
  valid: <Badge tone="success" label="Valid" />,
  expired: <Badge tone="neutral" label="Expired" />,
};

export function BulletinList(): ReactElement {
  const regions = useRegions();

  function formatResorts({ regionIds }: OperatorBulletin): string {
    const names = new Set(regionIds.flatMap((id) => regions.get(id) ?? []));
    return [...names].join(', ') || '–';
  }

  return (
    <ListPage
      title="Bulletins"
      description="A resort shows the most dangerous avalanche bulletin that is valid in its regions."
      emptyMessage="There is no bulletin yet. Set the resort's avalanche regions, then write one or let a feed send it."
      createLabel="Write bulletin"
      sort={{ field: 'validUntil', order: 'DESC' }}
      filters={[RESORT_FILTER]}
    >
      <DataTable bulkActionButtons={false} rowClick="edit">
        <Column
          source="dangerLevel"
          label="Danger"
          render={({ dangerLevel }) => <DangerBadge level={dangerLevel} />}
        />
        <Column
          label="Headline"
          render={({ headline, sourceName }) => <TitleCell title={headline} detail={sourceName} />}
        />
        <Column label="Resorts" render={formatResorts} />
        <Column
          source="validUntil"
          label="Valid until"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ validUntil }) => formatDateTime(validUntil)}
        />
        <Column source="status" render={({ status }) => STATUS_BADGES[status]} />
      </DataTable>
    </ListPage>
  );
}
