import { Checkbox } from '@mui/material';
import type { ReactElement } from 'react';
import { useListContext, useRecordContext } from 'react-admin';

// react-admin's own checkboxes have no accessible name.

export function RowCheckbox(): ReactElement {
  const { id, name } = useRecordContext()!;
  const { selectedIds, onToggleItem } = useListContext();
  return (
    <Checkbox
      checked={selectedIds.includes(id)}
      onChange={() => onToggleItem(id)}
      onClick={(event) => event.stopPropagation()}
      slotProps={{ input: { 'aria-label': `Select ${name ?? id}` } }}
    />
  );
}

export function PageCheckbox(): ReactElement {
  const { data = [], selectedIds, onSelect } = useListContext();
  const ids = data.map(({ id }) => id);
  return (
    <Checkbox
      checked={ids.every((id) => selectedIds.includes(id))}
      onChange={(_event, isChecked) => onSelect(isChecked ? ids : [])}
      slotProps={{ input: { 'aria-label': 'Select all' } }}
    />
  );
}
