import type { Challenge, ChallengeMetric } from '@traccia/domain/social';
import { useTranslation } from 'react-i18next';
import type { Quantity } from '../../i18n/quantityFormatters';
import { useFormatters } from '../useFormatters';

interface ChallengeFormatters {
  formatSubject(subject: Pick<Challenge, 'metric' | 'slopeName'>): string;
  /** Adds the tenths when `value` and `otherValue` would look equal without them. */
  formatValue(metric: ChallengeMetric, value: number, otherValue?: number | null): Quantity;
}

export function useChallengeFormatters(): ChallengeFormatters {
  const { t } = useTranslation();
  const { formatNumber, formatSpeed, formatTimer } = useFormatters();

  function formatRounded(metric: ChallengeMetric, value: number): Quantity {
    if (metric === 'maxSpeed') return formatSpeed(value);
    const time = formatTimer(value);
    return { value: time, unit: '', text: time };
  }

  function formatWithTenths(metric: ChallengeMetric, value: number): Quantity {
    if (metric === 'maxSpeed') return formatSpeed(value, 1);
    const time = `${Math.floor(value / 60)}:${formatNumber(value % 60, 1).padStart(4, '0')}`;
    return { value: time, unit: '', text: time };
  }

  return {
    formatSubject: ({ metric, slopeName }) => {
      if (metric === 'maxSpeed') return t('social.challenges.maxSpeed');
      return slopeName
        ? t('social.challenges.fastestOn', { slope: slopeName })
        : t('social.challenges.fastestOnUnnamed');
    },
    formatValue: (metric, value, otherValue = null) => {
      const rounded = formatRounded(metric, value);
      const isAmbiguous =
        otherValue !== null && formatRounded(metric, otherValue).text === rounded.text;
      return isAmbiguous ? formatWithTenths(metric, value) : rounded;
    },
  };
}
