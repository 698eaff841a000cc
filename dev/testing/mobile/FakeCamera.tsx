import type { Camera, CameraPreviewProps } from '@traccia/mobile/src/platform/camera';
import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The preview has the test id `camera-preview`. */
export class FakeCamera implements Camera {
  /** The user's answer to the permission prompt. */
  isAllowed = true;
  /** False makes the preview report an error when it mounts. */
  canStart = true;
  /** While set, `takePhoto` rejects with it. */
  captureError: Error | null = null;
  photoCount = 0;

  readonly Preview = createPreview(this);

  async requestAccess(): Promise<boolean> {
    return this.isAllowed;
  }

  async takePhoto(): Promise<string> {
    if (this.captureError) throw this.captureError;
    this.photoCount += 1;
    return `file:///cache/photo-${this.photoCount}.jpg`;
  }
}

function createPreview(camera: FakeCamera): Camera['Preview'] {
  return function FakeCameraPreview({ ref, ...props }: CameraPreviewProps): ReactElement {
    const reportStart = camera.canStart ? props.onReady : props.onError;
    useImperativeHandle(ref, () => ({ takePhoto: () => camera.takePhoto() }));
    useEffect(() => {
      reportStart();
    }, [reportStart]);
    return <View {...props} testID="camera-preview" />;
  };
}
