import type { FastifyBaseLogger } from 'fastify';
import { findUserById } from '../accounts/repository';
import type { AppDependencies } from '../dependencies';
import type { NotificationEvent } from './events';
import { formatNotification } from './texts';

async function sendNotification(
  { db, pushSender }: AppDependencies,
  event: NotificationEvent,
): Promise<void> {
  const recipient = await findUserById(db, event.recipientId);
  const actor = await findUserById(db, event.actorId);
  if (!recipient || !actor) return;

  const isChallengeEvent = 'challengeId' in event;
  const isEnabled = isChallengeEvent ? recipient.notifyChallenges : recipient.notifyFriendRequests;
  if (!isEnabled) return;

  const { title, body } = formatNotification(event, recipient, actor.username);
  const url = isChallengeEvent
    ? `traccia://challenges/${event.challengeId}`
    : 'traccia://friends?section=friends';
  await pushSender.send(recipient.id, title, body, { url, actorId: actor.id });
}

/** Call it after the action has committed. It logs a failure and never rejects. */
export async function sendNotifications(
  dependencies: AppDependencies,
  log: FastifyBaseLogger,
  events: readonly NotificationEvent[],
): Promise<void> {
  for (const event of events) {
    try {
      await sendNotification(dependencies, event);
    } catch (error) {
      log.error({ err: error, type: event.type }, 'failed to send a notification');
    }
  }
}
