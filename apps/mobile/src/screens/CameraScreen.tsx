import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraViewfinder } from '../components/track/CameraViewfinder';
import { EmptyState, Screen, ScrollContent, StackHeader } from '../components/ui';
import { useCamera } from '../hooks/track/useCamera';
import { useServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/routes';

export function CameraScreen({ navigation }: RootScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices().platform;
  const controls = useCamera();
  if (controls.status !== 'denied' && controls.status !== 'failed')
    return <CameraViewfinder controls={controls} />;

  function openSettings(): void {
    navigation.goBack();
    void links.openSystemSettings();
  }

  const state =
    controls.status === 'denied'
      ? {
          title: t('track.camera.deniedTitle'),
          message: t('track.camera.deniedMessage'),
          action: { label: t('common.openSettings'), onPress: openSettings },
        }
      : {
          title: t('track.camera.errorTitle'),
          message: t('track.camera.errorMessage'),
          action: { label: t('common.retry'), onPress: controls.retry },
        };
  return (
    <Screen>
      <StackHeader title={t('track.camera.open')} />
      <ScrollContent>
        <EmptyState
          icon="camera-outline"
          tone="warning"
          {...state}
          secondaryAction={{ label: t('track.camera.back'), onPress: () => navigation.goBack() }}
        />
      </ScrollContent>
    </Screen>
  );
}
