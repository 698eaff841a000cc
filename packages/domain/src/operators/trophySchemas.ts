import { z } from 'zod';
import { httpUrlSchema } from '../resorts';
import { instantSchema } from '../time';
import { prizeWinnerSchema, rankingScopeSchema } from '../trophy';

const rankSchema = z.number().int().min(1).max(1000);

export const trophySeasonInputSchema = z
  .object({
    name: z.string().trim().min(1).max(80),
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .refine(({ startsAt, endsAt }) => Date.parse(startsAt) < Date.parse(endsAt), {
    path: ['endsAt'],
    error: 'Must be later than the start',
  });
export type TrophySeasonInput = z.infer<typeof trophySeasonInputSchema>;

export const prizeInputSchema = z
  .object({
    seasonId: z.uuid(),
    scope: rankingScopeSchema,
    rankFrom: rankSchema,
    rankTo: rankSchema,
    description: z.string().trim().min(1).max(300),
    sponsor: z.string().trim().min(1).max(120),
    rulesUrl: httpUrlSchema,
  })
  .refine(({ rankFrom, rankTo }) => rankFrom <= rankTo, {
    path: ['rankTo'],
    error: 'Must not be less than the first rank',
  });
export type PrizeInput = z.infer<typeof prizeInputSchema>;

export const operatorWinnerSchema = prizeWinnerSchema.extend({ id: z.string() });
export type OperatorWinner = z.infer<typeof operatorWinnerSchema>;
