import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollContent, StackHeader } from '../ui';

interface EmptySummaryProps {
  title: string;
  subtitle: string;
  isAutoStopped: boolean;
  onDiscard(): void;
}

/** For a session without a single usable point, which can only be discarded. */
export function EmptySummary({
  title,
  subtitle,
  isAutoStopped,
  onDiscard,
}: EmptySummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={title} subtitle={subtitle} />
      <ScrollContent>
        <EmptyState
          icon="locate-outline"
          tone="warning"
          title={t('session.empty.title')}
          message={t(isAutoStopped ? 'session.empty.noMovement' : 'session.empty.noPosition')}
          action={{ label: t('session.summary.discard'), onPress: onDiscard }}
        />
      </ScrollContent>
    </Screen>
  );
}
