import { z } from 'zod';
import { usernameSchema } from '../accounts';
import { geoPointSchema } from '../geo';
import { instantSchema } from '../time';

/** What any signed-in user may know about another. */
export const publicUserSchema = z.object({ id: z.uuid(), username: z.string() });
export type PublicUser = z.infer<typeof publicUserSchema>;

const friendLocationSchema = z.object({
  resortId: z.string(),
  resortName: z.string(),
  seenAt: z.iso.datetime(),
  /** `null` once the position is older than 30 minutes. */
  point: geoPointSchema.nullable(),
});
export type FriendLocation = z.infer<typeof friendLocationSchema>;

const friendSchema = publicUserSchema.extend({
  /** Whether the viewer and this friend both share. */
  isLocationShared: z.boolean(),
  location: friendLocationSchema.nullable(),
});
export type Friend = z.infer<typeof friendSchema>;

export const friendListSchema = z.object({
  /** Most recently seen first, then by username. */
  friends: z.array(friendSchema),
  incomingRequests: z.array(publicUserSchema),
  outgoingRequests: z.array(publicUserSchema),
});
export type FriendList = z.infer<typeof friendListSchema>;

export const friendRequestSchema = z.object({ username: usernameSchema });
export type FriendRequest = z.infer<typeof friendRequestSchema>;

export const friendRequestResultSchema = z.object({
  user: publicUserSchema,
  /** `accepted` when that user had already asked the sender. */
  status: z.enum(['pending', 'accepted']),
});
export type FriendRequestResult = z.infer<typeof friendRequestResultSchema>;

export const positionUpdateSchema = geoPointSchema.extend({ recordedAt: instantSchema });
export type PositionUpdate = z.infer<typeof positionUpdateSchema>;
