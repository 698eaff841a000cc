import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollContent, StackHeader } from '../ui';

interface ReplayUnavailableProps {
  reason: 'noMovement' | 'missingDay';
  onClose(): void;
}

export function ReplayUnavailable({ reason, onClose }: ReplayUnavailableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('replay.title')} />
      <ScrollContent>
        <EmptyState
          icon="play"
          title={t('replay.emptyTitle')}
          message={t(`replay.${reason}`)}
          action={{ label: t('common.close'), onPress: onClose }}
        />
      </ScrollContent>
    </Screen>
  );
}
