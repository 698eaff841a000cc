import { z } from 'zod';
import { ageGroupSchema, MAX_RENTAL_DAY_COUNT } from './shopSchemas';

export const MAX_PROFILE_NAME_LENGTH = 24;

export const disciplineSchema = z.enum(['ski', 'snowboard']);
export type Discipline = z.infer<typeof disciplineSchema>;

export const skillLevelSchema = z.enum(['beginner', 'intermediate', 'advanced']);
export type SkillLevel = z.infer<typeof skillLevelSchema>;

export const terrainSchema = z.enum(['piste', 'mixed', 'offPiste']);
export type Terrain = z.infer<typeof terrainSchema>;

export const budgetSchema = z.enum(['economy', 'balanced', 'premium']);
export type Budget = z.infer<typeof budgetSchema>;

/** `board` is the pair of skis or the snowboard. */
export const packageItemSchema = z.enum(['board', 'boots', 'poles', 'helmet', 'avalancheKit']);
export type PackageItem = z.infer<typeof packageItemSchema>;

export const shoeSizeSystemSchema = z.enum(['eu', 'uk', 'us', 'usWomen']);
export type ShoeSizeSystem = z.infer<typeof shoeSizeSystemSchema>;

const footSizeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('length'), lengthCm: z.number().positive() }),
  z.object({ type: z.literal('shoe'), system: shoeSizeSystemSchema, size: z.number().min(0) }),
]);
export type FootSize = z.infer<typeof footSizeSchema>;

export const skierProfileSchema = z.object({
  id: z.string(),
  /** Empty when the user gave none. */
  name: z.string().max(MAX_PROFILE_NAME_LENGTH),
  discipline: disciplineSchema,
  ageGroup: ageGroupSchema,
  heightCm: z.number().positive(),
  weightKg: z.number().positive(),
  level: skillLevelSchema,
  terrain: terrainSchema,
  footSize: footSizeSchema.nullable(),
  ownedItems: z.array(packageItemSchema),
});
export type SkierProfile = z.infer<typeof skierProfileSchema>;

/** What the whole party shares. */
export const rentalTripSchema = z.object({
  /** A calendar date in the resort's time zone. */
  firstDate: z.iso.date(),
  dayCount: z.number().int().min(1).max(MAX_RENTAL_DAY_COUNT),
  budget: budgetSchema,
});
export type RentalTrip = z.infer<typeof rentalTripSchema>;
