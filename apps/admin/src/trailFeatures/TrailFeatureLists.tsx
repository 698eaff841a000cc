import { Box, Stack } from '@mui/material';
import type { OperatorLift, OperatorSlope } from '@traccia/domain/operators';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { DataTable, useListContext } from 'react-admin';
import { SEARCH_FILTER } from '../components/parents';
import { ReportAge } from '../components/ReportAge';
import { ScopedListPage } from '../components/ScopedListPage';
import { TitleCell } from '../components/TitleCell';
import { formatMeters } from '../format';
import { SLOPE_COLORS } from '../theme';
import { PageCheckbox, RowCheckbox } from './SelectionCheckboxes';
import { DIFFICULTY_LABELS, LIFT_TYPE_LABELS } from './labels';
import { BulkStatusBar, StatusToggle } from './StatusControls';

const Column = DataTable.Col<OperatorLift | OperatorSlope>;

function FeatureTable({ categoryColumn }: { categoryColumn: ReactNode }): ReactElement {
  const { filterValues, onUnselectItems } = useListContext();
  // A selection must not carry over to another resort, where it would be invisible.
  const clearSelection = useEffectEvent(onUnselectItems);
  useEffect(() => clearSelection(), [filterValues.resortId]);

  return (
    <>
      <BulkStatusBar />
      <DataTable rowClick="edit" bulkActionButtons={false}>
        <Column label={<PageCheckbox />} field={RowCheckbox} padding="checkbox" />
        <Column
          source="name"
          render={({ name, id }) => <TitleCell title={name ?? 'Unnamed'} detail={id} />}
        />
        {categoryColumn}
        <Column source="lengthM" label="Length" render={({ lengthM }) => formatMeters(lengthM)} />
        <Column
          source="statusReportedAt"
          label="Reported"
          render={({ statusReportedAt }) => <ReportAge kind="liftStatus" at={statusReportedAt} />}
        />
        <Column source="open" label="Status" field={StatusToggle} />
      </DataTable>
    </>
  );
}

function FeatureList({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <ScopedListPage
      source="resortId"
      title={title}
      description="A status is live as soon as you set it. Tick several rows to change them together."
      emptyMessage="This resort has no trail map. Import it from an OpenSkiData export on the server."
      sort={{ field: 'name', order: 'ASC' }}
      filters={[SEARCH_FILTER]}
    >
      <FeatureTable categoryColumn={children} />
    </ScopedListPage>
  );
}

function DifficultyLabel({ difficulty }: Pick<OperatorSlope, 'difficulty'>): ReactElement {
  const bgcolor = SLOPE_COLORS[difficulty ?? 'unrated'];
  return (
    <Stack direction="row" alignItems="center" gap={1}>
      <Box
        sx={{
          width: 12,
          height: 12,
          borderRadius: '50%',
          border: 1,
          borderColor: 'text.secondary',
          bgcolor,
        }}
      />
      {DIFFICULTY_LABELS[difficulty ?? 'unrated']}
    </Stack>
  );
}

export function LiftList(): ReactElement {
  return (
    <FeatureList title="Lifts">
      <DataTable.Col<OperatorLift> source="type" render={({ type }) => LIFT_TYPE_LABELS[type]} />
    </FeatureList>
  );
}

export function SlopeList(): ReactElement {
  return (
    <FeatureList title="Slopes">
      <DataTable.Col<OperatorSlope>
        source="difficulty"
        render={({ difficulty }) => <DifficultyLabel difficulty={difficulty} />}
      />
    </FeatureList>
  );
}
