import { Alert, Card, Stack, Typography } from '@mui/material';
import type { OperatorBulletin } from '@traccia/domain/operators';
import type { ReactElement } from 'react';
import { formatDateTime } from '../format';
import { DangerBadge } from './DangerBadge';

export function OfficialBulletin({ bulletin }: { bulletin: OperatorBulletin }): ReactElement {
  return (
    <Stack gap={2}>
      <Alert severity="info">
        A feed sent this bulletin. Official wording cannot be edited, only deleted.
      </Alert>
      <Card sx={{ p: 3 }}>
        <Stack gap={2} alignItems="flex-start" whiteSpace="pre-line">
          <DangerBadge level={bulletin.dangerLevel} />
          <Typography variant="h2">{bulletin.headline}</Typography>
          <Typography>{bulletin.text}</Typography>
          <Typography variant="caption" color="text.secondary">
            {bulletin.sourceName} · issued {formatDateTime(bulletin.issuedAt)}
            <br />
            Valid from {formatDateTime(bulletin.validFrom)} to {formatDateTime(bulletin.validUntil)}
            <br />
            Regions: {bulletin.regionIds.join(', ')}
          </Typography>
        </Stack>
      </Card>
    </Stack>
  );
}
