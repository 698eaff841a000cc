import { MINUTE_MS } from '@traccia/domain/time';
import { format, formatDistanceStrict } from 'date-fns';

export function formatAge(at: string, t: number): string {
  if (t - Date.parse(at) < MINUTE_MS) return 'just now';
  return formatDistanceStrict(at, t, { addSuffix: true }).replace(/minutes?/, 'min');
}

/** In the browser's time zone. */
export function formatDateTime(at: string): string {
  return format(at, 'd MMM yyyy, HH:mm');
}

export function formatMeters(meters: number | null): string {
  return meters === null ? '–' : `${Math.round(meters).toLocaleString('en-GB')} m`;
}
