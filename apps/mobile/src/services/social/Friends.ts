import type { FetchQueryOptions } from '@tanstack/react-query';
import {
  friendListSchema,
  friendRequestResultSchema,
  type FriendList,
  type FriendRequest,
  type FriendRequestResult,
} from '@traccia/domain/social';
import type { SocialStore } from '../../store/socialStore';
import type { CachedCopy } from '../api/QueryCache';
import { CHALLENGES_QUERY_KEY, FRIENDS_QUERY_KEY } from '../api/queryKeys';
import type { CoreServices } from '../createCoreServices';

/** The friend routes of the API. Each change resolves once the visible lists show it. */
export class Friends {
  constructor(
    private readonly core: CoreServices,
    private readonly store: SocialStore,
  ) {}

  getQueryOptions(userId: string): FetchQueryOptions<CachedCopy<FriendList>> {
    return { queryKey: [FRIENDS_QUERY_KEY, userId], queryFn: () => this.fetchList(userId) };
  }

  async sendRequest(body: FriendRequest): Promise<FriendRequestResult> {
    const { api } = this.core;
    const result = await api.requestJson('POST', '/friend-requests', friendRequestResultSchema, {
      body,
    });
    await this.core.queryCache.invalidateQueries(FRIENDS_QUERY_KEY);
    return result;
  }

  acceptRequest(requesterId: string): Promise<void> {
    return this.sendChange('POST', `/friend-requests/${requesterId}/accept`);
  }

  declineRequest(requesterId: string): Promise<void> {
    return this.sendChange('POST', `/friend-requests/${requesterId}/decline`);
  }

  cancelRequest(addresseeId: string): Promise<void> {
    return this.sendChange('DELETE', `/friend-requests/${addresseeId}`);
  }

  async removeFriend(friendId: string): Promise<void> {
    await this.sendChange('DELETE', `/friends/${friendId}`);
    await this.core.queryCache.invalidateQueries(CHALLENGES_QUERY_KEY);
  }

  private async fetchList(userId: string): Promise<CachedCopy<FriendList>> {
    const { api, accountStore, platform } = this.core;
    const value = await api.requestJson('GET', '/friends', friendListSchema, { userId });
    const receivedT = platform.clock.getTime();
    if (accountStore.getState().user?.id === userId) {
      const friends = value.friends.map(({ location, ...friend }) => friend);
      this.store.setState({ storedFriends: { userId, friends, receivedT } });
    }
    return { value, receivedT };
  }

  /** A refusal means that the list is out of date, so it is refreshed in both cases. */
  private sendChange(method: 'POST' | 'DELETE', path: string): Promise<void> {
    return this.core.api
      .send(method, path)
      .finally(() => this.core.queryCache.invalidateQueries(FRIENDS_QUERY_KEY));
  }
}
