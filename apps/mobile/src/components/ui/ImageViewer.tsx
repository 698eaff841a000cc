import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeContext } from '../../hooks/useTheme';
import { darkTheme, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';
import { ZoomableImage } from './ZoomableImage';

export interface ViewerImage {
  id: string;
  uri: string | null;
  title: string;
  subtitle?: string;
}

interface ImageViewerProps {
  images: readonly ViewerImage[];
  initialIndex: number;
  onClose(): void;
  /** A button for the top right corner. */
  renderAction?(image: ViewerImage): ReactNode;
}

/** Full-screen images with swipe and zoom, dark in both themes. Mount it to open it. */
export function ImageViewer({
  images,
  initialIndex,
  onClose,
  renderAction,
}: ImageViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const lastIndex = images.length - 1;
  const index = Math.min(requestedIndex, lastIndex);
  const image = images[index];
  if (!image) return null;

  const moveBy = (step: number): void =>
    setRequestedIndex(Math.max(0, Math.min(index + step, lastIndex)));

  return (
    <Overlay label={image.title} justify="center" onClose={onClose}>
      <ThemeContext value={darkTheme}>
        <StatusBar style="light" />
        <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Row gap="md" style={styles.bar}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <View style={styles.titles}>
              <Text variant="heading" role="heading" numberOfLines={2}>
                {image.title}
              </Text>
              {image.subtitle ? <Text variant="secondary">{image.subtitle}</Text> : null}
            </View>
            {renderAction?.(image)}
          </Row>
          <ZoomableImage
            key={`${image.id} ${image.uri}`}
            uri={image.uri}
            label={image.title}
            onSwipe={moveBy}
          />
          {lastIndex > 0 && (
            <Row justify="space-between" style={styles.bar}>
              <IconButton
                icon="chevron-back"
                label={t('common.previous')}
                isDisabled={index === 0}
                onPress={() => moveBy(-1)}
              />
              <Text variant="secondary">
                {t('common.position', { number: index + 1, total: images.length })}
              </Text>
              <IconButton
                icon="chevron-forward"
                label={t('common.next')}
                isDisabled={index === lastIndex}
                onPress={() => moveBy(1)}
              />
            </Row>
          )}
        </View>
      </ThemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkTheme.colors.background },
  bar: { padding: spacing.lg },
  titles: { flex: 1 },
});
