import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JournalList } from '../components/journal/JournalList';
import { SyncNotice } from '../components/journal/SyncNotice';
import {
  EmptyState,
  ErrorState,
  IconButton,
  PullToRefresh,
  Screen,
  ScrollContent,
  SignedOutState,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  TabHeader,
} from '../components/ui';
import { useJournal } from '../hooks/journal/useJournal';

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, error, items, rejectedDays, hasSyncFailed, refresh } = useJournal();
  const retry = (): void => void refresh();
  const openImport = (): void => navigation.navigate('ImportGpx');

  if (status === 'ready') {
    return (
      <Screen>
        <TabHeader title={t('common.tabs.Journal')}>
          <IconButton
            icon="download-outline"
            label={t('journal.importDays')}
            onPress={openImport}
          />
          <IconButton
            icon="stats-chart"
            label={t('journal.trends.title')}
            onPress={() => navigation.navigate('Trends')}
          />
        </TabHeader>
        <JournalList
          items={items}
          header={
            <SyncNotice rejectedDays={rejectedDays} hasSyncFailed={hasSyncFailed} onRetry={retry} />
          }
          onRefresh={refresh}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Journal')} />
      <ScrollContent refreshControl={<PullToRefresh onRefresh={refresh} />}>
        {status === 'loading' && (
          <Skeleton>
            <SkeletonBlock height={164} />
            <SkeletonRows rowCount={5} />
          </Skeleton>
        )}
        {status === 'signedOut' && (
          <SignedOutState
            icon="book-outline"
            title={t('journal.signedOut.title')}
            message={t('journal.signedOut.message')}
          />
        )}
        {status === 'error' && <ErrorState error={error} onRetry={retry} />}
        {status === 'restoreFailed' && (
          <EmptyState
            icon="cloud-offline"
            tone="warning"
            title={t('journal.restoreFailed.title')}
            message={t('journal.restoreFailed.message')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
        {status === 'empty' && (
          <EmptyState
            title={t('journal.empty.title')}
            message={t('journal.empty.message')}
            action={{
              label: t('journal.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Track' }),
            }}
            secondaryAction={{ label: t('journal.importDays'), onPress: openImport }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
