import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Resolves the URI of a resized JPEG in the cache directory. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  onReady(): void;
  onError(): void;
}

export interface Camera {
  /** Resolves whether the user allows the camera. */
  requestAccess(): Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
