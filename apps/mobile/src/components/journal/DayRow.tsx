import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SavedDay } from '../../hooks/journal/useJournal';
import { useMetricFormatter } from '../../hooks/journal/useMetricFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../i18n/dateFormatters';
import { Figure, ListRow, Text } from '../ui';
import { DayThumbnail } from './DayThumbnail';

export function DayRow({ day }: { day: SavedDay }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDistance, formatHeight } = useFormatters();
  const formatMetric = useMetricFormatter();
  const { localDate, stats } = day;
  const uploadProblem = (['rejected', 'pending'] as const).find((state) =>
    day.sessions.some(({ uploadState }) => uploadState === state),
  );
  const detail = uploadProblem
    ? t(`journal.upload.${uploadProblem}`)
    : formatDistance(stats.distanceM).text;

  return (
    <ListRow
      testID="day-row"
      leading={<DayThumbnail day={day} />}
      title={day.resortName ?? t('journal.unknownResort')}
      subtitle={`${capitalizeText(formatDate(localDate, 'weekdayDay'))} · ${detail}`}
      subtitleColor={uploadProblem === 'rejected' ? 'error' : undefined}
      trailing={
        <View style={styles.figures}>
          <Figure {...formatHeight(stats.verticalM)} size={21} />
          <Text variant="secondary">{formatMetric('runCount', stats.runCount).text}</Text>
        </View>
      }
      onPress={() => navigation.navigate('DayDetail', { localDate })}
    />
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
