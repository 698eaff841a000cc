import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import { useState, type ReactElement } from 'react';
import {
  useDelete,
  useNotify,
  useRecordContext,
  useRedirect,
  useResourceContext,
  type RaRecord,
} from 'react-admin';

interface DeleteButtonProps {
  noun: string;
  warning: string;
  verb?: string;
}

export function DeleteButton({ noun, warning, verb = 'Delete' }: DeleteButtonProps): ReactElement {
  const record = useRecordContext()!;
  const resource = useResourceContext();
  const notify = useNotify();
  const redirect = useRedirect();
  const [isOpen, setIsOpen] = useState(false);
  const [deleteRecord, { error, isPending, reset }] = useDelete<RaRecord, Error>(
    resource,
    { id: record.id, previousData: record },
    {
      onSuccess() {
        notify(`The ${noun} is removed`);
        redirect('list', resource);
      },
    },
  );

  function closeDialog(): void {
    setIsOpen(false);
    reset();
  }

  return (
    <>
      <Button color="error" onClick={() => setIsOpen(true)}>
        {verb}
      </Button>
      <Dialog open={isOpen} onClose={closeDialog} maxWidth="xs" fullWidth>
        <DialogTitle>
          {verb} this {noun}?
        </DialogTitle>
        <DialogContent>
          <DialogContentText>{warning}</DialogContentText>
          {error && (
            <Alert severity="error" sx={{ mt: 2 }}>
              {error.message}
            </Alert>
          )}
        </DialogContent>
        <DialogActions>
          <Button onClick={closeDialog}>Cancel</Button>
          <Button
            variant="contained"
            color="error"
            loading={isPending}
            onClick={() => deleteRecord()}
          >
            {verb} {noun}
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
