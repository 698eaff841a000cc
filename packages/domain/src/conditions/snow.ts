import { z } from 'zod';
import { instantSchema } from '../time';
import { DUPLICATE_DATE_MESSAGE, hasUniqueDates } from './uniqueDates';

const depthSchema = z.number().int().min(0).max(2000);

/** `GET /resorts/:id/snow` answers with this, or `null` without a report. */
export const snowReportSchema = z.object({
  baseCm: depthSchema,
  summitCm: depthSchema,
  fresh24hCm: depthSchema,
  /** Dates are in the resort's time zone. */
  forecast: z
    .array(z.object({ date: z.iso.date(), snowCm: z.number().min(0).max(500) }))
    .max(16)
    .refine(hasUniqueDates, DUPLICATE_DATE_MESSAGE),
  reportedAt: instantSchema,
});
export type SnowReport = z.infer<typeof snowReportSchema>;
