import { Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

export function TitleCell({
  title,
  detail,
}: {
  title: ReactNode;
  detail?: ReactNode;
}): ReactElement {
  return (
    <>
      <Typography component="div" variant="body2" fontWeight={600}>
        {title}
      </Typography>
      <Typography component="div" variant="caption" color="text.secondary">
        {detail}
      </Typography>
    </>
  );
}
