import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef, useImperativeHandle as mockUseImperativeHandle, type Ref } from 'react';
import type { CameraHandle } from '../camera';
import { nativeCamera } from './camera';

const mockTakePicture = jest.fn();
const mockSave = jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' }));
const mockResize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync: mockSave }) }));

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: ({ ref }: { ref: Ref<unknown> }) => {
    mockUseImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return null;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) },
}));

function takePhoto(size: { width: number; height: number }) {
  mockTakePicture.mockResolvedValue({ uri: 'file:///cache/original.jpg', ...size });
  const ref = createRef<CameraHandle>();
  render(<nativeCamera.Preview ref={ref} facing="back" onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current?.takePhoto();
}

it.each([
  { width: 4032, height: 3024, expectedSize: { width: 2048 } },
  { width: 3024, height: 4032, expectedSize: { height: 2048 } },
  { width: 1280, height: 960, expectedSize: { width: 1280 } },
])('resizes $width x $height to $expectedSize', async ({ expectedSize, ...size }) => {
  await takePhoto(size);
  expect(mockResize).toHaveBeenLastCalledWith(expectedSize);
});

it('resolves the URI of the resized JPEG', async () => {
  expect(await takePhoto({ width: 4032, height: 3024 })).toBe('file:///cache/resized.jpg');
  expect(mockSave).toHaveBeenLastCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('reports a refused permission', async () => {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
  expect(await nativeCamera.requestAccess()).toBe(false);
});
