import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { ResortSection } from '../../../hooks/resorts/useResortList';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { spacing } from '../../../theme';
import { CardItem, EmptyState, OfflineNotice, PullToRefresh, SectionLabel } from '../../ui';
import { ResortRow } from './ResortRow';

interface ResortListProps {
  sections: ResortSection[];
  query: string;
  /** When the list was received, if it could not be refreshed since. */
  outdatedT: number | null;
  onClearQuery(): void;
  onRefresh(): Promise<unknown>;
}

export function ResortList({
  sections,
  query,
  outdatedT,
  onClearQuery,
  onRefresh,
}: ResortListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const nowT = useCurrentTime();

  const emptyState = query.trim() ? (
    <EmptyState
      icon="search"
      title={t('resorts.noMatchTitle')}
      message={t('resorts.noMatchMessage', { query: query.trim() })}
      action={{ label: t('resorts.showAll'), onPress: onClearQuery }}
    />
  ) : (
    <EmptyState
      title={t('resorts.emptyTitle')}
      message={t('resorts.emptyMessage')}
      action={{ label: t('resorts.refresh'), onPress: onRefresh }}
    />
  );

  return (
    <SectionList
      sections={sections}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={
        outdatedT === null ? null : <OfflineNotice updatedT={outdatedT} onRetry={onRefresh} />
      }
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel title={t(`resorts.${section.key}`)} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardItem index={index} itemCount={section.data.length}>
          <ResortRow resort={item} nowT={nowT} />
        </CardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ sectionHeader: { paddingVertical: spacing.sm } });
