import { useNavigation } from '@react-navigation/native';
import type { TrophySeason } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '../../hooks/useUser';
import { spacing } from '../../theme';
import { Button, Notice, Text } from '../ui';
import { JoinButton } from './JoinButton';
import { SeasonCard } from './SeasonCard';

function JoinAction(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const navigation = useNavigation();

  if (!user) {
    return (
      <Button
        label={t('trophy.invitation.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        style={styles.button}
      />
    );
  }
  if (user.trophyJoined) {
    return (
      <Notice tone="success" icon="checkmark-circle" message={t('trophy.invitation.joined')} />
    );
  }
  return <JoinButton style={styles.button} />;
}

/** Presents the race to someone who has not joined, or before a season starts. */
export function InvitationCard({ season }: { season: TrophySeason }): ReactElement {
  const { t } = useTranslation();
  return (
    <SeasonCard
      season={season}
      headline={
        <Text variant="subtitle" role="heading">
          {t('trophy.invitation.title')}
        </Text>
      }
    >
      <Text>{t('trophy.invitation.message')}</Text>
      <JoinAction />
    </SeasonCard>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });
