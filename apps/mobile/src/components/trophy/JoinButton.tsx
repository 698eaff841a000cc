import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useJoinTrophy } from '../../hooks/trophy/useJoinTrophy';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button, Notice, Text } from '../ui';

type JoinButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'size' | 'style'>;

/** Joins the race, with the terms below it and any failure above it. */
export function JoinButton(props: JoinButtonProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { join, isJoining, error } = useJoinTrophy();
  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        {...props}
        icon="flag"
        label={t('trophy.invitation.join')}
        isLoading={isJoining}
        onPress={join}
      />
      <Text variant="secondary" align="center">
        {t('trophy.invitation.terms')}
      </Text>
    </>
  );
}
