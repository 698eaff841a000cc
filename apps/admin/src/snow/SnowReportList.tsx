import { sumBy } from '@traccia/domain/collections';
import type { OperatorSnowReport } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { ListPage } from '../components/ListPage';
import { RESORT_FILTER, ResortNameField } from '../components/parents';
import { ReportAge } from '../components/ReportAge';
import { TitleCell } from '../components/TitleCell';

const Column = DataTable.Col<OperatorSnowReport>;

function formatForecast({ forecast }: OperatorSnowReport): string {
  const totalCm = sumBy(forecast, ({ snowCm }) => snowCm);
  return forecast.length === 0 ? '–' : `${Math.round(totalCm)} cm`;
}

export function SnowReportList(): ReactElement {
  return (
    <ListPage
      title="Snow reports"
      description="Each resort has one report. It turns stale after 24 hours."
      emptyMessage="There is no snow report yet. Add one, or let a feed send it."
      createLabel="Add report"
      sort={{ field: 'resortId', order: 'ASC' }}
      filters={[RESORT_FILTER]}
    >
      <DataTable bulkActionButtons={false} rowClick="edit">
        <Column source="resortId" label="Resort">
          <TitleCell title={<ResortNameField />} />
        </Column>
        <Column source="baseCm" label="Base" render={({ baseCm }) => `${baseCm} cm`} />
        <Column source="summitCm" label="Summit" render={({ summitCm }) => `${summitCm} cm`} />
        <Column
          source="fresh24hCm"
          label="Last 24 hours"
          render={({ fresh24hCm }) => `${fresh24hCm} cm`}
        />
        <Column label="Forecast total" render={formatForecast} />
        <Column
          source="reportedAt"
          label="Reported"
          render={({ reportedAt }) => <ReportAge kind="snow" at={reportedAt} />}
        />
      </DataTable>
    </ListPage>
  );
}
