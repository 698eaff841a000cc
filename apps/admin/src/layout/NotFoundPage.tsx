import { Button, Card } from '@mui/material';
import type { ReactElement } from 'react';
import { LinkBase } from 'react-admin';
import { EmptyState } from '../components/EmptyState';

export function NotFoundPage(): ReactElement {
  return (
    <Card>
      <EmptyState message="This page does not exist.">
        <Button component={LinkBase} to="/" variant="contained">
          Go to the overview
        </Button>
      </EmptyState>
    </Card>
  );
}
