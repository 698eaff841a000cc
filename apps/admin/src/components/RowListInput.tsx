import AddIcon from '@mui/icons-material/AddRounded';
import CloseIcon from '@mui/icons-material/CloseRounded';
import { Box, Button, FormHelperText, IconButton, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  useFieldArray,
  useFormContext,
  useFormState,
  type FieldError,
  type FieldValues,
} from 'react-hook-form';

interface RowListInputProps {
  source: string;
  /** Singular and lowercase. */
  noun: string;
  /** Returns the values of a new row. */
  createRow: (lastRow: FieldValues | undefined) => FieldValues;
  /** `rowSource` is the prefix of the row's sources, such as `offers.2`. */
  renderRow: (rowSource: string) => ReactNode;
}

/** Edits an array of objects, one row of inputs each. */
export function RowListInput({
  source,
  noun,
  createRow,
  renderRow,
}: RowListInputProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ name: source });
  const { getValues } = useFormContext();
  const error = useFormState({ name: source }).errors[source] as FieldError | undefined;
  const errorMessage = error?.root?.message ?? error?.message;

  return (
    <Box pb={1}>
      {fields.map(({ id }, index) => (
        <Stack
          key={id}
          role="group"
          aria-label={`${noun} ${index + 1}`}
          direction="row"
          alignItems="flex-start"
          gap={1}
          sx={{ py: 1, borderBottom: 1, borderColor: 'divider' }}
        >
          <Box flex={1} minWidth={0}>
            {renderRow(`${source}.${index}`)}
          </Box>
          <IconButton
            aria-label={`Remove ${noun} ${index + 1}`}
            onClick={() => remove(index)}
            sx={{ mt: 1 }}
          >
            <CloseIcon fontSize="small" />
          </IconButton>
        </Stack>
      ))}
      {errorMessage && <FormHelperText error>{errorMessage}</FormHelperText>}
      <Button
        startIcon={<AddIcon />}
        onClick={() => append(createRow(getValues(source).at(-1)))}
        sx={{ mt: 1 }}
      >
        Add {noun}
      </Button>
    </Box>
  );
}
