import { Button, Paper, Stack, ToggleButton, ToggleButtonGroup, Typography } from '@mui/material';
import type { OperatorLift } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import {
  useListContext,
  useNotify,
  useRecordContext,
  useRefresh,
  useUpdateMany,
  type Identifier,
} from 'react-admin';

const STATUSES = [
  { open: true, label: 'Open', color: 'success' },
  { open: false, label: 'Closed', color: 'error' },
  { open: null, label: 'Unknown', color: 'standard' },
] as const;

function useSetStatus(onSaved?: () => void): (ids: Identifier[], open: boolean | null) => void {
  const { resource } = useListContext();
  const [updateMany] = useUpdateMany();
  const notify = useNotify();
  const refresh = useRefresh();
  return (ids, open) =>
    updateMany(
      resource,
      { ids, data: { open } },
      {
        onSuccess() {
          refresh();
          onSaved?.();
        },
        onError: (error) => notify((error as Error).message, { type: 'error' }),
      },
    );
}

/** Pressing the current status confirms it, which renews its time. */
export function StatusToggle(): ReactElement {
  const feature = useRecordContext<Pick<OperatorLift, 'id' | 'name' | 'open'>>()!;
  const setStatus = useSetStatus();
  return (
    <ToggleButtonGroup
      size="small"
      aria-label={`Status of ${feature.name ?? feature.id}`}
      onClick={(event) => event.stopPropagation()}
    >
      {STATUSES.map(({ open, label, color }) => (
        <ToggleButton
          key={label}
          value={label}
          color={color}
          selected={feature.open === open}
          onClick={() => setStatus([feature.id], open)}
          sx={{ px: 1.5, color: 'text.secondary' }}
        >
          {label}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}

/** Floats above the page, so that it stays in reach in a long list. */
export function BulkStatusBar(): ReactElement | null {
  const { selectedIds, onUnselectItems } = useListContext();
  const setStatus = useSetStatus(onUnselectItems);
  if (selectedIds.length === 0) return null;
  return (
    <Paper
      role="toolbar"
      aria-label="Selected rows"
      elevation={8}
      sx={{
        position: 'fixed',
        zIndex: 3,
        right: 32,
        bottom: 24,
        ml: 4,
        bgcolor: 'action.selected',
        borderColor: 'primary.main',
      }}
    >
      <Stack direction="row" flexWrap="wrap" alignItems="center" gap={1} p={1.5}>
        <Typography fontWeight={600} px={1}>
          {selectedIds.length} selected
        </Typography>
        {STATUSES.map(({ open, label }) => (
          <Button key={label} variant="contained" onClick={() => setStatus(selectedIds, open)}>
            Mark {label.toLowerCase()}
          </Button>
        ))}
        <Button onClick={() => onUnselectItems()}>Cancel</Button>
      </Stack>
    </Paper>
  );
}
