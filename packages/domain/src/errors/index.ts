import { z } from 'zod';

/** The body of every failed API response. */
export const errorBodySchema = z.object({
  /** Stable and in snake_case. Clients choose the text that users see by this code. */
  code: z.string(),
  /** For developers and logs. */
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
