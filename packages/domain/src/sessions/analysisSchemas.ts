import { z } from 'zod';
import type { SessionAnalysis } from '../tracking';
import { difficultySchema, liftTypeSchema } from '../trailMaps';

const timeRangeShape = { startT: z.number(), endT: z.number() };
const segmentShape = { ...timeRangeShape, distanceM: z.number() };

const liftRideSchema = z.object({
  ...segmentShape,
  type: z.literal('lift'),
  verticalM: z.number(),
  liftId: z.string().nullable(),
  liftName: z.string().nullable(),
  liftType: liftTypeSchema.nullable(),
});

const slopeTimeSchema = z.object({
  ...timeRangeShape,
  slopeId: z.string(),
  slopeName: z.string().nullable(),
  durationS: z.number(),
});

const runSchema = z.object({
  ...segmentShape,
  type: z.literal('run'),
  verticalM: z.number(),
  maxSpeedKmh: z.number(),
  avgSpeedKmh: z.number(),
  slopeId: z.string().nullable(),
  slopeName: z.string().nullable(),
  difficulty: difficultySchema.nullable(),
  slopeTimes: z.array(slopeTimeSchema),
});

const transitSegmentSchema = z.object({
  ...segmentShape,
  type: z.enum(['idle', 'vehicle', 'other']),
});

export const sessionAnalysisSchema = z.object({
  stats: z.object({
    distanceM: z.number(),
    skiDistanceM: z.number(),
    durationS: z.number(),
    movingS: z.number(),
    maxSpeedKmh: z.number(),
    avgSpeedKmh: z.number(),
    verticalM: z.number(),
    liftCount: z.number().int(),
    runCount: z.number().int(),
  }),
  segments: z.array(
    z.discriminatedUnion('type', [liftRideSchema, runSchema, transitSegmentSchema]),
  ),
  resortId: z.string().nullable(),
  isSuspect: z.boolean(),
}) satisfies z.ZodType<SessionAnalysis>;
