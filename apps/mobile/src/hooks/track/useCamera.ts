import { useNavigation } from '@react-navigation/native';
import { MAX_PHOTOS_PER_SESSION } from '@traccia/domain/sessions';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CameraHandle } from '../../platform/camera';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

export interface CameraControls {
  status: 'asking' | 'denied' | 'starting' | 'ready' | 'capturing' | 'failed';
  facing: 'back' | 'front';
  handleReady(): void;
  handleError(): void;
  flip(): void;
  retry(): void;
  takePhoto(handle: CameraHandle): Promise<void>;
}

export function useCamera(): CameraControls {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { recorder, platform } = useServices();
  const { camera, haptics } = platform;
  const [status, setStatus] = useState<CameraControls['status']>('asking');
  const [facing, setFacing] = useState<CameraControls['facing']>('back');

  const requestAccess = useCallback(() => {
    camera.requestAccess().then(
      (isAllowed) => setStatus(isAllowed ? 'starting' : 'denied'),
      () => setStatus('failed'),
    );
  }, [camera]);
  useEffect(requestAccess, [requestAccess]);

  async function takePhoto(handle: CameraHandle): Promise<void> {
    setStatus('capturing');
    haptics.play('impact');
    const result = await handle
      .takePhoto()
      .then((uri) => recorder.addPhoto(uri))
      .catch(() => 'failed' as const);
    setStatus('ready');
    showToast(
      t(`track.camera.${result}`, { count: MAX_PHOTOS_PER_SESSION }),
      result === 'added' ? 'success' : 'error',
    );
    if (result === 'added' && navigation.isFocused()) navigation.goBack();
  }

  return {
    status,
    facing,
    handleReady: useCallback(() => setStatus('ready'), []),
    handleError: useCallback(() => setStatus('failed'), []),
    flip: () => setFacing(facing === 'back' ? 'front' : 'back'),
    retry: requestAccess,
    takePhoto,
  };
}
