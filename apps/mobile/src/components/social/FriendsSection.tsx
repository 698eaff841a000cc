import { useNavigation } from '@react-navigation/native';
import type { User } from '@traccia/domain/accounts';
import type { FriendList } from '@traccia/domain/social';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { hasCurrentPosition } from '../../hooks/social/useFriendsMap';
import { useContentStyle } from '../../hooks/useContentStyle';
import type { ResourceState } from '../../hooks/useResourceState';
import { spacing } from '../../theme';
import {
  CardGroup,
  CardItem,
  EmptyState,
  ErrorState,
  OfflineNotice,
  PullToRefresh,
  ScrollContent,
  SectionLabel,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../ui';
import { FriendRow } from './FriendRow';
import { FriendSheet } from './FriendSheet';
import { FriendsMapCard, MAP_CARD_HEIGHT } from './FriendsMapCard';
import { LocationSharingCard } from './LocationSharingCard';
import { IncomingRequestRow, OutgoingRequestRow } from './RequestRows';

interface FriendsSectionProps {
  user: User;
  friendList: ResourceState<FriendList>;
}

export function FriendsSection({ user, friendList }: FriendsSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const [selectedFriendId, setSelectedFriendId] = useState<string | null>(null);
  const { copy, error, isOutdated, refresh } = friendList;

  if (!copy) {
    return (
      <ScrollContent>
        {error ? (
          <ErrorState error={error} onRetry={refresh} />
        ) : (
          <Skeleton>
            <SkeletonBlock height={MAP_CARD_HEIGHT} />
            <SkeletonRows rowCount={4} />
          </Skeleton>
        )}
      </ScrollContent>
    );
  }

  const { friends, incomingRequests, outgoingRequests } = copy.value;
  const locatedFriends = friends.filter(hasCurrentPosition);
  const selectedFriend = friends.find(({ id }) => id === selectedFriendId);
  return (
    <>
      <FlatList
        data={friends}
        keyExtractor={({ id }) => id}
        contentContainerStyle={contentStyle}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        renderItem={({ item, index }) => (
          <CardItem index={index} itemCount={friends.length}>
            <FriendRow friend={item} onPress={() => setSelectedFriendId(item.id)} />
          </CardItem>
        )}
        ListHeaderComponent={
          <>
            {isOutdated && (
              <View style={styles.headerItem}>
                <OfflineNotice updatedT={copy.receivedT} onRetry={refresh} />
              </View>
            )}
            {locatedFriends.length > 0 && (
              <View style={styles.headerItem}>
                <FriendsMapCard friends={locatedFriends} />
              </View>
            )}
            {incomingRequests.length > 0 && (
              <View style={styles.headerItem}>
                <CardGroup>
                  {incomingRequests.map((requester) => (
                    <IncomingRequestRow key={requester.id} user={requester} />
                  ))}
                </CardGroup>
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="people"
            title={t('social.friends.emptyTitle')}
            message={t('social.friends.emptyMessage')}
            action={{
              label: t('social.friends.add'),
              onPress: () => navigation.navigate('AddFriend'),
            }}
          />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {!user.shareLocation && friends.length > 0 && <LocationSharingCard />}
            {outgoingRequests.length > 0 && (
              <>
                <SectionLabel title={t('social.requests.outgoingLabel')} />
                <CardGroup>
                  {outgoingRequests.map((addressee) => (
                    <OutgoingRequestRow key={addressee.id} user={addressee} />
                  ))}
                </CardGroup>
              </>
            )}
          </View>
        }
      />
      {selectedFriend && (
        <FriendSheet friend={selectedFriend} onClose={() => setSelectedFriendId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headerItem: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md, gap: spacing.md },
});
