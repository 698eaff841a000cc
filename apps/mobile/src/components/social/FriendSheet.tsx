import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Friend } from '@traccia/domain/social';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendStatus } from '../../hooks/social/useFriendStatus';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useServices } from '../../hooks/useServices';
import { CardGroup, ConfirmDialog, ListRow, Notice, Sheet } from '../ui';

export function FriendSheet({
  friend,
  onClose,
}: {
  friend: Friend;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { social } = useServices();
  const getErrorMessage = useErrorMessage();
  const status = useFriendStatus(friend);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { id: friendId, username, location } = friend;
  const removal = useMutation({
    mutationFn: () => social.friends.removeFriend(friendId),
    onSuccess: onClose,
  });

  function openScreen(name: 'NewChallenge' | 'FriendsMap'): void {
    onClose();
    navigation.navigate(name, { friendId });
  }

  if (isConfirmingRemoval) {
    return (
      <ConfirmDialog
        isVisible
        isDestructive
        icon="person-remove"
        title={t('social.friends.removeTitle', { username })}
        message={t('social.friends.removeMessage')}
        confirmLabel={t('social.friends.remove')}
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate()}
        onCancel={onClose}
      >
        {removal.error && <Notice tone="error" message={getErrorMessage(removal.error)} />}
      </ConfirmDialog>
    );
  }
  return (
    <Sheet isVisible title={username} subtitle={status} onClose={onClose}>
      <CardGroup>
        <ListRow
          icon="flash"
          title={t('social.friends.challenge', { username })}
          onPress={() => openScreen('NewChallenge')}
        />
        {location?.point && (
          <ListRow
            icon="map"
            tone="success"
            title={t('social.friends.showOnMap')}
            onPress={() => openScreen('FriendsMap')}
          />
        )}
        <ListRow
          icon="person-remove"
          tone="error"
          title={t('social.friends.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </CardGroup>
    </Sheet>
  );
}
