import { z } from 'zod';

const END_OF_RANGE_T = Date.UTC(2200, 0);

/** Bounded, because a stored instant outside the years 0 to 9999 has no ISO 8601 form in UTC. */
export const instantSchema = z.iso.datetime({ offset: true }).refine((instant) => {
  const t = Date.parse(instant);
  return t >= 0 && t < END_OF_RANGE_T;
}, 'Must be a time from 1970 to 2199');

function findCanonicalTimeZone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** Node accepts a name in any case, so the output is the canonical spelling that phones need. */
export const timeZoneSchema = z
  .string()
  .overwrite((timeZone) => findCanonicalTimeZone(timeZone) ?? timeZone)
  .refine(
    (timeZone) => findCanonicalTimeZone(timeZone) !== null,
    'Must be a time zone such as Europe/Rome',
  );
