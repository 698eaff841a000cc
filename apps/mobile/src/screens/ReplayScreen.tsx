import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReplayUnavailable } from '../components/replay/ReplayUnavailable';
import { ReplayView } from '../components/replay/ReplayView';
import {
  ErrorState,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  StackHeader,
} from '../components/ui';
import { useLoadedDay } from '../hooks/journal/useLoadedDay';
import type { RootScreenProps } from '../navigation/routes';

export function ReplayScreen({ navigation, route }: RootScreenProps<'Replay'>): ReactElement {
  const { localDate, runStartT } = route.params;
  const { t } = useTranslation();
  const { day, status, downloadState, error, retry } = useLoadedDay(localDate);
  const close = (): void => navigation.goBack();

  if (day?.sessions.every(({ recording }) => recording !== null)) {
    return <ReplayView day={day} initialRunStartT={runStartT} onClose={close} />;
  }
  if (status === 'success' && !day)
    return <ReplayUnavailable reason="missingDay" onClose={close} />;
  return (
    <Screen>
      <StackHeader title={t('replay.title')} />
      <ScrollContent>
        {status === 'error' || downloadState === 'failed' ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <Skeleton>
            <SkeletonBlock height={380} />
            <SkeletonBlock height={56} />
            <SkeletonBlock height={84} />
            <SkeletonBlock height={56} />
          </Skeleton>
        )}
      </ScrollContent>
    </Screen>
  );
}
