import { calculateBounds, expandBounds, type GeoBounds, type GeoPoint } from '@traccia/domain/geo';
import type { Friend, FriendLocation } from '@traccia/domain/social';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { useResortTrailMaps } from '../resorts/useResortTrailMaps';

const MAP_MARGIN_M = 1100;

export interface LocatedFriend extends Friend {
  location: FriendLocation & { point: GeoPoint };
}

export function hasCurrentPosition(friend: Friend): friend is LocatedFriend {
  return Boolean(friend.location?.point);
}

interface FriendsMap {
  /** The trail map of the resort, once it has loaded. */
  trailMaps: TrailMap[];
  /** Contains every friend at the resort. */
  bounds: GeoBounds;
}

/** The map around the resort of `focusedFriend`, who is one of `friends`. */
export function useFriendsMap(
  friends: readonly LocatedFriend[],
  focusedFriend: LocatedFriend,
): FriendsMap {
  const { resortId } = focusedFriend.location;
  const trailMaps = useResortTrailMaps(resortId);
  const points = friends
    .filter(({ location }) => location.resortId === resortId)
    .map(({ location }) => location.point);
  return {
    trailMaps,
    bounds: expandBounds(calculateBounds(points)!, MAP_MARGIN_M),
  };
}
