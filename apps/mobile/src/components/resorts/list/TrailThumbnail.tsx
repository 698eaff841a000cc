import { THUMBNAIL_SIZE, type TrailThumbnail as Thumbnail } from '@traccia/domain/resorts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { mapColors, radii } from '../../../theme';
import { Icon } from '../../ui';

const SIZE = 56;

export function TrailThumbnail({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      {thumbnail.length === 0 ? (
        <Icon name="material:image-filter-hdr" size={32} tint={mapColors.unrated} />
      ) : (
        <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
          {thumbnail.map(({ difficulty, path }) => (
            <Path
              key={difficulty}
              d={path}
              stroke={mapColors[difficulty ?? 'unrated']}
              strokeWidth={2.2}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: mapColors.background,
  },
});
