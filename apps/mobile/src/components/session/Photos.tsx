import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, FlatList, StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { mapColors, radii, spacing } from '../../theme';
import { Icon, ImageViewer, SectionHeading, Touchable } from '../ui';

const MARKER_Z_INDEX = 50;
/** More markers would hide the route, and each decodes a full-size photo. */
const MAX_MARKER_COUNT = 12;
const MARKER_ANCHOR = { x: 0.5, y: 1 };

export interface SessionPhoto {
  id: string;
  /** `null` for a photo taken before the first point. */
  lat: number | null;
  lon: number | null;
  takenT: number;
  /** `null` while the file is not on this phone. */
  uri: string | null;
}

interface PhotoListProps {
  photos: readonly SessionPhoto[];
  timeZone: string;
  onPhotoPress?(index: number): void;
}

interface ThumbnailProps {
  uri: string | null;
  style: ViewStyle;
  onLoad?(): void;
}

function Thumbnail({ uri, style, onLoad }: ThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.surfaceVariant }, style]}>
      <Icon name="image-outline" color="onSurfaceVariant" />
      {uri && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          fadeDuration={0}
          onLoad={onLoad}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface PhotoMarkerProps {
  photo: SessionPhoto;
  timeZone: string;
  onPress?(): void;
}

function PhotoMarker({
  photo: { lat, lon, takenT, uri },
  timeZone,
  onPress,
}: PhotoMarkerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { Marker } = useServices().platform.map;
  const [isLoaded, setIsLoaded] = useState(false);
  if (lat === null || lon === null) return null;
  return (
    <Marker
      point={{ lat, lon }}
      anchor={MARKER_ANCHOR}
      contentKey={isLoaded ? 'loaded' : 'loading'}
      zIndex={MARKER_Z_INDEX}
      accessibilityLabel={t('session.photos.label', { time: formatTime(takenT, timeZone) })}
      onPress={onPress}
      testID="photo-marker"
    >
      <View style={styles.marker}>
        <View style={styles.markerTip} />
        <Thumbnail uri={uri} style={styles.markerImage} onLoad={() => setIsLoaded(true)} />
      </View>
    </Marker>
  );
}

/** For use inside a map view. Of many photos it marks an even sample that includes the latest. */
export function PhotoMarkers({ photos, timeZone, onPhotoPress }: PhotoListProps): ReactElement {
  const stride = Math.ceil(photos.length / MAX_MARKER_COUNT);
  const markedPhotos = photos.filter((_photo, index) => (photos.length - 1 - index) % stride === 0);
  return (
    <>
      {markedPhotos.map((photo) => (
        <PhotoMarker
          key={photo.id}
          photo={photo}
          timeZone={timeZone}
          onPress={onPhotoPress && (() => onPhotoPress(photos.indexOf(photo)))}
        />
      ))}
    </>
  );
}

export function PhotoStrip({
  photos,
  timeZone,
  onPhotoPress,
}: PhotoListProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (photos.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('session.photos.title')} />
      <FlatList
        horizontal
        data={photos}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t('session.photos.label', { time: formatTime(item.takenT, timeZone) })}
            onPress={() => onPhotoPress?.(index)}
            testID="photo-thumbnail"
          >
            <Thumbnail uri={item.uri} style={styles.stripImage} />
          </Touchable>
        )}
      />
    </>
  );
}

interface PhotoViewerProps extends Omit<PhotoListProps, 'onPhotoPress'> {
  initialIndex: number;
  onClose(): void;
  renderAction?(photoId: string): ReactNode;
}

export function PhotoViewer({
  photos,
  timeZone,
  initialIndex,
  onClose,
  renderAction,
}: PhotoViewerProps): ReactElement {
  const { formatTime, formatDate } = useFormatters();
  const images = photos.map(({ id, uri, takenT }) => ({
    id,
    uri,
    title: formatTime(takenT, timeZone),
    subtitle: formatDate(takenT, 'dayMonthYear', timeZone),
  }));
  return (
    <ImageViewer
      images={images}
      initialIndex={initialIndex}
      onClose={onClose}
      renderAction={({ id }) => renderAction?.(id)}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  marker: { width: 44, height: 50, alignItems: 'center' },
  markerImage: {
    width: 44,
    height: 44,
    borderRadius: 10,
    borderWidth: 2.5,
    borderColor: mapColors.casing,
  },
  markerTip: {
    position: 'absolute',
    bottom: 2,
    width: 12,
    height: 12,
    backgroundColor: mapColors.casing,
    transform: [{ rotate: '45deg' }],
  },
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  stripImage: { width: 116, height: 104, borderRadius: radii.control },
});
