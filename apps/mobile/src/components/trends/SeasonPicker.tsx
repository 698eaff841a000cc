import type { JournalSeason } from '@traccia/domain/journal';
import { formatSkiSeason } from '@traccia/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMetricFormatter } from '../../hooks/journal/useMetricFormatter';
import { spacing } from '../../theme';
import { CardGroup, Chip, RadioRow, Sheet } from '../ui';

interface SeasonPickerProps {
  seasons: readonly JournalSeason[];
  selectedStartYear: number;
  onSelect(startYear: number): void;
}

export function SeasonPicker({
  seasons,
  selectedStartYear,
  onSelect,
}: SeasonPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatMetric = useMetricFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.picker}>
      <Chip
        role="button"
        icon="calendar-outline"
        label={formatSkiSeason(selectedStartYear)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('journal.trends.chooseSeason')}
        onClose={() => setIsOpen(false)}
      >
        <CardGroup>
          {seasons.map(({ startYear, totals }) => (
            <RadioRow
              key={startYear}
              title={formatSkiSeason(startYear)}
              subtitle={`${formatMetric('dayCount', totals.dayCount).text} · ${formatMetric('verticalM', totals.verticalM).text}`}
              isSelected={startYear === selectedStartYear}
              onPress={() => {
                onSelect(startYear);
                setIsOpen(false);
              }}
            />
          ))}
        </CardGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { marginRight: spacing.sm } });
