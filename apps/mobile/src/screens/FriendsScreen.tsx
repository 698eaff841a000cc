import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FriendsTab } from '../components/social/FriendsTab';
import { IconButton, Screen, ScrollContent, SignedOutState, TabHeader } from '../components/ui';
import { useUser } from '../hooks/useUser';
import type { TabParamList } from '../navigation/routes';

export function FriendsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Friends'>): ReactElement {
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const user = useUser();

  if (!user) {
    return (
      <Screen>
        <TabHeader title={t('common.tabs.Friends')} />
        <ScrollContent>
          <SignedOutState
            icon="people"
            title={t('social.signedOutTitle')}
            message={t('social.signedOutMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Friends')}>
        <IconButton
          icon="person-add-outline"
          label={t('social.friends.add')}
          onPress={() => rootNavigation.navigate('AddFriend')}
        />
      </TabHeader>
      <FriendsTab
        key={user.id}
        user={user}
        section={route.params?.section ?? 'friends'}
        onSectionChange={(section) => navigation.setParams({ section })}
      />
    </Screen>
  );
}
