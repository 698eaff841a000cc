import PQueue from 'p-queue';
import type { QueuedChallenge, SocialStore } from '../../store/socialStore';
import { ApiError } from '../api/ApiError';
import { CHALLENGES_QUERY_KEY } from '../api/queryKeys';
import type { CoreServices } from '../createCoreServices';
import type { Journal } from '../journal';

/** The statuses with which the API refuses a challenge for good. Any other failure is retried. */
const REJECTION_STATUSES = [400, 404, 409, 422];

export type ChallengeDraft = Omit<QueuedChallenge, 'id' | 'rejectionCode'>;

type SendResult = { status: 'sent' | 'queued' } | { status: 'rejected'; code: string };

/** Holds each challenge until its session has been uploaded and the server has answered. */
export class ChallengeQueue {
  private readonly requestQueue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly core: CoreServices,
    private readonly store: SocialStore,
    private readonly journal: Pick<Journal, 'findSession'>,
  ) {}

  /** Sends `draft` now if it can. A rejected draft is not kept, since the caller shows the reason. */
  submit(draft: ChallengeDraft): Promise<SendResult> {
    const challenge = { ...draft, id: this.core.platform.device.createUuid(), rejectionCode: null };
    this.updateChallenges((challenges) => [...challenges, challenge]);
    return this.requestQueue.add(
      async () => {
        const result = await this.send(challenge);
        if (result.status !== 'queued') this.discard(challenge.id);
        return result;
      },
      { throwOnTimeout: true },
    );
  }

  /** Sends the signed-in user's challenges. A rejected one stays until the user discards it. */
  flush(): Promise<void> {
    return this.requestQueue.add(async () => {
      const userId = this.core.accountStore.getState().user?.id;
      const pendingChallenges = this.store
        .getState()
        .queuedChallenges.filter((queued) => queued.userId === userId && !queued.rejectionCode);
      for (const challenge of pendingChallenges) {
        const result = await this.send(challenge);
        if (result.status === 'sent') this.discard(challenge.id);
        if (result.status === 'rejected') this.markRejected(challenge.id, result.code);
      }
    });
  }

  discard(challengeId: string): void {
    this.updateChallenges((challenges) => challenges.filter(({ id }) => id !== challengeId));
  }

  discardAll(userId: string): void {
    this.updateChallenges((challenges) => challenges.filter((queued) => queued.userId !== userId));
  }

  private async send({ id, userId, request }: QueuedChallenge): Promise<SendResult> {
    const { api, queryCache } = this.core;
    try {
      const session = await this.journal.findSession(userId, request.sessionId);
      if (!session) return { status: 'rejected', code: 'session_not_found' };
      if (!session.synced) {
        const isRefused = session.uploadState === 'rejected';
        return isRefused
          ? { status: 'rejected', code: 'session_ineligible' }
          : { status: 'queued' };
      }
      await api.send('PUT', `/challenges/${id}`, { body: request, userId });
    } catch (error) {
      const isRejected =
        error instanceof ApiError && REJECTION_STATUSES.includes(error.status ?? 0);
      return isRejected && error.code
        ? { status: 'rejected', code: error.code }
        : { status: 'queued' };
    }
    await queryCache.invalidateQueries(CHALLENGES_QUERY_KEY);
    return { status: 'sent' };
  }

  private markRejected(challengeId: string, rejectionCode: string): void {
    this.updateChallenges((challenges) =>
      challenges.map((queued) =>
        queued.id === challengeId ? { ...queued, rejectionCode } : queued,
      ),
    );
  }

  private updateChallenges(update: (challenges: QueuedChallenge[]) => QueuedChallenge[]): void {
    this.store.setState(({ queuedChallenges }) => ({ queuedChallenges: update(queuedChallenges) }));
  }
}
