import type { Prize } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { ScopedListPage } from '../components/ScopedListPage';
import { TitleCell } from '../components/TitleCell';
import { SCOPE_LABELS } from './labels';

const Column = DataTable.Col<Prize>;

function formatRanks({ rankFrom, rankTo }: Prize): string {
  return rankFrom === rankTo ? `${rankFrom}` : `${rankFrom}–${rankTo}`;
}

export function PrizeList(): ReactElement {
  return (
    <ScopedListPage
      source="seasonId"
      title="Prizes"
      description="What sponsors give, and to which ranks."
      emptyMessage="This season has no prize yet."
      createLabel="Add prize"
      sort={{ field: 'scope', order: 'DESC' }}
    >
      <DataTable bulkActionButtons={false} rowClick="edit">
        <Column
          source="description"
          label="Prize"
          render={({ description, sponsor }) => <TitleCell title={description} detail={sponsor} />}
        />
        <Column source="scope" label="Ranking" render={({ scope }) => SCOPE_LABELS[scope]} />
        <Column source="rankFrom" label="Ranks" render={formatRanks} />
      </DataTable>
    </ScopedListPage>
  );
}
