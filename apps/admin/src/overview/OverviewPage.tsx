import CheckIcon from '@mui/icons-material/CheckRounded';
import { Box, Stack, Typography } from '@mui/material';
import type { ContentState, ResortOverview } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import { DataTable, LinkBase, useListContext, useRecordContext } from 'react-admin';
import { useServerTime } from '../api/useServerTime';
import { Badge } from '../components/Badge';
import { ListPage } from '../components/ListPage';
import { SEARCH_FILTER } from '../components/parents';
import { TitleCell } from '../components/TitleCell';
import { formatAge } from '../format';

/** The summary counts the resorts of one page. */
const MAX_RESORT_COUNT = 1000;

/** `resource` is the page where an operator can fix the content. */
const COLUMNS = [
  { kind: 'liftStatus', label: 'Lift status', resource: 'lifts' },
  { kind: 'weather', label: 'Weather', resource: 'feed-tokens' },
  { kind: 'snow', label: 'Snow', resource: 'snow-reports' },
  { kind: 'cameras', label: 'Cameras', resource: 'cameras' },
  { kind: 'bulletin', label: 'Bulletin', resource: 'bulletins' },
  { kind: 'rentals', label: 'Rentals', resource: 'rental-shops' },
] as const;
type Column = (typeof COLUMNS)[number];

function ProblemBadge({
  kind,
  state,
}: {
  kind: Column['kind'];
  state: ContentState;
}): ReactElement {
  if (state.status === 'missing') return <Badge tone="error" label="Missing" />;
  if (state.at === null) return <Badge tone="warning" label="Incomplete" />;
  return <Badge tone="warning" label={kind === 'bulletin' ? 'Expired' : 'Stale'} />;
}

/** Current content is muted, so that what needs work stands out. */
function StateCell({ column: { kind, resource } }: { column: Column }): ReactElement {
  const resort = useRecordContext<ResortOverview>()!;
  const t = useServerTime();
  const state = resort[kind];
  const filter = JSON.stringify(kind === 'weather' ? {} : { resortId: resort.id });
  const age = state.at && formatAge(state.at, t);
  return (
    <Box
      component={LinkBase}
      to={`/${resource}?${new URLSearchParams({ filter })}`}
      sx={{
        display: 'block',
        typography: 'caption',
        color: 'text.secondary',
        textDecoration: 'none',
        whiteSpace: 'nowrap',
      }}
    >
      {state.status === 'current' ? (
        <Stack direction="row" alignItems="center" gap={0.5}>
          <CheckIcon color="success" fontSize="small" titleAccess="Current" />
          {kind === 'bulletin' ? 'valid' : age}
        </Stack>
      ) : (
        <>
          <ProblemBadge kind={kind} state={state} />
          <div>{age}</div>
        </>
      )}
    </Box>
  );
}

function Summary(): ReactElement {
  const { data = [] } = useListContext<ResortOverview>();
  const affectedCount = data.filter((resort) =>
    COLUMNS.some(({ kind }) => resort[kind].status !== 'current'),
  ).length;
  return (
    <Typography variant="h2" px={2} pt={2.5} pb={0.5}>
      {affectedCount === 0
        ? 'Everything below is up to date'
        : `Needs attention: ${affectedCount} of ${data.length}`}
    </Typography>
  );
}

export function OverviewPage(): ReactElement {
  return (
    <ListPage
      resource="overview"
      perPage={MAX_RESORT_COUNT}
      title="Overview"
      description="What skiers see at each resort now. Select a status to fix it."
      emptyMessage="There is no resort yet. Add one under Resorts, or import an OpenSkiData export on the server."
      sort={{ field: 'name', order: 'ASC' }}
      filters={[SEARCH_FILTER]}
    >
      <Summary />
      <DataTable bulkActionButtons={false} rowClick={false} hover={false}>
        <DataTable.Col<ResortOverview>
          source="name"
          label="Resort"
          render={({ name, valley }) => <TitleCell title={name} detail={valley} />}
        />
        {COLUMNS.map((column) => (
          <DataTable.Col key={column.kind} label={column.label}>
            <StateCell column={column} />
          </DataTable.Col>
        ))}
      </DataTable>
    </ListPage>
  );
}
