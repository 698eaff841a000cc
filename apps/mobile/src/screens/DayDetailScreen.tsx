import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayContent } from '../components/day/DayContent';
import { DeletionDialog } from '../components/day/DeletionDialog';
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
import { useDeletion } from '../hooks/journal/useDeletion';
import { useLoadedDay } from '../hooks/journal/useLoadedDay';
import { useToast } from '../hooks/useToast';
import type { RootScreenProps } from '../navigation/routes';

export function DayDetailScreen({ navigation, route }: RootScreenProps<'DayDetail'>): ReactElement {
  const { localDate } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const { day, status, downloadState, error, retry } = useLoadedDay(localDate);
  // The screen is still visible while it slides away, and must not report the day as missing.
  const [isDeleted, setIsDeleted] = useState(false);
  const deletion = useDeletion('deleteDay', () => {
    setIsDeleted(true);
    showToast(t('journal.day.deleted'));
    navigation.goBack();
  });

  if (day) {
    return (
      <Screen isFullBleed>
        <DayContent
          day={day}
          downloadState={downloadState}
          onRetryDownload={retry}
          onDelete={() => deletion.request(localDate)}
        />
        <DeletionDialog subject="day" deletion={deletion} />
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('journal.unknownResort')} />
      <ScrollContent>
        {status === 'pending' && (
          <Skeleton>
            <SkeletonBlock height={240} />
            <SkeletonBlock height={120} />
            <SkeletonRows rowCount={3} />
          </Skeleton>
        )}
        {status === 'error' && <ErrorState error={error} onRetry={retry} />}
        {status === 'success' && !isDeleted && (
          <EmptyState
            icon="calendar-outline"
            title={t('journal.day.missingTitle')}
            message={t('journal.day.missingMessage')}
            action={{
              label: t('journal.day.backToJournal'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Journal' }),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
