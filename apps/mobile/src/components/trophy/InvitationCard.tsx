import { useNavigation } from '@react-navigation/native';
import type { TrophySeason } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useJoinTrophy } from '../../hooks/trophy/useJoinTrophy';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useUser } from '../../hooks/useUser';
import { spacing } from '../../theme';
import { Button, Notice, Text } from '../ui';
import { SeasonCard } from './SeasonCard';

function JoinAction(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { join, isJoining, error } = useJoinTrophy();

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
  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={t('trophy.invitation.join')}
        icon="flag"
        isLoading={isJoining}
        onPress={join}
        style={styles.button}
      />
      <Text variant="secondary" align="center">
        {t('trophy.invitation.terms')}
      </Text>
    </>
  );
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
