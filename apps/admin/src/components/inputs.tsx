import { Autocomplete, TextField } from '@mui/material';
import type { ReactElement } from 'react';
import { DateTimeInput, SelectInput, useInput, type SelectInputProps } from 'react-admin';
import type { FieldError } from 'react-hook-form';

interface LabeledInputProps {
  source: string;
  label: string;
  helperText?: string;
}

export function createChoices(labels: Record<string, string>): { id: string; name: string }[] {
  return Object.entries(labels).map(([id, name]) => ({ id, name }));
}

/** A select without an empty choice. Forms mark optional fields, so it has no asterisk. */
export function ChoiceInput(props: SelectInputProps): ReactElement {
  return (
    <SelectInput
      isRequired
      helperText={false}
      sx={{ minWidth: 0, '& :is(label, legend) [aria-hidden]': { display: 'none' } }}
      {...props}
    />
  );
}

function parseLocalTime(value: string): string | null {
  const time = new Date(value);
  return Number.isNaN(time.getTime()) ? null : time.toISOString();
}

/** Shows the browser's local time and stores ISO 8601. */
export function TimeInput(props: LabeledInputProps): ReactElement {
  return <DateTimeInput {...props} parse={parseLocalTime} />;
}

/** Edits an array of free text. Enter, or leaving the field, adds what was typed. */
export function TextListInput({ source, label, helperText }: LabeledInputProps): ReactElement {
  const { field, fieldState } = useInput({ source });
  const errors: (FieldError | undefined)[] = [fieldState.error].flat();
  return (
    <Autocomplete
      multiple
      freeSolo
      autoSelect
      size="small"
      options={[]}
      value={field.value || []}
      onChange={(_event, values) => field.onChange(values)}
      renderInput={(params) => (
        <TextField
          {...params}
          label={label}
          error={fieldState.invalid}
          helperText={errors.find(Boolean)?.message ?? helperText}
        />
      )}
    />
  );
}
