import { alpha, Chip } from '@mui/material';
import type { ReactElement } from 'react';

type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export function Badge({ tone, label }: { tone: Tone; label: string }): ReactElement {
  return (
    <Chip
      component="span"
      size="small"
      label={label}
      sx={({ palette }) => {
        const color = tone === 'neutral' ? palette.text.secondary : palette[tone].main;
        return { color, bgcolor: alpha(color, 0.11), cursor: 'inherit' };
      }}
    />
  );
}
