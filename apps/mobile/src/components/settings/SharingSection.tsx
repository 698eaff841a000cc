import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthSync } from '../../hooks/journal/useHealthSync';
import { useAccountSwitch } from '../../hooks/settings/useAccountSwitch';
import { CardGroup, ListRow, Notice, SectionLabel, SwitchRow } from '../ui';
import { NotificationsSheet } from './NotificationsSheet';

export function SharingSection(): ReactElement {
  const { t } = useTranslation();
  const healthSync = useHealthSync();
  const shareLocation = useAccountSwitch('shareLocation');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SectionLabel title={t('settings.sharing')} />
      {healthSync.failure && (
        <Notice tone="error" message={t(`settings.healthFailures.${healthSync.failure}`)} />
      )}
      <CardGroup>
        <SwitchRow
          icon="heart"
          tone="error"
          title={t('settings.health')}
          subtitle={t('settings.healthHint')}
          isOn={healthSync.isOn}
          isDisabled={healthSync.isPending}
          onChange={healthSync.setIsOn}
        />
        <SwitchRow
          icon="location"
          tone="success"
          title={t('settings.shareLocation')}
          subtitle={t('settings.shareLocationHint')}
          {...shareLocation}
        />
        <ListRow
          icon="notifications"
          tone="warning"
          title={t('settings.notifications')}
          subtitle={t('settings.notificationsHint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </CardGroup>
      {isSheetOpen && <NotificationsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
