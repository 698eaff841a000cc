import MountainIcon from '@mui/icons-material/LandscapeOutlined';
import { Avatar, Button, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface EmptyStateProps {
  message: string;
  children?: ReactNode;
}

export function EmptyState({ message, children }: EmptyStateProps): ReactElement {
  return (
    <Stack alignItems="center" gap={2} px={3} py={7} textAlign="center">
      <Avatar sx={{ width: 64, height: 64, bgcolor: 'action.selected', color: 'primary.main' }}>
        <MountainIcon fontSize="large" />
      </Avatar>
      <Typography color="text.secondary" maxWidth={460}>
        {message}
      </Typography>
      {children}
    </Stack>
  );
}

/** Replaces react-admin's error notification on a page that shows an `ErrorState`. */
export function skipErrorNotification(): void {}

export function ErrorState({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactElement {
  return (
    <EmptyState message={error.message}>
      <Button variant="contained" onClick={() => onRetry()}>
        Retry
      </Button>
    </EmptyState>
  );
}
