import { useNavigation } from '@react-navigation/native';
import type { Friend } from '@traccia/domain/social';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFriendStatus } from '../../hooks/social/useFriendStatus';
import { Avatar, IconButton, ListRow, Row } from '../ui';

export function FriendRow({ friend, onPress }: { friend: Friend; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, username, location } = friend;
  return (
    <Row>
      <View style={styles.details}>
        <ListRow
          leading={<Avatar username={username} />}
          title={username}
          isTitleTruncated
          subtitle={useFriendStatus(friend)}
          subtitleColor={location?.point ? 'success' : undefined}
          trailing={false}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon="flash"
        color="primary"
        label={t('social.friends.challenge', { username })}
        onPress={() => navigation.navigate('NewChallenge', { friendId: id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 } });
