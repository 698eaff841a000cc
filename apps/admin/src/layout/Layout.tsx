import { Box, CssBaseline } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Sidebar } from './Sidebar';

export function Layout({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box sx={{ display: { md: 'flex' }, minHeight: '100vh' }}>
      <CssBaseline enableColorScheme />
      <Sidebar />
      <Box component="main" sx={{ flex: 1, minWidth: 0, maxWidth: 1280, p: { xs: 2, md: 4 } }}>
        {children}
      </Box>
    </Box>
  );
}
