import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    sequenceNumber: Generated<number>;
    userId: string;
    actorId: string;
    title: string;
    body: string;
    url: string;
    expiresAt: Date;
  };
}
