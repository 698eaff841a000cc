import { Camera as ExpoCamera, CameraView, type CameraCapturedPicture } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps } from '../camera';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.8;

async function saveResizedJpeg({ uri, width, height }: CameraCapturedPicture): Promise<string> {
  const size =
    width >= height
      ? { width: Math.min(width, MAX_SIDE_PX) }
      : { height: Math.min(height, MAX_SIDE_PX) };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return result.uri;
}

function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto requires a mounted camera view');
      return saveResizedJpeg(await viewRef.current.takePictureAsync());
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const nativeCamera: Camera = {
  async requestAccess() {
    const { granted } = await ExpoCamera.requestCameraPermissionsAsync();
    return granted;
  },
  Preview: CameraPreview,
};
