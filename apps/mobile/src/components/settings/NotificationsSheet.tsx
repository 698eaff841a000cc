import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountSwitch } from '../../hooks/settings/useAccountSwitch';
import { useServices } from '../../hooks/useServices';
import { Button, CardGroup, Notice, Sheet, SwitchRow, Text } from '../ui';

export function NotificationsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { notifications, links } = useServices().platform;
  const challenges = useAccountSwitch('notifyChallenges');
  const friendRequests = useAccountSwitch('notifyFriendRequests');
  const isAnyOn = challenges.isOn || friendRequests.isOn;
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(() => {
    if (isAnyOn) notifications.requestAccess().then(setIsAllowed, () => setIsAllowed(false));
  }, [isAnyOn, notifications]);

  return (
    <Sheet isVisible title={t('settings.notifications')} onClose={onClose}>
      {isAnyOn && !isAllowed && (
        <>
          <Notice icon="notifications-off-outline" message={t('settings.notificationsDenied')} />
          <Button
            variant="secondary"
            size="small"
            label={t('common.openSettings')}
            onPress={() => links.openSystemSettings()}
          />
        </>
      )}
      <CardGroup>
        <SwitchRow
          icon="flash"
          title={t('settings.notifyChallenges')}
          subtitle={t('settings.notifyChallengesHint')}
          {...challenges}
        />
        <SwitchRow
          icon="person-add"
          tone="success"
          title={t('settings.notifyFriendRequests')}
          subtitle={t('settings.notifyFriendRequestsHint')}
          {...friendRequests}
        />
      </CardGroup>
      <Text variant="secondary">{t('settings.notificationsDelay')}</Text>
    </Sheet>
  );
}
