import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../../hooks/useTheme';
import { spacing } from '../../../theme';
import { Badge, Card, Icon, Text, type ViewerImage } from '../../ui';

interface CameraTileProps {
  still: ViewerImage & { isStale: boolean };
  isWide: boolean;
  onPress(): void;
}

export function CameraTile({ still, isWide, onPress }: CameraTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Card onPress={onPress} style={[styles.tile, isWide && styles.wideTile]} testID="camera-tile">
      <View style={styles.picture}>
        {still.uri === null || hasFailed ? (
          <>
            <Icon name="videocam-off-outline" size={26} color="onSurfaceVariant" />
            <Text variant="secondary" align="center">
              {t('common.imageUnavailable')}
            </Text>
          </>
        ) : (
          <Image
            source={{ uri: still.uri }}
            accessibilityLabel=""
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {still.title}
        </Text>
        <Text variant="secondary">{still.subtitle}</Text>
        {still.isStale && (
          <Badge tone="warning" icon="time-outline" label={t('resorts.cameras.stale')} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: { flexBasis: '40%', flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  wideTile: { flexBasis: '100%' },
  picture: {
    aspectRatio: 16 / 10,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
  caption: { alignItems: 'flex-start', gap: 2, padding: spacing.md },
}));
