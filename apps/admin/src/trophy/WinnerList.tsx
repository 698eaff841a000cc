import { alpha, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import type { OperatorWinner } from '@traccia/domain/operators';
import type { PinDay } from '@traccia/domain/trophy';
import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { DataTable, useRecordContext } from 'react-admin';
import { Badge } from '../components/Badge';
import { ScopedListPage } from '../components/ScopedListPage';
import { TitleCell } from '../components/TitleCell';
import { formatMeters } from '../format';

const Column = DataTable.Col<OperatorWinner>;
/** No record has this field, so the rows stay in the order of the API: by ranking, then rank. */
const API_ORDER = { field: 'apiOrder', order: 'ASC' } as const;
const DAY_HEADINGS = [
  'Day',
  'Resort',
  'Runs',
  'Vertical',
  'Vertical pins',
  'Day pins',
  'Challenge pins',
];

function PinDayRow({ day }: { day: PinDay }): ReactElement {
  const hasRun = day.runCount > 0;
  return (
    <TableRow sx={({ palette }) => (hasRun ? {} : { bgcolor: alpha(palette.warning.main, 0.06) })}>
      <TableCell>{format(parseISO(day.localDate), 'EEE d MMM yyyy')}</TableCell>
      <TableCell>{day.resortName ?? 'No resort'}</TableCell>
      <TableCell>{hasRun ? day.runCount : <Badge tone="warning" label="No run" />}</TableCell>
      <TableCell>{formatMeters(day.verticalM)}</TableCell>
      <TableCell>{day.verticalPins}</TableCell>
      <TableCell>{day.dayPins}</TableCell>
      <TableCell>{day.challengePins}</TableCell>
    </TableRow>
  );
}

function PinDayTable(): ReactElement {
  const { username, days } = useRecordContext<OperatorWinner>()!;
  return (
    <Table size="small" aria-label={`Days of ${username}`} sx={{ bgcolor: 'background.default' }}>
      <TableHead>
        <TableRow>
          {DAY_HEADINGS.map((heading) => (
            <TableCell key={heading}>{heading}</TableCell>
          ))}
        </TableRow>
      </TableHead>
      <TableBody>
        {days.map((day) => (
          <PinDayRow key={day.localDate} day={day} />
        ))}
      </TableBody>
    </Table>
  );
}

function DayCount({ days }: { days: PinDay[] }): ReactElement {
  const emptyDayCount = days.filter(({ runCount }) => runCount === 0).length;
  return (
    <>
      {days.length}{' '}
      {emptyDayCount > 0 && <Badge tone="warning" label={`${emptyDayCount} without a run`} />}
    </>
  );
}

export function WinnerList(): ReactElement {
  return (
    <ScopedListPage
      source="seasonId"
      title="Winners"
      description="Who holds each prize, provisional until the season ends. Open a row to check how the pins were earned."
      emptyMessage="Nobody holds a prize in this season yet."
      sort={API_ORDER}
    >
      <DataTable bulkActionButtons={false} rowClick="expand" expand={PinDayTable}>
        <Column label="Ranking" render={({ rankingName }) => rankingName ?? 'World'} />
        <Column source="rank" />
        <Column
          source="username"
          label="Skier"
          render={({ username, email }) => <TitleCell title={username} detail={email} />}
        />
        <Column
          label="Prize"
          render={({ prize }) => <TitleCell title={prize.description} detail={prize.sponsor} />}
        />
        <Column source="pins" />
        <Column
          label="Days"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ days }) => <DayCount days={days} />}
        />
      </DataTable>
    </ScopedListPage>
  );
}
