import { isReportStale, type ReportKind } from '@traccia/domain/conditions';
import type { ReactElement } from 'react';
import { useServerTime } from '../api/useServerTime';
import { formatAge } from '../format';
import { Badge } from './Badge';

export function ReportAge({ kind, at }: { kind: ReportKind; at: string | null }): ReactElement {
  const t = useServerTime();
  if (at === null) return <Badge tone="neutral" label="Never" />;
  if (!isReportStale(kind, at, t)) return <>{formatAge(at, t)}</>;
  return <Badge tone="warning" label={`Stale · ${formatAge(at, t)}`} />;
}
