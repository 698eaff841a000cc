import { Box, Card, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface FormSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormSection({ title, hint, children }: FormSectionProps): ReactElement {
  return (
    <Card component="section" sx={{ p: 3, pb: 1.5, overflow: 'visible' }}>
      <Typography variant="h2">{title}</Typography>
      {hint && (
        <Typography variant="body2" color="text.secondary" mt={0.5}>
          {hint}
        </Typography>
      )}
      <Box mt={1.5}>{children}</Box>
    </Card>
  );
}

/** Inputs of equal width side by side, which wrap in a narrow window. */
export function InputRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box
      display="grid"
      gridTemplateColumns="repeat(auto-fit, minmax(150px, 1fr))"
      alignItems="start"
      columnGap={2}
      width="100%"
    >
      {children}
    </Box>
  );
}
