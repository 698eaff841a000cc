import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFriendsMap, type LocatedFriend } from '../../hooks/social/useFriendsMap';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { MapHandle } from '../../platform/map';
import { FLOATING_SHADOW, mapColors, radii, spacing } from '../../theme';
import { MapAttribution } from '../map/MapAttribution';
import { TrailMapLayer } from '../map/TrailMapLayer';
import { Icon, Row, Text, Touchable } from '../ui';
import { FriendMarker } from './FriendMarker';

export const MAP_CARD_HEIGHT = 176;

/** The resort of the most recently seen friend. `friends` is not empty. */
export function FriendsMapCard({ friends }: { friends: LocatedFriend[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { map } = useServices().platform;
  const mapRef = useRef<MapHandle>(null);
  const latestFriend = friends[0]!;
  const { resortName } = latestFriend.location;
  const { trailMaps, bounds } = useFriendsMap(friends, latestFriend);

  const { minLat, minLon, maxLat, maxLon } = bounds;
  useEffect(() => {
    mapRef.current?.fitBounds({ minLat, minLon, maxLat, maxLon });
  }, [minLat, minLon, maxLat, maxLon]);

  return (
    <View style={styles.container}>
      <View style={[styles.card, { borderColor: colors.outline }]}>
        <map.View
          ref={mapRef}
          initialBounds={bounds}
          isInteractive={false}
          accessibilityLabel={t('social.map.label', { resort: resortName })}
        >
          <TrailMapLayer trailMaps={trailMaps} />
          {friends.map((friend) => (
            <FriendMarker key={friend.id} friend={friend} />
          ))}
        </map.View>
        <Touchable
          aria-label={t('social.map.open')}
          style={styles.overlay}
          onPress={() => navigation.navigate('FriendsMap')}
        >
          <Row gap="xs" style={[styles.caption, { backgroundColor: colors.surface }]}>
            <Text variant="caption" numberOfLines={1} style={styles.resortName}>
              {resortName}
            </Text>
            <Icon name="expand" size={13} />
          </Row>
        </Touchable>
      </View>
      <MapAttribution trailMaps={trailMaps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  card: {
    height: MAP_CARD_HEIGHT,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: mapColors.background,
  },
  overlay: { position: 'absolute', inset: 0, alignItems: 'flex-end', padding: spacing.sm },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    boxShadow: FLOATING_SHADOW,
  },
  resortName: { flexShrink: 1 },
});
