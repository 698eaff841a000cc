import { z } from 'zod';

export const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'Must be an http or https address' })
  .max(2000);
