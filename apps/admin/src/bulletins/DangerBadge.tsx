import { Chip } from '@mui/material';
import type { DangerLevel } from '@traccia/domain/conditions';
import type { ReactElement } from 'react';
import { DANGER_COLORS } from '../theme';
import { DANGER_LABELS } from './labels';

export function DangerBadge({ level }: { level: DangerLevel }): ReactElement {
  return <Chip size="small" label={DANGER_LABELS[level]} sx={DANGER_COLORS[level]} />;
}
