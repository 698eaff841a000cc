import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocatedFriend } from '../../hooks/social/useFriendsMap';
import { useServices } from '../../hooks/useServices';
import { applyOpacity, lightTheme, mapColors, radii } from '../../theme';
import { getAvatarTone, Text } from '../ui';

const Z_INDEX = 50;
const LABEL_HEIGHT = 18;

interface FriendMarkerProps {
  friend: LocatedFriend;
  isSelected?: boolean;
  /** Adds the username, since two friends can share an initial. */
  hasLabel?: boolean;
  onPress?(): void;
}

export function FriendMarker({
  friend,
  isSelected = false,
  hasLabel = false,
  onPress,
}: FriendMarkerProps): ReactElement {
  const { Marker } = useServices().platform.map;
  const { username, location } = friend;
  // The map is light in both themes.
  const color = lightTheme.tones[getAvatarTone(username)].foreground;
  return (
    <Marker
      point={location.point}
      contentKey={`${username} ${isSelected}`}
      zIndex={isSelected ? Z_INDEX + 1 : Z_INDEX}
      accessibilityLabel={username}
      onPress={onPress}
      testID={`friend-marker-${username}`}
    >
      <View style={hasLabel && styles.labeledMarker}>
        <View style={[styles.halo, isSelected && { backgroundColor: applyOpacity(color, 0.3) }]}>
          <View style={[styles.disc, { backgroundColor: color }]}>
            <Text variant="bodyStrong" allowFontScaling={false} style={styles.initial}>
              {username.charAt(0).toUpperCase()}
            </Text>
          </View>
        </View>
        {hasLabel && (
          <Text variant="caption" allowFontScaling={false} style={styles.label}>
            {username}
          </Text>
        )}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  // The padding balances the label, so that the disc is the marker's centre.
  labeledMarker: { alignItems: 'center', paddingTop: LABEL_HEIGHT },
  label: {
    lineHeight: LABEL_HEIGHT,
    paddingHorizontal: 6,
    borderRadius: 6,
    overflow: 'hidden',
    color: mapColors.label,
    backgroundColor: mapColors.casing,
  },
  halo: { padding: 8, borderRadius: radii.pill },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: mapColors.casing,
  },
  initial: { color: mapColors.casing },
});
