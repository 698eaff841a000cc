import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFriendsMap, type LocatedFriend } from '../../hooks/social/useFriendsMap';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useServices } from '../../hooks/useServices';
import type { MapHandle } from '../../platform/map';
import { mapColors, spacing } from '../../theme';
import { MapAttribution } from '../map/MapAttribution';
import { PositionMarker } from '../map/PositionMarker';
import { TrailMapLayer } from '../map/TrailMapLayer';
import { Chip, ChipRow } from '../ui';
import { FriendMarker } from './FriendMarker';
import { FriendRow } from './FriendRow';

const MAP_PADDING = { top: spacing.xl, right: spacing.xl, bottom: spacing.xl, left: spacing.xl };

interface FriendsMapProps {
  /** At least one. */
  friends: LocatedFriend[];
  initialFriendId: string | undefined;
}

export function FriendsMap({ friends, initialFriendId }: FriendsMapProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { map } = useServices().platform;
  const { position } = useCurrentPosition(useIsFocused());
  const mapRef = useRef<MapHandle>(null);
  // The order of `friends` changes with each new position, so the default is fixed on mount.
  const [selectedId, setSelectedId] = useState(initialFriendId ?? friends[0]!.id);
  const selectedFriend = friends.find(({ id }) => id === selectedId) ?? friends[0]!;
  const { resortId, resortName } = selectedFriend.location;
  const { trailMaps, bounds } = useFriendsMap(friends, selectedFriend);
  const friendsByName = [...friends].sort((first, second) =>
    first.username.localeCompare(second.username),
  );

  function selectFriend({ id, location }: LocatedFriend): void {
    setSelectedId(id);
    if (location.resortId === resortId) mapRef.current?.centerOn(location.point);
  }

  return (
    <>
      <View style={styles.map}>
        <map.View
          key={resortId}
          ref={mapRef}
          initialBounds={bounds}
          padding={MAP_PADDING}
          accessibilityLabel={t('social.map.label', { resort: resortName })}
        >
          <TrailMapLayer trailMaps={trailMaps} />
          {friends.map((friend) => (
            <FriendMarker
              key={friend.id}
              friend={friend}
              hasLabel
              isSelected={friend === selectedFriend}
              onPress={() => selectFriend(friend)}
            />
          ))}
          {position && <PositionMarker point={position} />}
        </map.View>
      </View>
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <FriendRow friend={selectedFriend} onPress={() => selectFriend(selectedFriend)} />
        {friends.length > 1 && (
          <ChipRow>
            {friendsByName.map((friend) => (
              <Chip
                key={friend.id}
                role="radio"
                label={friend.username}
                isSelected={friend === selectedFriend}
                onPress={() => selectFriend(friend)}
              />
            ))}
          </ChipRow>
        )}
        <MapAttribution trailMaps={trailMaps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: mapColors.background },
  panel: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
