import type { User } from '@traccia/domain/accounts';
import {
  isPositionCurrent,
  type Friend,
  type FriendList,
  type FriendLocation,
  type PublicUser,
} from '@traccia/domain/social';
import type { AppDependencies } from '../dependencies';
import { listPositions, type ResortPosition } from './positionRepository';
import { listContacts, type Contact } from './repository';

function mapContact({ id, username }: Contact): PublicUser {
  return { id, username };
}

function mapPosition(position: ResortPosition, currentT: number): FriendLocation {
  const { resortId, resortName, lat, lon, recordedAt } = position;
  return {
    resortId,
    resortName,
    seenAt: recordedAt.toISOString(),
    point: isPositionCurrent(recordedAt.getTime(), currentT) ? { lat, lon } : null,
  };
}

function getSeenTime({ location }: Friend): number {
  return location ? Date.parse(location.seenAt) : 0;
}

export async function getFriendList(
  { db, clock }: AppDependencies,
  viewer: User,
): Promise<FriendList> {
  const contacts = await listContacts(db, viewer.id);
  const accepted = contacts.filter(({ status }) => status === 'accepted');
  const pending = contacts.filter(({ status }) => status === 'pending');

  const sharingIds = accepted
    .filter((friend) => viewer.shareLocation && friend.shareLocation)
    .map(({ id }) => id);
  const positions = await listPositions(db, sharingIds);
  const locations = new Map(
    positions.map((position) => [position.userId, mapPosition(position, clock.getTime())]),
  );

  const friends = accepted.map((friend) => ({
    ...mapContact(friend),
    isLocationShared: sharingIds.includes(friend.id),
    location: locations.get(friend.id) ?? null,
  }));
  return {
    friends: friends.sort((first, second) => getSeenTime(second) - getSeenTime(first)),
    incomingRequests: pending.filter((row) => row.requesterId !== viewer.id).map(mapContact),
    outgoingRequests: pending.filter((row) => row.requesterId === viewer.id).map(mapContact),
  };
}
