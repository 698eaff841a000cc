import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDayOutline } from '../../hooks/journal/useDayOutline';
import type { SavedDay } from '../../hooks/journal/useJournal';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme';
import { Icon } from '../ui';
import { RouteOutlineDrawing } from './RouteOutlineDrawing';

const THUMBNAIL_SIZE = 54;
const DRAWING_SIZE = 44;

/** Reads its own outline, so that the journal loads those of the visible rows only. */
export function DayThumbnail({ day }: { day: SavedDay }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const outline = useDayOutline(day);
  return (
    <View aria-hidden style={styles.thumbnail}>
      {outline?.length === 0 && <Icon name="material:ski" size={26} color="primary" />}
      {outline && outline.length > 0 && (
        <RouteOutlineDrawing
          outline={outline}
          width={DRAWING_SIZE}
          height={DRAWING_SIZE}
          color={colors.primary}
          strokeWidth={1.4}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
}));
