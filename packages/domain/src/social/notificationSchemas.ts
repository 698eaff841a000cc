import { z } from 'zod';

export const NOTIFICATION_PAGE_SIZE = 50;

const notificationSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  body: z.string(),
  /** The deep link to the notification's subject. */
  url: z.string(),
});
export type PendingNotification = z.infer<typeof notificationSchema>;

/** The notifications that no phone has acknowledged yet, oldest first. */
export const notificationListSchema = z.object({ notifications: z.array(notificationSchema) });

export const notificationAcknowledgmentSchema = z.object({
  ids: z.array(z.uuid()).min(1).max(NOTIFICATION_PAGE_SIZE),
});
