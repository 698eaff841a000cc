import { addDays, type LocalDate } from '@traccia/domain/time';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import { Figure, Text, Touchable } from '../ui';

const SELECTABLE_DAY_COUNT = 180;
const CELL_WIDTH = 56;
const CELL_STRIDE = CELL_WIDTH + spacing.sm;

interface FirstDayPickerProps {
  today: LocalDate;
  value: LocalDate;
  onChange(date: LocalDate): void;
}

/** A strip of the coming days that scrolls sideways. */
export function FirstDayPicker({ today, value, onChange }: FirstDayPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const dates = useMemo(
    () => Array.from({ length: SELECTABLE_DAY_COUNT }, (_, index) => addDays(today, index)),
    [today],
  );
  // Leaves the two days before the selected one in view.
  const [initialIndex] = useState(() => Math.max(0, dates.indexOf(value) - 2));

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('rentals.trip.firstDay')}
      data={dates}
      extraData={value}
      keyExtractor={(date) => date}
      initialScrollIndex={initialIndex}
      getItemLayout={(_, index) => ({ index, length: CELL_STRIDE, offset: index * CELL_STRIDE })}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      renderItem={({ item: date }) => {
        const isSelected = date === value;
        const textProps = {
          variant: 'caption',
          color: isSelected ? 'onPrimary' : 'onSurfaceVariant',
          maxFontSizeMultiplier: 1.3,
        } as const;
        return (
          <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'full')}
            onPress={() => onChange(date)}
            style={[styles.cell, isSelected && styles.selectedCell]}
          >
            <Text {...textProps}>
              {date === today ? t('rentals.trip.today') : formatDate(date, 'weekdayAbbreviation')}
            </Text>
            <Figure
              value={String(Number(date.slice(-2)))}
              size={22}
              color={isSelected ? 'onPrimary' : 'onSurface'}
            />
            <Text {...textProps}>{formatDate(date, 'monthAbbreviation')}</Text>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  stripContent: { paddingHorizontal: spacing.lg },
  cell: {
    width: CELL_WIDTH,
    marginRight: spacing.sm,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
