import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { challengeListSchema, challengeSchema, type Challenge } from '@traccia/domain/social';
import type { z } from 'zod';
import { CHALLENGES_QUERY_KEY } from '../../services/api/queryKeys';
import { useCurrentTime } from '../useCurrentTime';
import { useResourceState, type ResourceState } from '../useResourceState';
import { useServices } from '../useServices';

/** A cached challenge can pass its expiry. */
function applyExpiry(challenge: Challenge, currentT: number): Challenge {
  const isExpired = challenge.state === 'open' && Date.parse(challenge.expiresAt) <= currentT;
  return isExpired ? { ...challenge, state: 'expired', endedAt: challenge.expiresAt } : challenge;
}

function useChallengeResource<Body, Value>(
  userId: string,
  path: string,
  schema: z.ZodType<Body>,
  select: (body: Body, currentT: number) => Value,
): ResourceState<Value> {
  const { api, platform } = useServices();
  const currentT = useCurrentTime();
  const query = useQuery({
    queryKey: [CHALLENGES_QUERY_KEY, userId, path],
    queryFn: async () => ({
      body: await api.requestJson('GET', path, schema, { userId }),
      receivedT: platform.clock.getTime(),
    }),
    enabled: useIsFocused(),
  });
  const { data } = query;
  const copy = data && { value: select(data.body, currentT), receivedT: data.receivedT };
  return useResourceState(copy, query);
}

export function useChallengeList(userId: string): ResourceState<Challenge[]> {
  return useChallengeResource(
    userId,
    '/challenges',
    challengeListSchema,
    ({ challenges }, currentT) => challenges.map((challenge) => applyExpiry(challenge, currentT)),
  );
}

export function useChallenge(userId: string, challengeId: string): ResourceState<Challenge> {
  const path = `/challenges/${encodeURIComponent(challengeId)}`;
  return useChallengeResource(userId, path, challengeSchema, applyExpiry);
}
