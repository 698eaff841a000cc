import type { User } from '@traccia/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChallengeForm } from '../components/social/ChallengeForm';
import {
  EmptyState,
  ErrorState,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  StackHeader,
} from '../components/ui';
import { useNewChallenge } from '../hooks/social/useNewChallenge';
import { useUser } from '../hooks/useUser';
import type { RootScreenProps } from '../navigation/routes';

type NewChallengeProps = RootScreenProps<'NewChallenge'>;

function NewChallengeContent({
  user,
  route,
  navigation,
}: NewChallengeProps & { user: User }): ReactElement {
  const { t } = useTranslation();
  const state = useNewChallenge(user, route.params?.sessionId);

  if (state.status === 'loading') {
    return (
      <ScrollContent>
        <Skeleton>
          <SkeletonBlock height={44} />
          <SkeletonBlock height={170} />
          <SkeletonRows rowCount={2} />
        </Skeleton>
      </ScrollContent>
    );
  }
  if (state.status === 'failed') {
    return (
      <ScrollContent>
        <ErrorState error={state.error} onRetry={state.retry} />
      </ScrollContent>
    );
  }

  const { friends, days, unusableDayMessage: reason } = state;
  if (friends.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="people"
          title={t('social.newChallenge.noFriendsTitle')}
          message={t('social.newChallenge.noFriendsMessage')}
          action={{
            label: t('social.friends.add'),
            onPress: () => navigation.navigate('AddFriend'),
          }}
        />
      </ScrollContent>
    );
  }
  if (days.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="flash"
          title={t('social.newChallenge.noDaysTitle')}
          message={reason ?? t('social.newChallenge.noDaysMessage')}
          action={{
            label: t('social.challenges.startTracking'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Track' }),
          }}
        />
      </ScrollContent>
    );
  }
  const notice = reason && t('social.newChallenge.otherDayChosen', { reason });
  return (
    <ChallengeForm
      userId={user.id}
      friends={friends}
      days={days}
      params={route.params}
      notice={notice}
    />
  );
}

export function NewChallengeScreen(props: NewChallengeProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen>
      <StackHeader title={t('social.newChallenge.title')} />
      {user && <NewChallengeContent {...props} user={user} />}
    </Screen>
  );
}
