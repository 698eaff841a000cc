import { getAlpha2Codes } from 'i18n-iso-countries/index';
import { z } from 'zod';

export const USERNAME_MIN_LENGTH = 3;
export const USERNAME_MAX_LENGTH = 20;
export const AUTH_CODE_LENGTH = 6;
export const AUTH_CODE_LIFETIME_MINUTES = 10;

const COUNTRY_CODES = new Set(Object.keys(getAlpha2Codes()));

/** ASCII only, so that two usernames cannot look alike and case folding is unambiguous. */
export const usernameSchema = z
  .string()
  .trim()
  .min(USERNAME_MIN_LENGTH)
  .max(USERNAME_MAX_LENGTH)
  .regex(/^[A-Za-z0-9._-]*$/, 'Expected only letters, digits, ".", "_" and "-"');

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const countryCodeSchema = z
  .string()
  .refine((code) => COUNTRY_CODES.has(code), 'Expected an ISO 3166-1 alpha-2 code such as "IT"');

export const authCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${AUTH_CODE_LENGTH}}$`), `Expected ${AUTH_CODE_LENGTH} digits`);

export const languageSchema = z.enum(['en', 'it']);
export type Language = z.infer<typeof languageSchema>;

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

const profileSchema = z.object({
  username: usernameSchema,
  countryCode: countryCodeSchema,
  units: unitsSchema,
  /** The language of mail and notifications. */
  language: languageSchema,
  shareLocation: z.boolean(),
  healthSync: z.boolean(),
  notifyChallenges: z.boolean(),
  notifyFriendRequests: z.boolean(),
});

/** The signed-in user's own account. Other users never receive this record. */
export const userSchema = profileSchema.extend({
  id: z.uuid(),
  email: z.string(),
  trophyJoined: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

/** `PATCH /me`, which responds with the `User`. */
export const userUpdateSchema = profileSchema.partial().strict();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const signInRequestSchema = z.strictObject({ username: usernameSchema });
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signUpRequestSchema = z.strictObject({
  username: usernameSchema,
  email: emailSchema,
  countryCode: countryCodeSchema,
  language: languageSchema.optional(),
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

/** `POST /auth/request`, which responds with 204. */
export const authRequestSchema = signUpRequestSchema
  .partial({ email: true, countryCode: true })
  .refine(({ email, countryCode }) => (email === undefined) === (countryCode === undefined), {
    error: 'A new account requires both email and countryCode',
  });
export type AuthRequest = z.infer<typeof authRequestSchema>;

/** `POST /auth/verify` */
export const authVerificationSchema = z.object({ username: usernameSchema, code: authCodeSchema });
export type AuthVerification = z.infer<typeof authVerificationSchema>;

export const authResultSchema = z.object({ token: z.string(), user: userSchema });
export type AuthResult = z.infer<typeof authResultSchema>;
