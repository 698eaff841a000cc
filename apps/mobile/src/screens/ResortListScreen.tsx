import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResortList } from '../components/resorts/list/ResortList';
import {
  ErrorState,
  Screen,
  ScrollContent,
  SearchField,
  Skeleton,
  SkeletonRows,
  TabHeader,
} from '../components/ui';
import { useResortList } from '../hooks/resorts/useResortList';
import { spacing } from '../theme';

export function ResortListScreen(): ReactElement {
  const { t } = useTranslation();
  const { resorts, query, setQuery, sections } = useResortList();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Resorts')} />
      <View style={styles.search}>
        <SearchField placeholder={t('resorts.search')} value={query} onChangeText={setQuery} />
      </View>
      {resorts.copy ? (
        <ResortList
          sections={sections}
          query={query}
          outdatedT={resorts.isOutdated ? resorts.copy.receivedT : null}
          onClearQuery={() => setQuery('')}
          onRefresh={resorts.refresh}
        />
      ) : (
        <ScrollContent>
          {resorts.error ? (
            <ErrorState error={resorts.error} onRetry={resorts.refresh} />
          ) : (
            <Skeleton>
              <SkeletonRows rowCount={7} />
            </Skeleton>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
