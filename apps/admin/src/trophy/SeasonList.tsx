import { getSeasonStatus, type TrophySeason } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { useServerTime } from '../api/useServerTime';
import { Badge } from '../components/Badge';
import { ListPage } from '../components/ListPage';
import { TitleCell } from '../components/TitleCell';
import { formatDateTime } from '../format';

const Column = DataTable.Col<TrophySeason>;

const STATUS_BADGES = {
  upcoming: <Badge tone="primary" label="Upcoming" />,
  open: <Badge tone="success" label="Running" />,
  finished: <Badge tone="neutral" label="Finished" />,
};

export function SeasonList(): ReactElement {
  const t = useServerTime();

  return (
    <ListPage
      title="Seasons"
      description="Skiers who have joined the Trophy earn pins between a season's dates."
      emptyMessage="There is no season yet, so nobody earns pins."
      createLabel="Add season"
      sort={{ field: 'startsAt', order: 'DESC' }}
    >
      <DataTable bulkActionButtons={false} rowClick="edit">
        <Column source="name" render={({ name }) => <TitleCell title={name} />} />
        <Column
          source="startsAt"
          label="Starts"
          render={({ startsAt }) => formatDateTime(startsAt)}
        />
        <Column source="endsAt" label="Ends" render={({ endsAt }) => formatDateTime(endsAt)} />
        <Column label="Status" render={(season) => STATUS_BADGES[getSeasonStatus(season, t)]} />
      </DataTable>
    </ListPage>
  );
}
