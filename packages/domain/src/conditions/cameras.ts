import { z } from 'zod';

export const cameraSchema = z.object({
  id: z.string(),
  resortId: z.string(),
  name: z.string(),
  altitudeM: z.number().int().nullable(),
  /** Differs for every capture, so an image cache never hides a new one. */
  imageUrl: z.string(),
  /** `null` until the first capture is reported. */
  capturedAt: z.iso.datetime().nullable(),
});
export type Camera = z.infer<typeof cameraSchema>;

/** `GET /resorts/:id/cameras` */
export const cameraListSchema = z.array(cameraSchema);
