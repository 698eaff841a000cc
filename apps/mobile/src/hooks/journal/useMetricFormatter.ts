import type { RecordMetric, TrendMetric } from '@traccia/domain/journal';
import { useTranslation } from 'react-i18next';
import type { Quantity } from '../../i18n/quantityFormatters';
import { useFormatters } from '../useFormatters';

/** Returns a function that formats the value of a trend or a record. */
export function useMetricFormatter(): (
  metric: TrendMetric | RecordMetric,
  value: number,
) => Quantity {
  const { t } = useTranslation();
  const { formatDistance, formatHeight, formatNumber, formatSpeed } = useFormatters();

  function formatCount(count: number, unitKey: 'journal.dayUnit' | 'journal.runUnit'): Quantity {
    const value = formatNumber(count);
    const unit = t(unitKey, { count });
    return { value, unit, text: `${value} ${unit}` };
  }

  return (metric, value) => {
    switch (metric) {
      case 'verticalM':
        return formatHeight(value);
      case 'distanceM':
        return formatDistance(value);
      case 'maxSpeedKmh':
        return formatSpeed(value);
      case 'dayCount':
        return formatCount(value, 'journal.dayUnit');
      case 'runCount':
        return formatCount(value, 'journal.runUnit');
    }
  };
}
