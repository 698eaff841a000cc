import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CameraControls } from '../../hooks/track/useCamera';
import { useRecordingState } from '../../hooks/track/useRecordingState';
import { useServices } from '../../hooks/useServices';
import { ThemeContext } from '../../hooks/useTheme';
import type { CameraHandle } from '../../platform/camera';
import { darkTheme, LARGE_TOUCH_TARGET_SIZE, radii, spacing } from '../../theme';
import { FloatingPill, IconButton, Row, Touchable } from '../ui';

const SHUTTER_SIZE = 84;
const { colors } = darkTheme;

/** Dark in both themes, like every camera. */
export function CameraViewfinder({ controls }: { controls: CameraControls }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { Preview } = useServices().platform.camera;
  const cameraRef = useRef<CameraHandle>(null);
  const isRecording = useRecordingState((state) => state.status === 'recording');
  const { status } = controls;

  return (
    <ThemeContext value={darkTheme}>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.preview}>
          {status !== 'asking' && (
            <Preview
              ref={cameraRef}
              facing={controls.facing}
              onReady={controls.handleReady}
              onError={controls.handleError}
            />
          )}
          {isRecording && (
            <View style={styles.status}>
              <FloatingPill
                icon="ellipse"
                iconColor="error"
                label={t('track.camera.stillRecording')}
              />
            </View>
          )}
        </View>
        <Row justify="space-between" style={styles.controls}>
          <IconButton
            icon="close"
            size={LARGE_TOUCH_TARGET_SIZE}
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
          <Touchable
            aria-label={t('track.camera.shutter')}
            disabled={status !== 'ready'}
            onPress={() => cameraRef.current && void controls.takePhoto(cameraRef.current)}
            style={styles.shutter}
          >
            <View style={styles.shutterCenter}>
              {status !== 'ready' && <ActivityIndicator aria-hidden color={colors.background} />}
            </View>
          </Touchable>
          <IconButton
            icon="camera-reverse-outline"
            size={LARGE_TOUCH_TARGET_SIZE}
            label={t('track.camera.flip')}
            isDisabled={status !== 'ready'}
            onPress={controls.flip}
          />
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  preview: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  status: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
  controls: { padding: spacing.xl },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.onSurface,
  },
  shutterCenter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onSurface,
  },
});
