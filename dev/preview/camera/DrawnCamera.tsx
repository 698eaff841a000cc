import type { Camera, CameraPreviewProps } from '@traccia/mobile/src/platform/camera';
import { type ReactElement, useEffect, useImperativeHandle, useState } from 'react';
import { drawMountainScene, SCENE_SIZE } from './drawMountainScene';

/** A camera that looks at a drawn mountain scene, another one after each photo. */
export class DrawnCamera implements Camera {
  /** The user's answer to the permission prompt. */
  isAllowed = true;

  readonly Preview = DrawnCameraPreview;

  async requestAccess(): Promise<boolean> {
    return this.isAllowed;
  }
}

let photoCount = 0;

function drawNextPhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), SCENE_SIZE);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2d canvas context');
  drawMountainScene(context, photoCount);
  return canvas.toDataURL('image/jpeg', 0.85);
}

function countPhoto(): void {
  photoCount += 1;
}

function DrawnCameraPreview({ ref, facing, onReady }: CameraPreviewProps): ReactElement {
  const [photoUri, setPhotoUri] = useState(drawNextPhoto);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      countPhoto();
      setPhotoUri(drawNextPhoto());
      return photoUri;
    },
  }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return (
    <img
      src={photoUri}
      alt=""
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        scale: facing === 'front' ? '-1 1' : undefined,
      }}
    />
  );
}
