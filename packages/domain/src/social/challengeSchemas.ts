import { z } from 'zod';
import { publicUserSchema } from './friendSchemas';

const challengeMetricSchema = z.enum(['maxSpeed', 'slopeTime']);
export type ChallengeMetric = z.infer<typeof challengeMetricSchema>;

const challengeStateSchema = z.enum(['open', 'won', 'lost', 'expired']);
export type ChallengeState = z.infer<typeof challengeStateSchema>;

/** Carries no value: the server reads the target from the session. */
export const challengeRequestSchema = z
  .object({
    friendId: z.uuid().toLowerCase(),
    sessionId: z.uuid(),
    metric: challengeMetricSchema,
    slopeId: z.string().min(1).max(200).nullable(),
  })
  .refine(({ metric, slopeId }) => (metric === 'slopeTime') === (slopeId !== null), {
    path: ['slopeId'],
    message: 'slopeId must be set for metric slopeTime and null for metric maxSpeed',
  });
export type ChallengeRequest = z.infer<typeof challengeRequestSchema>;

/** A challenge as one of its two users sees it. Values are km/h or seconds, by `metric`. */
export const challengeSchema = z.object({
  id: z.uuid(),
  role: z.enum(['sender', 'recipient']),
  opponent: publicUserSchema,
  metric: challengeMetricSchema,
  slopeId: z.string().nullable(),
  slopeName: z.string().nullable(),
  /** The slope's resort, or for `maxSpeed` the resort of the viewer's own session. */
  resortName: z.string().nullable(),
  targetValue: z.number(),
  /** The winning value. Until there is one, the recipient alone sees their best attempt. */
  responseValue: z.number().nullable(),
  state: challengeStateSchema,
  /** The pins that the viewer earned by winning. */
  pins: z.number().int(),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
  /** When the challenge was beaten or expired. */
  endedAt: z.iso.datetime().nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;

/** Open challenges by nearest expiry, then ended ones, newest first. */
export const challengeListSchema = z.object({ challenges: z.array(challengeSchema) });
