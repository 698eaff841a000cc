import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface PageHeaderProps {
  title: string;
  description?: string;
  actions?: ReactNode;
}

export function PageHeader({ title, description, actions }: PageHeaderProps): ReactElement {
  return (
    <Stack direction="row" flexWrap="wrap" alignItems="flex-start" gap={2} mb={2}>
      <Box flex="1 1 320px" minWidth={0}>
        <Typography variant="h1" sx={{ overflowWrap: 'anywhere' }}>
          {title}
        </Typography>
        {description && (
          <Typography color="text.secondary" mt={1}>
            {description}
          </Typography>
        )}
      </Box>
      <Stack direction="row" gap={1}>
        {actions}
      </Stack>
    </Stack>
  );
}
