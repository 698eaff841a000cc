import type { ResortInput } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { Badge } from '../components/Badge';
import { ListPage } from '../components/ListPage';
import { SEARCH_FILTER } from '../components/parents';
import { TitleCell } from '../components/TitleCell';
import { formatMeters } from '../format';

const Column = DataTable.Col<ResortInput>;

export function ResortList(): ReactElement {
  return (
    <ListPage
      title="Resorts"
      description="Trail maps come from the OpenSkiData import, which keeps your edits."
      emptyMessage="There is no resort yet. Add one, or import an OpenSkiData export on the server."
      createLabel="Add resort"
      sort={{ field: 'name', order: 'ASC' }}
      filters={[SEARCH_FILTER]}
    >
      <DataTable bulkActionButtons={false} rowClick="edit">
        <Column source="name" render={({ name, id }) => <TitleCell title={name} detail={id} />} />
        <Column source="valley" />
        <Column source="country" />
        <Column source="baseAltM" label="Base" render={({ baseAltM }) => formatMeters(baseAltM)} />
        <Column
          source="summitAltM"
          label="Summit"
          render={({ summitAltM }) => formatMeters(summitAltM)}
        />
        <Column
          label="Avalanche regions"
          render={({ avalancheRegionIds }) =>
            avalancheRegionIds.join(', ') || <Badge tone="warning" label="None set" />
          }
        />
      </DataTable>
    </ListPage>
  );
}
