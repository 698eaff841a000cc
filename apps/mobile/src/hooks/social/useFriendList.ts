import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { User } from '@traccia/domain/accounts';
import { isPositionCurrent, type Friend, type FriendList } from '@traccia/domain/social';
import { useStore } from 'zustand';
import type { CachedCopy } from '../../services/api/QueryCache';
import { useCurrentTime } from '../useCurrentTime';
import { useResourceState, type ResourceState } from '../useResourceState';
import { useServices } from '../useServices';

const REFRESH_INTERVAL_MS = 30_000;

/** Applies the server's rules to a cached copy, which may predate a change of consent or be old. */
function restrictLocation(friend: Friend, user: User, currentT: number): Friend {
  const { location } = friend;
  if (!user.shareLocation) return { ...friend, isLocationShared: false, location: null };
  if (!location || isPositionCurrent(Date.parse(location.seenAt), currentT)) return friend;
  return { ...friend, location: { ...location, point: null } };
}

function useStoredFriendList(userId: string): CachedCopy<FriendList> | undefined {
  const stored = useStore(useServices().social.store, (state) => state.storedFriends);
  if (stored?.userId !== userId) return undefined;
  const friends = stored.friends.map((friend) => ({ ...friend, location: null }));
  return {
    value: { friends, incomingRequests: [], outgoingRequests: [] },
    receivedT: stored.receivedT,
  };
}

/** The friends and requests of `user`, refreshed while the screen is focused. */
export function useFriendList(user: User): ResourceState<FriendList> {
  const { social } = useServices();
  const currentT = useCurrentTime();
  const storedCopy = useStoredFriendList(user.id);
  const query = useQuery({
    ...social.friends.getQueryOptions(user.id),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const copy = query.data ?? (query.error ? storedCopy : undefined);
  const restrictedCopy = copy && {
    ...copy,
    value: {
      ...copy.value,
      friends: copy.value.friends.map((friend) => restrictLocation(friend, user, currentT)),
    },
  };
  return useResourceState(restrictedCopy, query);
}
