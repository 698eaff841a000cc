import { useNavigation } from '@react-navigation/native';
import type { User } from '@traccia/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FriendsMap } from '../components/social/FriendsMap';
import { EmptyState, OfflineNotice, Screen, ScrollContent, StackHeader } from '../components/ui';
import { useFriendList } from '../hooks/social/useFriendList';
import { hasCurrentPosition } from '../hooks/social/useFriendsMap';
import { useUser } from '../hooks/useUser';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

/** Opened from the loaded friend list, so it has no loading state. */
function FriendsMapContent({ user, friendId }: { user: User; friendId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copy, isOutdated, refresh } = useFriendList(user);
  const friends = copy?.value.friends.filter(hasCurrentPosition) ?? [];
  return (
    <>
      {copy && isOutdated && (
        <View style={styles.notice}>
          <OfflineNotice updatedT={copy.receivedT} onRetry={refresh} />
        </View>
      )}
      {friends.length > 0 ? (
        <FriendsMap friends={friends} initialFriendId={friendId} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="location"
            title={t('social.map.emptyTitle')}
            message={t('social.map.emptyMessage')}
            action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
          />
        </ScrollContent>
      )}
    </>
  );
}

export function FriendsMapScreen({ route }: RootScreenProps<'FriendsMap'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen>
      <StackHeader title={t('social.map.title')} />
      {user && <FriendsMapContent user={user} friendId={route.params?.friendId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
