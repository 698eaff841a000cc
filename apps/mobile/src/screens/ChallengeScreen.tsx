import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChallengeDetail } from '../components/social/ChallengeDetail';
import { Screen, ScrollContent, SignedOutState, StackHeader } from '../components/ui';
import { useUser } from '../hooks/useUser';
import type { RootScreenProps } from '../navigation/routes';

/** A notification can open it after a sign-out. */
export function ChallengeScreen({ route }: RootScreenProps<'Challenge'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen>
      <StackHeader title={t('social.challenges.title')} />
      {user ? (
        <ChallengeDetail user={user} challengeId={route.params.challengeId} />
      ) : (
        <ScrollContent>
          <SignedOutState
            icon="flash"
            title={t('social.signedOutTitle')}
            message={t('social.signedOutMessage')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
