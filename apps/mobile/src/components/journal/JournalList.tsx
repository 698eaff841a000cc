import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import type { JournalItem } from '../../hooks/journal/useJournal';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { CardItem, PullToRefresh, SectionLabel } from '../ui';
import { DayRow } from './DayRow';
import { SeasonCard } from './SeasonCard';

interface JournalListProps {
  items: readonly JournalItem[];
  header: ReactElement;
  onRefresh(): Promise<unknown>;
}

function MonthLabel({ localDate }: { localDate: string }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <View style={styles.month}>
      <SectionLabel title={formatDate(localDate, 'month')} />
    </View>
  );
}

function renderItem({ item, index }: ListRenderItemInfo<JournalItem>): ReactElement {
  switch (item.type) {
    case 'season':
      return (
        <SeasonCard
          season={item.season}
          verticalChange={item.verticalChange}
          style={index > 0 && styles.earlierSeason}
        />
      );
    case 'month':
      return <MonthLabel localDate={item.localDate} />;
    case 'day':
      return (
        <CardItem index={item.indexInMonth} itemCount={item.monthDayCount}>
          <DayRow day={item.day} />
        </CardItem>
      );
  }
}

export function JournalList({ items, header, onRefresh }: JournalListProps): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      windowSize={7}
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: spacing.sm },
  earlierSeason: { marginTop: spacing.xl },
});
