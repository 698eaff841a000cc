import { z } from 'zod';

export const noContentSchema = z.undefined().describe('No content');

export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });
