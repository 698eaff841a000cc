import type { RentalShop } from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { Badge } from '../components/Badge';
import { ListPage } from '../components/ListPage';
import { RESORT_FILTER, ResortNameField, SEARCH_FILTER } from '../components/parents';
import { TitleCell } from '../components/TitleCell';
import { formatDateTime } from '../format';
import { CsvImportButton } from './CsvImportButton';

const Column = DataTable.Col<RentalShop>;

function renderOpeningDays({ openingHours }: RentalShop): ReactElement | string {
  const dayCount = new Set(openingHours.map(({ weekday }) => weekday)).size;
  return dayCount === 0 ? <Badge tone="warning" label="No hours" /> : `${dayCount} of 7 days`;
}

export function RentalShopList(): ReactElement {
  return (
    <ListPage
      title="Rental shops"
      description="The app ranks shops for each skier by these prices, hours and services."
      emptyMessage="There is no rental shop yet. Add one, or import a spreadsheet."
      createLabel="Add shop"
      actions={<CsvImportButton />}
      sort={{ field: 'resortId', order: 'ASC' }}
      filters={[RESORT_FILTER, SEARCH_FILTER]}
    >
      <DataTable bulkActionButtons={false} rowClick="edit">
        <Column source="name" render={({ name }) => <TitleCell title={name} />} />
        <Column source="resortId" label="Resort" field={ResortNameField} />
        <Column source="priceBand" label="Band" render={({ priceBand }) => '€'.repeat(priceBand)} />
        <Column
          label="Offers"
          render={({ offers }) => offers.length || <Badge tone="warning" label="No prices" />}
        />
        <Column label="Open" render={renderOpeningDays} />
        <Column
          source="updatedAt"
          label="Updated"
          render={({ updatedAt }) => formatDateTime(updatedAt)}
        />
      </DataTable>
    </ListPage>
  );
}
