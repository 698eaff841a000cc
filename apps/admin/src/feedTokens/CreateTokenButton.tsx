import AddIcon from '@mui/icons-material/AddRounded';
import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  TextField,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { feedTokenInputSchema, type CreatedFeedToken } from '@traccia/domain/operators';
import { useState, type ReactElement, type SubmitEvent } from 'react';
import { useRefresh } from 'react-admin';
import { sendRequest } from '../api/sendRequest';

function TokenSecret({ token, onClose }: { token: string; onClose: () => void }): ReactElement {
  const copy = useMutation({ mutationFn: async () => navigator.clipboard.writeText(token) });
  return (
    <>
      <DialogContent>
        <Alert severity="warning" sx={{ mb: 2 }}>
          Copy the token now. It is not shown again.
        </Alert>
        <TextField
          label="Token"
          value={token}
          onFocus={({ target }) => target.select()}
          helperText={copy.isError && 'The browser refused to copy. Select the token and copy it.'}
          slotProps={{ htmlInput: { readOnly: true } }}
        />
      </DialogContent>
      <DialogActions>
        <Button onClick={() => copy.mutate()}>{copy.isSuccess ? 'Copied' : 'Copy'}</Button>
        <Button variant="contained" onClick={onClose}>
          Done
        </Button>
      </DialogActions>
    </>
  );
}

function CreateTokenDialog({ onClose }: { onClose: () => void }): ReactElement {
  const [name, setName] = useState('');
  const creation = useMutation({
    mutationFn: () => sendRequest<CreatedFeedToken>('POST', '/operator/feed-tokens', { name }),
    onSuccess: useRefresh(),
  });

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    creation.mutate();
  }

  return (
    <Dialog open onClose={creation.data ? undefined : onClose} fullWidth>
      <DialogTitle>New feed token</DialogTitle>
      {creation.data ? (
        <TokenSecret token={creation.data.token} onClose={onClose} />
      ) : (
        <form onSubmit={handleSubmit}>
          <DialogContent sx={{ pt: 0 }}>
            <TextField
              label="Name"
              autoFocus
              value={name}
              onChange={({ target }) => setName(target.value)}
              helperText="Who uses it. Skiers see this name on a bulletin that names no source."
              slotProps={{ htmlInput: { maxLength: feedTokenInputSchema.shape.name.maxLength } }}
            />
            {creation.error && <Alert severity="error">{creation.error.message}</Alert>}
          </DialogContent>
          <DialogActions>
            <Button onClick={onClose}>Cancel</Button>
            <Button
              type="submit"
              variant="contained"
              disabled={name.trim() === ''}
              loading={creation.isPending}
            >
              Create
            </Button>
          </DialogActions>
        </form>
      )}
    </Dialog>
  );
}

export function CreateTokenButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="contained" startIcon={<AddIcon />} onClick={() => setIsOpen(true)}>
        Create token
      </Button>
      {isOpen && <CreateTokenDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
