import { MINUTE_MS } from '@traccia/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { deleteExpiredRateLimits } from '../auth/rateLimits';
import { deleteExpiredAuthCodes } from '../auth/repository';
import type { AppDependencies } from '../dependencies';
import { deleteExpiredNotifications } from '../notifications/repository';

const CLEAN_UP_INTERVAL_MS = 10 * MINUTE_MS;

/** Queries ignore expired rows, so this only frees space. Instances may run it at the same time. */
export async function deleteExpiredRows({ db, clock }: AppDependencies): Promise<void> {
  const now = new Date(clock.getTime());
  await deleteExpiredAuthCodes(db, now);
  await deleteExpiredRateLimits(db, now);
  await deleteExpiredNotifications(db, now);
}

/** Returns a function that stops the schedule. */
export function scheduleCleanUp(dependencies: AppDependencies, log: FastifyBaseLogger): () => void {
  const timer = setInterval(() => {
    deleteExpiredRows(dependencies).catch((error) => log.error({ err: error }, 'clean-up failed'));
  }, CLEAN_UP_INTERVAL_MS);
  return () => clearInterval(timer);
}
