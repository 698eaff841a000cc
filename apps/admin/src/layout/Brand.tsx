import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import logoUrl from '../logo.svg';

export function Brand(): ReactElement {
  return (
    <Stack direction="row" alignItems="center" gap={1.5}>
      <img src={logoUrl} alt="" width={36} height={36} />
      <Typography fontSize={19} fontWeight={700} noWrap>
        Traccia{' '}
        <Box component="span" color="text.secondary" fontWeight={500}>
          Admin
        </Box>
      </Typography>
    </Stack>
  );
}
