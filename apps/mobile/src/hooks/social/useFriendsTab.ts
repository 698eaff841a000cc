import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { User } from '@traccia/domain/accounts';
import type { Challenge, FriendList } from '@traccia/domain/social';
import { useStore } from 'zustand';
import type { QueuedChallenge } from '../../store/socialStore';
import type { ResourceState } from '../useResourceState';
import { useServices } from '../useServices';
import { useChallengeList } from './useChallenges';
import { useFriendList } from './useFriendList';

interface FriendsTab {
  friendList: ResourceState<FriendList>;
  challengeList: ResourceState<Challenge[]>;
  queuedChallenges: QueuedChallenge[];
  openChallengeCount: number;
  isNotificationAccessDenied: boolean;
}

export function useFriendsTab(user: User): FriendsTab {
  const { social } = useServices();
  const isFocused = useIsFocused();
  const friendList = useFriendList(user);
  const challengeList = useChallengeList(user.id);
  const allQueuedChallenges = useStore(social.store, (state) => state.queuedChallenges);

  // The system prompt appears once there is someone to hear from.
  const hasContacts = Object.values(friendList.copy?.value ?? {}).some((users) => users.length > 0);
  const notificationAccess = useQuery({
    queryKey: ['notificationAccess'],
    queryFn: () => social.notificationPoller.checkAccess(),
    enabled: isFocused && hasContacts && (user.notifyChallenges || user.notifyFriendRequests),
  });

  const challenges = challengeList.copy?.value ?? [];
  return {
    friendList,
    challengeList,
    // A challenge whose response was lost is both queued and on the server.
    queuedChallenges: allQueuedChallenges.filter(
      (queued) => queued.userId === user.id && !challenges.some(({ id }) => id === queued.id),
    ),
    openChallengeCount: challenges.filter(({ state }) => state === 'open').length,
    isNotificationAccessDenied: user.notifyChallenges && notificationAccess.data === false,
  };
}
