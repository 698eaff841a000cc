import type { User } from '@traccia/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFriendsTab } from '../../hooks/social/useFriendsTab';
import { spacing } from '../../theme';
import { SegmentedControl } from '../ui';
import { ChallengesSection } from './ChallengesSection';
import { FriendsSection } from './FriendsSection';

type Section = 'friends' | 'challenges';

interface FriendsTabProps {
  user: User;
  section: Section;
  onSectionChange(section: Section): void;
}

export function FriendsTab({ user, section, onSectionChange }: FriendsTabProps): ReactElement {
  const { t } = useTranslation();
  const tab = useFriendsTab(user);
  const challengesLabel =
    tab.openChallengeCount > 0
      ? t('social.challengesSectionWithCount', { count: tab.openChallengeCount })
      : t('social.challengesSection');
  return (
    <>
      <View style={styles.sections}>
        <SegmentedControl
          label={t('social.sections')}
          options={[
            { value: 'friends', label: t('social.friendsSection') },
            { value: 'challenges', label: challengesLabel },
          ]}
          value={section}
          onChange={onSectionChange}
        />
      </View>
      {section === 'challenges' ? (
        <ChallengesSection
          challengeList={tab.challengeList}
          queuedChallenges={tab.queuedChallenges}
          isNotificationAccessDenied={tab.isNotificationAccessDenied}
        />
      ) : (
        <FriendsSection user={user} friendList={tab.friendList} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
